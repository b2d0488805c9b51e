import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/Text';
import {
  columnDays,
  monthCells,
  rangeOf,
  type CalendarPage,
  type CellSources,
} from '@/domain/calendar';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/context';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useOpenDay } from '../../hooks/useOpenDay';
import { cellHeight } from './cell-parts';
import { DayCell } from './DayCell';
import { MonthMarks } from './marks';

type MonthGridProps = Omit<CellSources, 'today'> & { month: CalendarPage; compact: boolean };

export function MonthGrid({ month, compact, ...sources }: MonthGridProps) {
  const weeks = monthCells(rangeOf(month), useFirstWeekday(), { ...sources, today: useToday() });
  const open = useOpenDay();
  const rowHeight = cellHeight(useWindowDimensions().fontScale);

  // Keyed by the day of the month, so that a turn moves the cells instead of building new ones.
  return (
    <>
      <Weekdays />
      <View className="flex-row flex-wrap">
        {weeks
          .flat()
          .map((cell, place) =>
            cell ? (
              <DayCell
                key={cell.date.slice(8)}
                {...cell}
                compact={compact}
                height={compact ? undefined : rowHeight}
                onOpen={open}
              />
            ) : (
              place < 7 && <Gap key={`gap-${place}`} />
            ),
          )}
        {!compact && <MonthMarks weeks={weeks} rowHeight={rowHeight} />}
      </View>
    </>
  );
}

const Gap = memo(function Gap() {
  return <View className="w-[14.28%]" />;
});

/** Hidden from screen readers, since each day speaks its own weekday. */
const Weekdays = memo(function Weekdays() {
  const format = useFormat();
  return (
    <View aria-hidden className="flex-row pb-2">
      {columnDays(useFirstWeekday()).map((day) => (
        <Text
          key={day}
          testID="calendar-weekday"
          variant="overline"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="flex-1 text-center text-[11px] leading-[16px]"
        >
          {format.day(day, 'weekdayShort')}
        </Text>
      ))}
    </View>
  );
});
