import { memo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { adjustable } from '@/components/adjustable';
import { Text } from '@/components/Text';
import { dayAt, dayOnAxis, scoreBars } from '@/domain/chart';
import type { DayRange } from '@/domain/day';
import type { DatedPhoto } from '@/domain/photos/photo';
import { nearestIndex, type PlaybackEvent } from '@/domain/photos/timelapse';
import { dayText } from '@/domain/report/wording';
import { SCORE_SCALE } from '@/domain/score';
import { useFormat } from '@/stores/context';

const BAR_HEIGHT = 32;
const LABEL = 'text-[12px] leading-[16px] tabular-nums';

interface ScrubberProps {
  photos: readonly DatedPhoto[];
  position: number;
  send(event: PlaybackEvent): void;
}

/** The photos' scores along a time axis, with a playhead to drag. */
export const Scrubber = memo(function Scrubber({ photos, position, send }: ScrubberProps) {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [first, current, last] = [0, position, -1].map((index) => photos.at(index));
  if (!first || !current || !last) return null;
  const range = { from: first.date, to: last.date };
  const place = `${position + 1} of ${photos.length}`;

  return (
    <View
      {...adjustable({
        label: 'Timeline',
        value: position,
        max: photos.length - 1,
        text: `${format.day(current.date)}, score ${current.score}, photo ${place}`,
        onStep: (by) => send({ type: 'step', by }),
      })}
      className="select-none"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Track photos={photos} width={width} send={send} {...range} />
      <View
        className="pointer-events-none absolute -left-2.5 h-12 w-5 items-center"
        style={{ transform: [{ translateX: dayOnAxis(range, current.date) * width }] }}
      >
        <View className="w-0.5 flex-1 rounded-t-full bg-foreground" />
        <View className="size-5 rounded-full border-4 border-foreground bg-surface" />
      </View>
      <View className="flex-row">
        <Text maxFontSizeMultiplier={1.3} className={`flex-1 text-muted ${LABEL}`}>
          {dayText(range.from, range, format)}
        </Text>
        <Text maxFontSizeMultiplier={1.3} className={`font-semibold ${LABEL}`}>
          {place}
        </Text>
        <Text maxFontSizeMultiplier={1.3} className={`flex-1 text-right text-muted ${LABEL}`}>
          {dayText(range.to, range, format)}
        </Text>
      </View>
    </View>
  );
});

type TrackProps = Omit<ScrubberProps, 'position'> & DayRange & { width: number };

const Track = memo(function Track({ photos, width, send, ...range }: TrackProps) {
  const scrub = ({ x }: { x: number }) =>
    send({ type: 'scrub', to: nearestIndex(photos, dayAt(range, x / width)) });
  const drag = Gesture.Pan()
    .enabled(width > 0)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(scrub)
    .onUpdate(scrub)
    .onFinalize(() => send({ type: 'pause' }));

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} className="h-12.5 pt-0.5">
        <Svg aria-hidden width={width} height={BAR_HEIGHT}>
          {scoreBars(range, photos, { width, height: BAR_HEIGHT }).map(({ score, path }) => (
            <Path key={score} d={path} fill={SCORE_SCALE[score].fill} />
          ))}
        </Svg>
        <View className="mt-0.5 h-1 rounded-full bg-surface-tertiary" />
      </View>
    </GestureDetector>
  );
});
