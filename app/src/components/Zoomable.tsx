import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';
import { keptInFrame, scaledAbout, UNZOOMED, type Fit, type Point } from '@/domain/photos/zoom';
import type { Size } from '@/ports/images';

const DOUBLE_TAP_SCALE = 2.5;
const GLIDE = { duration: 200 };

export type Zoom = ReturnType<typeof useZoom>;

/**
 * One magnification. Frames of the same size that share it move together. Give the picture's
 * `aspect` when it doesn't fill its frame.
 */
export function useZoom(aspect?: number, fit?: Fit) {
  const view = useSharedValue(UNZOOMED);
  const frame = useSharedValue<Size>({ width: 0, height: 0 });

  return useMemo(() => {
    const scaled = (factor: number, touch?: Point) => {
      'worklet';
      const size = frame.get();
      const focus = touch
        ? { x: touch.x - size.width / 2, y: touch.y - size.height / 2 }
        : UNZOOMED;
      return keptInFrame(scaledAbout(view.get(), factor, focus), size, aspect, fit);
    };
    const moveBy = (across: number, down: number) => {
      'worklet';
      const { scale, x, y } = view.get();
      view.set(keptInFrame({ scale, x: x + across, y: y + down }, frame.get(), aspect, fit));
    };
    const createGesture = () =>
      Gesture.Simultaneous(
        Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
          view.set(scaled(scaleChange, { x: focalX, y: focalY }));
        }),
        Gesture.Pan()
          .averageTouches(true)
          .onTouchesMove(({ numberOfTouches }, pan) => {
            // With nothing to pan, one finger is left to scroll the page.
            if (numberOfTouches === 1 && view.get().scale === 1 && fit !== 'cover') pan.fail();
          })
          .onChange(({ changeX, changeY }) => moveBy(changeX, changeY)),
        Gesture.Tap()
          .numberOfTaps(2)
          .maxDistance(24)
          .onStart((touch) => {
            const factor = view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
            view.set(withTiming(scaled(factor, touch), GLIDE));
          }),
      );

    return {
      view,
      frame,
      createGesture,
      moveBy,
      zoomBy: (factor: number) => view.set(withTiming(scaled(factor), GLIDE)),
      reset: () => view.set(UNZOOMED),
    };
  }, [view, frame, aspect, fit]);
}

interface ZoomProps {
  zoom: Zoom;
  /** Sizes the frame. */
  className?: string;
  children: ReactNode;
}

/** A frame whose content follows a pinch, a drag and a double tap. */
export function Zoomable({ children, ...frame }: ZoomProps) {
  return (
    <ZoomFrame {...frame}>
      <ZoomLayer zoom={frame.zoom}>{children}</ZoomLayer>
    </ZoomFrame>
  );
}

/** Takes the gestures. Only the `ZoomLayer`s inside it move. */
export function ZoomFrame({ zoom, className, children }: ZoomProps) {
  const gesture = useMemo(() => zoom.createGesture(), [zoom]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className={twMerge('overflow-hidden', className)}
        onLayout={({ nativeEvent: { layout } }) =>
          zoom.frame.set({ width: layout.width, height: layout.height })
        }
      >
        {children}
      </View>
    </GestureDetector>
  );
}

/** Fills its parent. */
export function ZoomLayer({ zoom: { view }, children }: Omit<ZoomProps, 'className'>) {
  const magnified = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return <Animated.View style={[styles.layer, magnified]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
