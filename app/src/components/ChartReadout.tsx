import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { dayAt, dayOnAxis } from '@/domain/chart';
import type { Day, DayRange } from '@/domain/day';
import type { Format } from '@/domain/format';
import { clamp } from '@/domain/numbers';
import { SCORE_SCALE, type ScoredDay } from '@/domain/score';
import { Text } from './Text';

const BUBBLE = 168;

interface ChartReadoutProps {
  range: DayRange;
  days: readonly ScoredDay[];
  format: Format;
  width: number;
}

/** Lies over a chart, and names the day under the finger. */
export function ChartReadout({ range, days, format, width }: ChartReadoutProps) {
  const [day, setDay] = useState<Day | null>(null);
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    setDay(dayAt(range, nativeEvent.locationX / width));
  const score = days.find(({ date }) => date === day)?.score;
  const x = day ? dayOnAxis(range, day) * width : 0;

  return (
    <View
      className="absolute inset-0"
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      onResponderRelease={() => setDay(null)}
      onResponderTerminate={() => setDay(null)}
    >
      {day && (
        <View className="pointer-events-none flex-1">
          <View className="absolute inset-y-0 w-px bg-foreground" style={{ left: x - 0.5 }} />
          <View
            className="absolute -top-1 items-center rounded-lg bg-accent py-1"
            style={{
              width: BUBBLE,
              left: clamp(x - BUBBLE / 2, -8, width - BUBBLE + 8),
            }}
          >
            <Text
              selectable={false}
              allowFontScaling={false}
              className="font-semibold text-[12px] leading-[16px] text-accent-foreground"
            >
              {format.day(day, 'short')} ·{' '}
              {score ? `${score} ${SCORE_SCALE[score].word}` : 'Not logged'}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
