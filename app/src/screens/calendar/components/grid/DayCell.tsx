import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { describeCell, MARKS, type CalendarCell } from '@/domain/calendar';
import type { Day } from '@/domain/day';
import { useFormat } from '@/stores/context';
import { CompactDay, DayNumber, DayTile } from './cell-parts';
import { CornerMark } from './MarkGlyph';

type DayCellProps = CalendarCell & {
  compact: boolean;
  onTouch(date: Day): void;
  onOpen(cell: CalendarCell): void;
};

export const DayCell = memo(function DayCell(cell: DayCellProps) {
  const { date, score, isToday, upcoming, matches, compact, onTouch, onOpen } = cell;
  const label = `${useFormat().day(date, 'spoken')}, ${describeCell(cell)}`;
  const number = Number(date.slice(8));

  return (
    <Pressable
      role="button"
      testID={`day-${date}`}
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={upcoming}
      onPressIn={() => score && onTouch(date)}
      onPress={() => onOpen(cell)}
      className="w-[14.28%] items-center active:opacity-60"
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
          {MARKS.map((mark) => cell[mark] && <CornerMark key={mark} mark={mark} />)}
        </>
      )}
    </Pressable>
  );
});
