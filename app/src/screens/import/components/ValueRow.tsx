import { View } from 'react-native';
import { ScoreChoice } from '@/components/ScoreChoice';
import { Text } from '@/components/Text';
import { quoted } from '@/domain/csv/cells';
import type { ScoreValue } from '@/domain/csv/scores';
import { counted } from '@/domain/format';
import type { Score } from '@/domain/score';

interface ValueRowProps {
  value: ScoreValue;
  score: Score | null;
  onChange(score: Score | null): void;
}

export function ValueRow({ value: { label, rows }, score, onChange }: ValueRowProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 border-t border-border px-4 py-2">
      <View className="grow-[99] basis-20">
        <Text variant="label" numberOfLines={2}>
          {label}
        </Text>
        <Text variant="caption">{counted(rows, 'row')}</Text>
      </View>
      <ScoreChoice
        label={`Score for ${quoted(label)}`}
        value={score}
        onChange={(picked) => onChange(picked === score ? null : picked)}
      />
    </View>
  );
}
