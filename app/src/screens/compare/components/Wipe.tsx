import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { useDivider } from '../hooks/useDivider';
import { SidePhoto, type PhotosProps } from './SidePhoto';

const GRIP = 64;

/** One photo over the other: the earlier shows left of a divider. */
export function Wipe(props: PhotosProps) {
  const { frame } = props.zoom;
  const { x, drags, control } = useDivider(props.zoom);

  // A window slides one way and the photo in it the other, so that a drag needs no layout.
  const opening = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() - frame.get().width }],
  }));
  const heldStill = useAnimatedStyle(() => ({
    transform: [{ translateX: frame.get().width - x.get() }],
  }));
  const atDivider = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));

  return (
    <View className="select-none">
      <GestureDetector gesture={drags.onPhoto}>
        <View
          testID="wipe"
          collapsable={false}
          className="aspect-3/4 w-full overflow-hidden rounded-2xl"
          onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
        >
          <SidePhoto side="after" {...props} />
          <Animated.View testID="wipe-window" style={[styles.window, opening]}>
            <Animated.View style={[styles.window, heldStill]}>
              <SidePhoto side="before" {...props} />
            </Animated.View>
          </Animated.View>
          <Animated.View style={[styles.line, atDivider]} />
        </View>
      </GestureDetector>
      <GestureDetector gesture={drags.onKnob}>
        <Animated.View collapsable={false} style={[styles.grip, atDivider]}>
          <View {...control} className="flex-1 items-center justify-center rounded-full">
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
  line: { flex: 1, left: -1, width: 2, backgroundColor: 'white', pointerEvents: 'none' },
  grip: { position: 'absolute', bottom: 12, left: -GRIP / 2, width: GRIP, height: GRIP },
});
