import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { StatTile } from '@/components/StatTile';
import { estimateBasis, missedStart, type Cycle, type CycleDay } from '@/domain/cycle/cycle';
import { addDays, type Day } from '@/domain/day';
import { counted } from '@/domain/format';
import { useFormat } from '@/stores/context';

interface EstimatesProps {
  cycles: readonly Cycle[];
  place: CycleDay;
  onAdd(start: Day): void;
}

function fromToday(days: number): string {
  if (days === 0) return 'today';
  return days > 0 ? `in ${counted(days, 'day')}` : `${counted(-days, 'day')} ago`;
}

/** The estimated length and next start, and any long gap that stretches them. */
export function Estimates({ cycles, place: { cycle, number, phase }, onAdd }: EstimatesProps) {
  const format = useFormat();
  const basis = estimateBasis(cycles);
  const nextAfter = ({ start, length }: Cycle) => addDays(start, length);

  return (
    <>
      <View className="flex-row gap-4">
        <StatTile
          title="Cycle length"
          value={counted(cycle.length, 'day')}
          caption={
            basis.length > 0
              ? `estimated from ${counted(basis.length, 'cycle')}`
              : 'assumed until you log a second period'
          }
        />
        {phase && (
          <StatTile
            title="Next period"
            value={format.day(nextAfter(cycle), 'short')}
            caption={`estimated, ${fromToday(cycle.length + 1 - number)}`}
          />
        )}
      </View>
      {basis
        .filter(({ unusuallyLong }) => unusuallyLong)
        .map((gap) => (
          <Notice
            key={gap.start}
            title={`${gap.length} days between two periods`}
            text={`The gap from ${format.day(gap.start)} to ${format.day(nextAfter(gap))} is over twice your usual one, and it lengthens the estimate.`}
            action={{
              label: 'Log a period in this gap',
              onPress: () => onAdd(missedStart(cycles, gap)),
            }}
          />
        ))}
    </>
  );
}
