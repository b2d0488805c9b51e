import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { concealing } from '@/components/concealment';
import { rangeOf, turned } from '@/domain/calendar';
import { usePageDays } from '@/stores/calendar.store';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { Weekdays } from './Weekdays';

type MonthsProps = Omit<MonthGridProps, 'days'>;

/** A month, over the two beside it. Those are drawn unseen, so that a turn only uncovers one. */
export function Months({ month, ...grid }: MonthsProps) {
  return (
    <>
      <Weekdays />
      <View className="overflow-hidden">
        {[-1, 0, 1].map((step) => {
          const near = turned(month, step);
          return <Leaf key={rangeOf(near).from} {...grid} month={near} shown={step === 0} />;
        })}
      </View>
    </>
  );
}

function Leaf({ month, shown, ...grid }: MonthsProps & { shown: boolean }) {
  const { data } = usePageDays(month);
  const drawn = data ? <MonthGrid {...grid} month={data.page} days={data.days} /> : null;
  // A search would redraw all three with every letter.
  const ahead = useDeferredValue(grid.compact ? null : drawn, null);
  return (
    <View {...concealing(!shown, shown ? undefined : 'absolute w-full')}>
      {shown ? drawn : ahead}
    </View>
  );
}
