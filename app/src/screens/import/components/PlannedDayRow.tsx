import { View } from 'react-native';
import { ScoreBadge } from '@/components/ScoreBadge';
import { Text } from '@/components/Text';
import type { ImportedDay } from '@/domain/csv/plan';
import { TAG_NAMES } from '@/domain/entry';
import { counted, durationText } from '@/domain/format';
import { SCORE_SCALE } from '@/domain/score';
import { useFormat } from '@/stores/context';

export function PlannedDayRow({ day }: { day: ImportedDay }) {
  const { date, score, tags, products, note, sleepMinutes, humidityPct, uvIndex } = day;
  const facts = [
    SCORE_SCALE[score].word,
    ...tags.map((tag) => TAG_NAMES[tag]),
    products.length > 0 && counted(products.length, 'product'),
    sleepMinutes !== null && `Slept ${durationText(sleepMinutes)}`,
    humidityPct !== null && `Humidity ${humidityPct}%`,
    uvIndex !== null && `UV ${uvIndex}`,
  ];
  return (
    <View className="flex-row gap-3 border-t border-border px-4 py-3">
      <ScoreBadge score={score} size={36} />
      <View className="flex-1">
        <Text variant="label">{useFormat().day(date)}</Text>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        {note !== '' && (
          <Text variant="small" numberOfLines={3} className="mt-1">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}
