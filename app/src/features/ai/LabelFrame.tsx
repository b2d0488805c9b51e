import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { clamp } from '@/domain/numbers';

/** The sheet's title and tabs above the frame, and the hint and buttons below it. */
const SURROUNDINGS = 340;

/** A 3:4 frame, as large as leaves its buttons in view. */
export function LabelFrame({ children }: { children: ReactNode }) {
  const height = clamp(useSafeAreaFrame().height - SURROUNDINGS, 160, 420);
  return (
    <View
      className="aspect-3/4 max-w-full self-center overflow-hidden rounded-3xl bg-surface-secondary"
      style={{ height }}
    >
      {children}
    </View>
  );
}
