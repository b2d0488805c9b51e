import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  title: string;
  value: string;
  /** What the value rests on: "of 24 logged days". */
  caption: string;
  onPress?(): void;
}

/** Shares a `flex-row gap-4` with its neighbour. */
export function StatTile({ title, value, caption, onPress }: StatTileProps) {
  return (
    <Card accessible onPress={onPress} className="flex-1 gap-1">
      <View className="flex-row items-center justify-between">
        <Text variant="label" className="shrink">
          {title}
        </Text>
        {onPress && <Icon icon={ChevronRight} size={18} colour="muted" />}
      </View>
      <Text variant="figure">{value}</Text>
      <Text variant="caption">{caption}</Text>
    </Card>
  );
}
