import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, IconWell } from './Icon';
import { Text } from './Text';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  locked?: boolean;
  onPress(): void;
}

export function ActionTile({ icon, label, locked, onPress }: ActionTileProps) {
  return (
    <Card
      aria-label={label}
      accessibilityHint={locked ? 'Comes with Skin Diary Plus' : undefined}
      onPress={onPress}
      className="max-w-full grow items-center gap-2 px-0.5 py-3"
    >
      <IconWell icon={icon} />
      <Text variant="caption" className="min-w-20 text-center font-semibold text-foreground">
        {label}
      </Text>
      {locked && (
        <View className="absolute top-3 right-2.5">
          <Icon icon={Lock} size={12} colour="muted" />
        </View>
      )}
    </Card>
  );
}

/** Three tiles in a row, which wraps when the text is large. */
export function ActionTiles({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
