import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { rangeOf, turned } from '@/domain/calendar';
import { usePageDays } from '@/stores/calendar.store';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { Weekdays } from './Weekdays';

type LeafProps = Omit<MonthGridProps, 'days'>;

/** A month. The two beside it are built unseen, so that a turn only has to show one. */
export function Months({ month, ...grid }: Omit<LeafProps, 'width'>) {
  const [width, setWidth] = useState(0);
  return (
    <>
      <Weekdays />
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
        {[-1, 0, 1].map((step) => {
          const near = turned(month, step);
          return (
            <Leaf
              key={rangeOf(near).from}
              {...grid}
              month={near}
              width={width}
              shown={step === 0}
            />
          );
        })}
      </View>
    </>
  );
}

function Leaf({ month, shown, ...grid }: LeafProps & { shown: boolean }) {
  const { data } = usePageDays(month);
  const drawn = data ? <MonthGrid {...grid} month={data.page} days={data.days} /> : null;
  // A search would redraw all three with every letter.
  const ahead = useDeferredValue(grid.compact ? null : drawn, null);
  return <View className={shown ? '' : 'hidden'}>{shown ? drawn : ahead}</View>;
}
