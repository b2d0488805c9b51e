import { memo } from 'react';
import { View } from 'react-native';
import { LegendKey } from '@/components/LegendKey';
import { ScoreBadge } from '@/components/ScoreBadge';
import { Text } from '@/components/Text';
import { MARK_NAMES, MARKS, type CalendarPage } from '@/domain/calendar';
import { SCORE_SCALE, SCORES } from '@/domain/score';
import { MarkGlyph } from './marks';

interface LegendProps {
  unit: CalendarPage['unit'];
  hasPeriods: boolean;
}

const LINE = 'flex-row flex-wrap items-center justify-center';

export const Legend = memo(function Legend({ unit, hasPeriods }: LegendProps) {
  const marks = MARKS.filter((mark) => unit === 'month' && (hasPeriods || mark !== 'period'));
  return (
    <View role="group" aria-label="Legend" className="mx-1 gap-2 border-t border-border pt-3">
      <View className={`${LINE} gap-2`}>
        <Text variant="caption">{SCORE_SCALE[1].word}</Text>
        <View className="flex-row gap-1">
          {SCORES.map((score) => (
            <ScoreBadge key={score} score={score} size={22} />
          ))}
        </View>
        <Text variant="caption">{SCORE_SCALE[5].word}</Text>
      </View>
      <View className={`${LINE} gap-x-3 gap-y-1`}>
        <LegendKey name="No entry">
          <View
            className={
              unit === 'month' ? 'size-3 rounded-sm bg-default' : 'size-1 rounded-full bg-separator'
            }
          />
        </LegendKey>
        {marks.map((mark) => (
          <LegendKey key={mark} name={MARK_NAMES[mark]}>
            <MarkGlyph mark={mark} />
          </LegendKey>
        ))}
      </View>
    </View>
  );
});
