import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ScoreBadge } from '@/components/ScoreBadge';
import { TAG_ICONS } from '@/components/tag-icons';
import { Heading } from '@/components/Text';
import { TAG_NAMES, type LoggedDay } from '@/domain/entry';
import { SCORE_SCALE, SCORES } from '@/domain/score';
import { useFormat } from '@/stores/context';

export const DayScore = memo(function DayScore({
  day: { score, tags, filledInOn },
}: {
  day: LoggedDay;
}) {
  const format = useFormat();
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <ScoreBadge score={score} size={56} />
        <View className="flex-1 gap-1.5">
          <Heading className="font-bold text-2xl">{SCORE_SCALE[score].word}</Heading>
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
});
