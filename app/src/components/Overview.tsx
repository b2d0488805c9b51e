import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { IconWell, type WellTone } from './Icon';
import { Text } from './Text';

export interface OverviewItem {
  icon?: LucideIcon;
  tone?: WellTone;
  value: string;
  label: string;
  caption?: string;
}

/** Up to three figures side by side, for use inside a card. */
export function Overview({ items }: { items: readonly OverviewItem[] }) {
  return (
    <View className="overflow-hidden">
      <View className="-ml-px flex-row flex-wrap gap-y-4">
        {items.map(({ icon, tone, value, label, caption }) => (
          <View
            key={label}
            accessible
            className="max-w-full grow items-center border-l border-border"
          >
            <View className="min-w-20 max-w-full items-center gap-0.5">
              {icon && <IconWell icon={icon} tone={tone} round />}
              <Text variant="section" className="mt-1 text-center tabular-nums">
                {value}
              </Text>
              <Text variant="overline" className="text-center">
                {label}
              </Text>
              {caption !== undefined && (
                <Text variant="caption" className="text-center">
                  {caption}
                </Text>
              )}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
