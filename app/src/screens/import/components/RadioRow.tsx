import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import { IconWell } from '@/components/Icon';
import { Text } from '@/components/Text';

interface RadioRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  selected: boolean;
  onPress(): void;
}

export function RadioRow({ title, description, icon, selected, onPress }: RadioRowProps) {
  return (
    <Pressable
      role="radio"
      aria-label={title}
      aria-checked={selected}
      accessibilityHint={description}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 border-t border-border px-4 py-2 active:bg-default"
    >
      {icon && <IconWell icon={icon} tone={selected ? 'accent' : 'muted'} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {description !== undefined && (
          <Text variant="small" className="text-muted">
            {description}
          </Text>
        )}
      </View>
      <View
        className={`size-6 rounded-full ${selected ? 'border-[7px] border-accent' : 'border-2 border-separator'}`}
      />
    </Pressable>
  );
}
