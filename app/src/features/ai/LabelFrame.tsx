import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** The sheet's title and tabs above the frame, and the hint and buttons below it. */
const SURROUNDINGS = 340;

/** A 3:4 frame, as large as leaves its buttons in view. */
export function LabelFrame({ children }: { children: ReactNode }) {
  const height = Math.min(420, Math.max(160, useSafeAreaFrame().height - SURROUNDINGS));
  return (
    <View
      className="aspect-3/4 max-w-full self-center overflow-hidden rounded-3xl bg-surface-secondary"
      style={{ height }}
    >
      {children}
    </View>
  );
}
