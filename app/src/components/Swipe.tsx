import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SWIPE_DISTANCE = 48;

interface SwipeProps {
  onPrevious(): void;
  onNext(): void;
  className?: string;
  children: ReactNode;
}

/** Steps on a sideways swipe, and leaves vertical scrolling alone. */
export function Swipe({ onPrevious, onNext, className, children }: SwipeProps) {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX }) => {
      if (translationX <= -SWIPE_DISTANCE) onNext();
      if (translationX >= SWIPE_DISTANCE) onPrevious();
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className={className}>
        {children}
      </View>
    </GestureDetector>
  );
}
