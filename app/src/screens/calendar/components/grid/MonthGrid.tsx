import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import {
  columnDays,
  monthCells,
  rangeOf,
  type CalendarCell,
  type CalendarPage,
  type CellSources,
} from '@/domain/calendar';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/context';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { DayCell } from './DayCell';

type MonthGridProps = Omit<CellSources, 'today'> & { month: CalendarPage };

export function MonthGrid({ month, ...sources }: MonthGridProps) {
  const navigation = useNavigation();
  const weeks = monthCells(rangeOf(month), useFirstWeekday(), { ...sources, today: useToday() });
  const open = useCallback(
    ({ date, score }: CalendarCell) => navigation.navigate(score ? 'Day' : 'Entry', { date }),
    [navigation],
  );

  // Cells are keyed by their place, so that a new month repaints them instead of rebuilding them.
  return (
    <>
      <Weekdays />
      {weeks.map((week, row) => (
        <View key={row} testID="calendar-week" className="flex-row">
          {week.map((cell, column) =>
            cell ? (
              <DayCell key={column} {...cell} onOpen={open} />
            ) : (
              <View key={column} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </>
  );
}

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
