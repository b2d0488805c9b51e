import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { rangeOf, turned, type CalendarPage } from '@/domain/calendar';
import { usePageDays } from '@/stores/calendar.store';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { Weekdays } from './Weekdays';

type LeafProps = Omit<MonthGridProps, 'days'>;

const OFF_SCREEN = 'absolute right-[200%] w-full overflow-hidden';
const keyOf = (month: CalendarPage) => rangeOf(month).from;

/**
 * A month. The two beside it are laid out off the screen, so that a turn only moves one in, and all
 * else follows in the background. A search does without them, as each letter would redraw all three.
 */
export function Months({ month, ...grid }: Omit<LeafProps, 'width' | 'focusable'>) {
  const [width, setWidth] = useState(0);
  const middle = useDeferredValue(month);
  const isShown = (one: CalendarPage) => keyOf(one) === keyOf(month);
  const three = [turned(middle, -1), middle, turned(middle, 1)];
  const built = !grid.compact && three.some(isShown) ? three : [month];

  return (
    <>
      <Weekdays />
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
        {built.map((one) => (
          <Leaf
            key={keyOf(one)}
            {...grid}
            month={one}
            width={width}
            shown={isShown(one)}
            focusable={one === middle || one === month}
          />
        ))}
      </View>
    </>
  );
}

function Leaf({ month, shown, ...grid }: LeafProps & { shown: boolean }) {
  const { data } = usePageDays(month);
  const settled = useDeferredValue(data ?? null, null);
  const drawn = shown ? data : settled;
  return (
    <View aria-hidden={!shown} collapsable={false} className={shown ? '' : OFF_SCREEN}>
      {drawn && <MonthGrid {...grid} month={drawn.page} days={drawn.days} />}
    </View>
  );
}
