import { memo } from 'react';
import { Pressable, Text, View } from 'react-native';
import { describeCell, MARKS, type CalendarCell } from '@/domain/calendar';
import { SCORE_SCALE } from '@/domain/score';
import { useFormat } from '@/stores/context';
import { CornerMark } from './MarkGlyph';

/** Seven columns leave no room for more. A long press shows the day large instead. */
const MAX_TEXT_SCALE = 1.3;

type DayCellProps = CalendarCell & { onOpen(cell: CalendarCell): void };

export const DayCell = memo(function DayCell({ onOpen, ...cell }: DayCellProps) {
  const label = `${useFormat().day(cell.date, 'spoken')}, ${describeCell(cell)}`;
  const Face = cell.matches === null ? DayFace : SearchFace;
  return (
    <Pressable
      role="button"
      testID={`day-${cell.date}`}
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={cell.upcoming}
      onPress={() => onOpen(cell)}
      className="min-h-11 flex-1 items-center justify-center active:opacity-60"
    >
      <Face cell={cell} number={Number(cell.date.slice(8))} />
    </Pressable>
  );
});

interface FaceProps {
  cell: CalendarCell;
  /** The day of the month. */
  number: number;
}

function DayFace({ cell, number }: FaceProps) {
  const { score, isToday, upcoming } = cell;
  const colours = score && SCORE_SCALE[score];
  return (
    <>
      <Text
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className={`text-[12px] leading-[14px] ${isToday ? 'font-bold text-accent' : 'font-medium text-muted'}`}
      >
        {number}
      </Text>
      <View
        testID="calendar-tile"
        className={`mt-0.5 mb-2.5 size-9 items-center justify-center rounded-[12px] ${upcoming ? 'border border-border' : 'bg-default'}`}
        style={colours && { backgroundColor: colours.fill }}
      >
        {isToday && (
          <View className="absolute -inset-[3px] rounded-[15px] border-2 border-accent" />
        )}
        {colours && (
          <Text
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            className="font-bold text-[17px] leading-[20px]"
            style={{ color: colours.ink }}
          >
            {score}
          </Text>
        )}
        {MARKS.map((mark) => cell[mark] && <CornerMark key={mark} mark={mark} />)}
      </View>
    </>
  );
}

/** Lower, to make room for the list of matches, and coloured only where the day is one. */
function SearchFace({ cell: { score, isToday, matches }, number }: FaceProps) {
  const colours = matches && score ? SCORE_SCALE[score] : null;
  const inked = colours && { color: colours.ink };
  return (
    <View
      className={`my-0.5 min-h-10 w-10 items-center justify-center rounded-[12px] ${isToday ? 'border-2 border-accent' : ''}`}
      style={colours && { backgroundColor: colours.fill }}
    >
      <Text
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className={`font-medium text-muted ${colours ? 'text-[11px] leading-[13px]' : 'text-[14px] leading-[18px]'}`}
        style={inked}
      >
        {number}
      </Text>
      {colours && (
        <Text
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          className="font-bold text-[17px] leading-[19px]"
          style={inked}
        >
          {score}
        </Text>
      )}
    </View>
  );
}
