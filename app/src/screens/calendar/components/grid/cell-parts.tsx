import { memo } from 'react';
import { Text, View } from 'react-native';
import { SCORE_SCALE, type Score } from '@/domain/score';

/** Seven columns leave no room for more. A long press shows the day large instead. */
const MAX_TEXT_SCALE = 1.3;

/** Of a day's number, and its tile with the margins. */
export const cellHeight = (textScale: number) =>
  Math.ceil(14 * Math.min(textScale, MAX_TEXT_SCALE)) + 48;

interface DateProps {
  /** The day of the month. */
  number: number;
  isToday: boolean;
}

export const DayNumber = memo(function DayNumber({ number, isToday }: DateProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      className={`text-[12px] leading-[14px] ${isToday ? 'font-bold text-accent' : 'font-medium text-muted'}`}
    >
      {number}
    </Text>
  );
});

export const DayTile = memo(function DayTile({
  score,
  upcoming,
}: {
  score: Score | null;
  upcoming: boolean;
}) {
  const colours = score && SCORE_SCALE[score];
  return (
    <Text
      testID="calendar-tile"
      allowFontScaling={false}
      className={`mt-0.5 mb-2.5 size-9 overflow-hidden rounded-[12px] text-center font-bold text-[17px] leading-[36px] ${upcoming ? 'border border-border' : 'bg-default'}`}
      style={colours && { backgroundColor: colours.fill, color: colours.ink }}
    >
      {score}
    </Text>
  );
});

/** A lower cell without marks, which leaves room for a search's list. */
export const CompactDay = memo(function CompactDay({
  number,
  isToday,
  score,
}: DateProps & { score: Score | null }) {
  const colours = score && SCORE_SCALE[score];
  const inked = colours && { color: colours.ink };
  return (
    <View
      className={`my-0.5 size-10 items-center justify-center rounded-[12px] ${isToday ? 'border-2 border-accent' : ''}`}
      style={colours && { backgroundColor: colours.fill }}
    >
      <Text
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className={`font-medium text-muted ${score ? 'text-[11px] leading-[13px]' : 'text-[14px] leading-[18px]'}`}
        style={inked}
      >
        {number}
      </Text>
      {score && (
        <Text
          allowFontScaling={false}
          className="font-bold text-[17px] leading-[19px]"
          style={inked}
        >
          {score}
        </Text>
      )}
    </View>
  );
});
