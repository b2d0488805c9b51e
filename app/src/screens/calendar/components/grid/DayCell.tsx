import { memo } from 'react';
import { Pressable, Text, View } from 'react-native';
import { usePalette } from '@/components/palette';
import { describeCell, MARKS, type CalendarCell } from '@/domain/calendar';
import { SCORE_SCALE } from '@/domain/score';
import { useFormat } from '@/stores/context';
import { MarkGlyph } from './MarkGlyph';

/** Seven columns leave no room for more. A long press shows the day large instead. */
const MAX_TEXT_SCALE = 1.3;

type DayCellProps = CalendarCell & { onOpen(cell: CalendarCell): void };

export const DayCell = memo(function DayCell({ onOpen, ...cell }: DayCellProps) {
  const { date, score, isToday, upcoming, matches } = cell;
  const palette = usePalette();
  const label = `${useFormat().day(date, 'spoken')}, ${describeCell(cell)}`;
  const receded = upcoming || matches === false;
  const { fill, ink } =
    score && !receded
      ? SCORE_SCALE[score]
      : { fill: receded ? undefined : palette['surface-secondary'], ink: palette.muted };

  return (
    <Pressable
      role="button"
      testID={`day-${date}`}
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={upcoming}
      onPress={() => onOpen(cell)}
      className={`flex-1 rounded-2xl active:opacity-60 ${isToday ? '-m-0.5 border-2 border-foreground p-0.5' : 'p-0.5'}`}
    >
      <View
        className={`grow rounded-xl px-1.5 pt-1 ${matches === null ? 'min-h-14 pb-3' : 'min-h-10'}`}
        style={{ backgroundColor: fill }}
      >
        <Text
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          className="font-semibold text-[12px] leading-[14px]"
          style={{ color: ink }}
        >
          {Number(date.slice(8))}
        </Text>
        <Text
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          className="text-center font-bold text-[19px] leading-[22px]"
          style={{ color: ink }}
        >
          {receded ? '' : score}
        </Text>
        {matches === null && (
          <View className="absolute inset-x-0 bottom-1.5 flex-row items-center justify-center gap-1">
            {MARKS.map((mark) => cell[mark] && <MarkGlyph key={mark} mark={mark} ink={ink} />)}
          </View>
        )}
      </View>
    </Pressable>
  );
});
