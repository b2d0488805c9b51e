import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { describeCell, type CalendarCell } from '@/domain/calendar';
import { useFormat } from '@/stores/context';
import type { CellLink } from '../../hooks/useCellLink';
import { CompactDay, DayNumber, DayTile } from './cell-parts';

type DayCellProps = CalendarCell & {
  focusable: boolean;
  compact: boolean;
  height: number | undefined;
  linkTo: CellLink;
};

export const DayCell = memo(function DayCell(cell: DayCellProps) {
  const { date, score, isToday, upcoming, matches, focusable, compact, height, linkTo } = cell;
  const label = `${useFormat().day(date, 'spoken')}, ${describeCell(cell)}`;
  const number = Number(date.slice(8));

  return (
    <Pressable
      role="button"
      testID={`day-${date}`}
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      tabIndex={focusable ? 0 : -1}
      disabled={upcoming}
      {...linkTo(cell)}
      className="w-[14.28%] items-center justify-end active:opacity-60"
      style={{ height }}
    >
      {compact ? (
        <CompactDay number={number} isToday={isToday} score={matches === false ? null : score} />
      ) : (
        <>
          <DayNumber number={number} isToday={isToday} />
          <DayTile score={score} upcoming={upcoming} />
          {isToday && (
            <View className="absolute bottom-[7px] size-[42px] rounded-[15px] border-2 border-accent" />
          )}
        </>
      )}
    </Pressable>
  );
});
