import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '@/domain/numbers';
import { PHOTO_ASPECT } from '@/domain/photos/photo';

/** The sheet's title and tabs above the frame, and a notice and buttons below it. */
const SURROUNDINGS = 330;
const SIDE_MARGINS = 40;

/** A 3:4 frame, as large as leaves its buttons in view. */
export function LabelFrame({ children }: { children: ReactNode }) {
  const screen = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const height = clamp(
    screen.height - top - bottom - SURROUNDINGS,
    160,
    (screen.width - SIDE_MARGINS) / PHOTO_ASPECT,
  );
  return (
    <View
      className="aspect-3/4 self-center overflow-hidden rounded-3xl bg-surface-secondary"
      style={{ height }}
    >
      {children}
    </View>
  );
}
