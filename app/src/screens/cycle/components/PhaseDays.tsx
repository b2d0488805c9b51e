import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScoreBadge } from '@/components/ScoreBadge';
import { Text } from '@/components/Text';
import { daysBehind } from '@/domain/cycle/analysis';
import { phaseLabel, type Phase } from '@/domain/cycle/cycle';
import { counted } from '@/domain/format';
import { meanText, tally, type ScoredDay } from '@/domain/score';
import { useDayLink } from '@/features/day/useDayLink';
import type { CycleAnalysis } from '@/services/cycle';
import { useFormat } from '@/stores/context';

const FIRST_CYCLES = 4;
const MORE_CYCLES = 12;

/** The days behind one bar, cycle by cycle. */
export function PhaseDays({ analysis, phase }: { analysis: CycleAnalysis; phase: Phase }) {
  const format = useFormat();
  const [shown, setShown] = useState(FIRST_CYCLES);
  const groups = daysBehind(phase, analysis.cycles, analysis.days);

  return (
    <Card
      title={phaseLabel(phase)}
      caption={groups.length > 0 ? 'The days behind this bar' : 'No days are logged in this phase.'}
    >
      {groups.slice(0, shown).map(({ cycle, days }) => (
        <View key={cycle.start} className="gap-2 border-t border-border pt-3">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="small" className="shrink font-medium">
              {cycle.finished ? `Cycle from ${format.day(cycle.start)}` : 'Current cycle'}
            </Text>
            <Text variant="caption">
              {meanText(tally(days.map(({ score }) => score)).mean)} over{' '}
              {counted(days.length, 'day')}
            </Text>
          </View>
          <View className="-mx-1 flex-row flex-wrap gap-y-2">
            {days.map((day) => (
              <DayTile key={day.date} {...day} />
            ))}
          </View>
        </View>
      ))}
      {groups.length > shown && (
        <Button
          label="Show earlier cycles"
          variant="tertiary"
          onPress={() => setShown(shown + MORE_CYCLES)}
        />
      )}
    </Card>
  );
}

function DayTile({ date, score }: ScoredDay) {
  const linkTo = useDayLink();
  const format = useFormat();
  return (
    <Pressable
      role="button"
      aria-label={`${format.day(date, 'spoken')}, score ${score}`}
      {...linkTo(date)}
      className="min-w-11.5 active:opacity-70"
    >
      <View aria-hidden className="items-center gap-0.5">
        <ScoreBadge score={score} size={38} />
        <Text allowFontScaling={false} className="text-[11px] leading-[14px] text-muted">
          {format.day(date, 'short')}
        </Text>
      </View>
    </Pressable>
  );
}
