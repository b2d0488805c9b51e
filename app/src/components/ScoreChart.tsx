import { useState, type ReactNode } from 'react';
import { Dimensions, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { dayOnAxis, pinsOf, scoreBars } from '@/domain/chart';
import { addDays, daysIn, rangeLength, type Day, type DayRange } from '@/domain/day';
import { counted, type Format } from '@/domain/format';
import { dayText } from '@/domain/report/wording';
import { SCORE_SCALE, SCORES, type ScoredDay } from '@/domain/score';
import { ChartReadout } from './ChartReadout';
import { usePalette } from './palette';
import { Text } from './Text';

/** Of page, card and score axis. Guessing the width puts the bars in the first frame. */
const USUAL_MARGINS = 80;
const PIN_ROW = 24;
const PIN_SPACING = 32;
const AXIS_TEXT = 'font-medium text-[11px] leading-[14px] text-muted';

interface ScoreChartProps {
  range: DayRange;
  days: readonly ScoredDay[];
  format: Format;
  /** Days to flag, oldest first. `letterOf` gives the letter of each. */
  marks?: readonly Day[];
  /** Of the tallest bar. */
  height?: number;
  /** Drawn between the bars and the dates, exactly as wide as the time axis. */
  children?: ReactNode;
}

/** A bar for each logged day, as high as its score. Unlogged days are gaps. */
export function ScoreChart(props: ScoreChartProps) {
  const { range, days, format, marks = [], height = 120, children } = props;
  const palette = usePalette();
  const [width, setWidth] = useState(() => Dimensions.get('window').width - USUAL_MARGINS);
  const top = marks.length > 0 ? PIN_ROW : 7;
  const hasRoomForDigits = width / rangeLength(range) >= 17 && height >= 100;
  const stems = marks.map((day) => `M${dayOnAxis(range, day) * width} -6V${height}`).join('');

  return (
    <View className="flex-row select-none">
      <View aria-hidden className="w-4">
        {SCORES.map((score) => (
          <Text
            key={score}
            allowFontScaling={false}
            className={`absolute ${AXIS_TEXT}`}
            style={{ top: top + height * (1 - score / SCORES.length) - 7 }}
          >
            {score}
          </Text>
        ))}
      </View>
      <View className="flex-1 gap-1.5">
        <View
          accessible
          role="img"
          aria-label={`Chart of daily scores, ${format.range(range)}: ${days.length} of ${counted(rangeLength(range), 'day')} logged`}
          className="border-b border-surface-tertiary"
          style={{ height: top + height + 1 }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        >
          {width > 0 && (
            <View aria-hidden className="absolute">
              <Svg
                width={width}
                height={top + height}
                viewBox={`0 ${-top} ${width} ${top + height}`}
              >
                {stems !== '' && (
                  <Path d={stems} stroke={palette.separator} strokeDasharray="2 3" />
                )}
                {scoreBars(range, days, { width, height }).map(({ score, path }) => (
                  <Path key={score} d={path} fill={SCORE_SCALE[score].fill} />
                ))}
                {hasRoomForDigits &&
                  days.map(({ date, score }) => (
                    <SvgText
                      key={date}
                      x={dayOnAxis(range, date) * width}
                      y={height - 7}
                      textAnchor="middle"
                      fontFamily="Figtree_700Bold"
                      fontSize={12}
                      fill={SCORE_SCALE[score].ink}
                    >
                      {score}
                    </SvgText>
                  ))}
              </Svg>
              {pinsOf(range, marks, width, PIN_SPACING).map(({ x, label }) => (
                <View key={label} className="absolute w-16 items-center" style={{ left: x - 32 }}>
                  <ChartPin label={label} />
                </View>
              ))}
              <ChartReadout range={range} days={days} format={format} width={width} />
            </View>
          )}
        </View>
        {children}
        <DateAxis range={range} format={format} />
      </View>
    </View>
  );
}

function DateAxis({ range, format }: Pick<ScoreChartProps, 'range' | 'format'>) {
  const length = rangeLength(range);
  const isWeek = length <= 7;
  const middle = addDays(range.from, Math.floor((length - 1) / 2));
  return (
    <View aria-hidden className={`flex-row ${isWeek ? '' : 'justify-between'}`}>
      {(isWeek ? daysIn(range) : [range.from, range.to]).map((day) => (
        <Text
          key={day}
          allowFontScaling={false}
          className={`${AXIS_TEXT} ${isWeek ? 'flex-1 text-center' : ''}`}
        >
          {isWeek ? format.day(day, 'weekdayShort') : dayText(day, range, format)}
        </Text>
      ))}
      {!isWeek && (
        <Text
          allowFontScaling={false}
          className={`absolute -ml-10 w-20 text-center ${AXIS_TEXT}`}
          style={{ left: `${100 * dayOnAxis(range, middle)}%` }}
        >
          {format.day(middle, 'short')}
        </Text>
      )}
    </View>
  );
}

/** Ties a mark on the chart to its line in a legend. */
export function ChartPin({ label }: { label: string }) {
  return (
    <View className="h-4.5 min-w-4.5 items-center justify-center rounded-full bg-foreground px-1">
      <Text allowFontScaling={false} className="font-bold text-[11px] leading-[14px] text-surface">
        {label}
      </Text>
    </View>
  );
}
