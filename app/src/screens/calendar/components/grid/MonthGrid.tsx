import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { monthCells, rangeOf, type CalendarPage, type CellSources } from '@/domain/calendar';
import { useToday } from '@/stores/clock';
import { useCellLink } from '../../hooks/useCellLink';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { cellHeight } from './cell-parts';
import { DayCell } from './DayCell';
import { MonthMarks } from './marks';

export type MonthGridProps = Omit<CellSources, 'today'> & {
  month: CalendarPage;
  compact: boolean;
  width: number;
  /** By a keyboard. */
  focusable: boolean;
};

export const MonthGrid = memo(function MonthGrid({
  month,
  compact,
  width,
  focusable,
  ...sources
}: MonthGridProps) {
  const weeks = monthCells(rangeOf(month), useFirstWeekday(), { ...sources, today: useToday() });
  const linkTo = useCellLink();
  const rowHeight = cellHeight(useWindowDimensions().fontScale);

  return (
    <View className="flex-row flex-wrap">
      {weeks
        .flat()
        .map((cell, place) =>
          cell ? (
            <DayCell
              key={place}
              {...cell}
              matches={cell.score && cell.matches}
              focusable={focusable && !cell.upcoming}
              compact={compact}
              height={compact ? undefined : rowHeight}
              linkTo={linkTo}
            />
          ) : (
            place < 7 && <View key={place} className="w-[14.28%]" />
          ),
        )}
      {!compact && width > 0 && <MonthMarks weeks={weeks} width={width} rowHeight={rowHeight} />}
    </View>
  );
});
