import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ScoreBadge } from '@/components/ScoreBadge';
import { TAG_ICONS } from '@/components/tag-icons';
import { Heading, Text } from '@/components/Text';
import { TAG_NAMES, type LoggedDay } from '@/domain/entry';
import { SCORE_SCALE, SCORES } from '@/domain/score';
import { useFormat } from '@/stores/context';

export function DayScore({ day: { score, tags, filledInOn } }: { day: LoggedDay }) {
  const format = useFormat();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <ScoreBadge score={score} size={64} />
        <View className="max-w-full grow gap-2">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Heading className="shrink font-bold text-2xl">{SCORE_SCALE[score].word}</Heading>
            <Text variant="caption">{`${score} of ${SCORES.length}`}</Text>
          </View>
          <View className="flex-row gap-1">
            {SCORES.map((step) => (
              <View
                key={step}
                className="h-1.5 flex-1 rounded-full bg-default"
                style={step <= score && { backgroundColor: SCORE_SCALE[score].fill }}
              />
            ))}
          </View>
        </View>
      </View>
      {(tags.length > 0 || filledInOn !== null) && (
        <View className="flex-row flex-wrap gap-2">
          {tags.map((tag) => (
            <Badge key={tag} tone="accent" icon={TAG_ICONS[tag]} label={TAG_NAMES[tag]} />
          ))}
          {filledInOn !== null && (
            <Badge icon={Clock} label={`Filled in later, on ${format.day(filledInOn)}`} />
          )}
        </View>
      )}
    </Card>
  );
}
