import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const WIDTHS = ['w-full', 'w-11/12', 'w-2/3'];

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Holds the place of an answer that is on its way. */
export function WritingLines() {
  return (
    <Animated.View aria-hidden style={useReducedMotion() ? undefined : PULSE}>
      <View className="gap-2.5 py-1">
        {WIDTHS.map((width) => (
          <View key={width} className={`h-3 rounded-full bg-surface-tertiary ${width}`} />
        ))}
      </View>
    </Animated.View>
  );
}
