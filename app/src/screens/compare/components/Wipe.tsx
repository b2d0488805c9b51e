import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { adjustable } from '@/components/adjustable';
import { Icon } from '@/components/Icon';
import { ZoomFrame } from '@/components/Zoomable';
import { SidePhoto, type PhotosProps } from './SidePhoto';

const HANDLE = 44;
const STEP = 10;

/** One photo over the other: the earlier shows left of a divider that can be dragged. */
export function Wipe(props: PhotosProps) {
  const { frame } = props.zoom;
  const percent = useSharedValue(50);
  const [resting, setResting] = useState(50);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-2, 2])
        .onChange(({ changeX }) => {
          percent.set(clamp(percent.get() + (100 * changeX) / frame.get().width, 0, 100));
        })
        .onEnd(() => scheduleOnRN(setResting, Math.round(percent.get()))),
    [frame, percent],
  );
  // A window slides one way and the photo in it the other, so that a drag needs no layout.
  const opening = useAnimatedStyle(() => ({
    transform: [{ translateX: (percent.get() / 100 - 1) * frame.get().width }],
  }));
  const heldStill = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - percent.get() / 100) * frame.get().width }],
  }));
  const divider = useAnimatedStyle(() => ({
    transform: [{ translateX: (percent.get() / 100) * frame.get().width }],
  }));

  function step(direction: number) {
    const next = clamp(resting + direction * STEP, 0, 100);
    percent.set(next);
    setResting(next);
  }

  return (
    <View className="select-none">
      <ZoomFrame zoom={props.zoom} className="aspect-3/4 w-full rounded-2xl">
        <SidePhoto side="after" {...props} />
        <Animated.View testID="wipe-window" style={[styles.window, opening]}>
          <Animated.View style={[styles.window, heldStill]}>
            <SidePhoto side="before" {...props} />
          </Animated.View>
        </Animated.View>
      </ZoomFrame>
      <GestureDetector gesture={drag}>
        <Animated.View collapsable={false} style={[styles.handle, divider]}>
          <View
            {...adjustable({
              label: 'Divider',
              value: resting,
              max: 100,
              text: `${resting}% before, ${100 - resting}% after`,
              onStep: step,
            })}
            className="flex-1 items-center justify-end pb-6"
          >
            <View className="absolute inset-y-0 w-0.5 bg-white" />
            <View className="size-11 items-center justify-center rounded-full border-2 border-white bg-accent">
              <Icon icon={ChevronsLeftRight} colour="accent-foreground" />
            </View>
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  handle: { position: 'absolute', top: 0, bottom: 0, left: -HANDLE / 2, width: HANDLE },
});
