import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { TAG_ICONS } from '@/components/tag-icons';
import { Text } from '@/components/Text';
import { TAG_NAMES } from '@/domain/entry';
import { counted } from '@/domain/format';
import type { PeriodReport } from '@/domain/report/report';

export function TagCounts({ tags }: Pick<PeriodReport, 'tags'>) {
  return (
    <View className="flex-row flex-wrap justify-between gap-1 border-t border-border pt-2">
      {tags.map(({ tag, count }) => (
        <View key={tag} accessible className="flex-row items-center gap-1.5">
          <Icon icon={TAG_ICONS[tag]} size={18} colour="accent" />
          <View>
            <Text variant="caption">{TAG_NAMES[tag]}</Text>
            <Text variant="caption" className="font-bold text-foreground tabular-nums">
              {counted(count, 'day')}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
