import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SWIPE_DISTANCE = 48;
/** The share of the finger's travel that the content follows. */
const GIVE = 0.25;

interface SwipeProps {
  onPrevious(): void;
  onNext(): void;
  className?: string;
  children: ReactNode;
}

/** Steps on a sideways swipe, and leaves vertical scrolling alone. */
export function Swipe({ onPrevious, onNext, className, children }: SwipeProps) {
  const lean = useSharedValue(0);
  const leaning = useAnimatedStyle(() => ({ transform: [{ translateX: lean.get() }] }));
  const swipe = Gesture.Pan()
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => lean.set(translationX * GIVE))
    .onEnd(({ translationX }, completed) => {
      lean.set(withTiming(0, { duration: 150 }));
      if (!completed) return;
      if (translationX <= -SWIPE_DISTANCE) scheduleOnRN(onNext);
      if (translationX >= SWIPE_DISTANCE) scheduleOnRN(onPrevious);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View collapsable={false} className={className} style={leaning}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
