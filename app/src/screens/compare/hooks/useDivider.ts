import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { adjustable } from '@/components/adjustable';
import type { Zoom } from '@/components/Zoomable';

const STEP = 10;

/** The slider's divider. Its knob always moves it, and so does a drag on an unzoomed photo. */
export function useDivider({ frame, view, createGesture }: Zoom) {
  const percent = useSharedValue(50);
  const [resting, setResting] = useState(50);

  const drags = useMemo(() => {
    const createDrag = () =>
      Gesture.Pan()
        .maxPointers(1)
        .onChange(({ changeX }) => {
          percent.set(clamp(percent.get() + (100 * changeX) / frame.get().width, 0, 100));
        })
        .onEnd(() => scheduleOnRN(setResting, Math.round(percent.get())));
    return {
      onKnob: createDrag().activeOffsetX([-2, 2]),
      onPhoto: Gesture.Simultaneous(
        createGesture(),
        createDrag()
          .activeOffsetX([-10, 10])
          .failOffsetY([-16, 16])
          .onTouchesMove((_, pan) => {
            'worklet';
            if (view.get().scale > 1) pan.fail();
          }),
      ),
    };
  }, [frame, view, createGesture, percent]);

  return {
    drags,
    x: useDerivedValue(() => (percent.get() / 100) * frame.get().width),
    control: adjustable({
      label: 'Divider',
      value: resting,
      max: 100,
      text: `${resting}% before, ${100 - resting}% after`,
      onStep(direction) {
        const next = clamp(resting + direction * STEP, 0, 100);
        percent.set(next);
        setResting(next);
      },
    }),
  };
}
