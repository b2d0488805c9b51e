import type { CameraCapturedPicture } from 'expo-camera';
import { Platform } from 'react-native';
import {
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
  useSharedValue,
} from 'react-native-reanimated';
import type { ViewfinderProps } from '@/ports/views';

/** The clockwise degrees that put a picture back as the preview showed it. */
type TurnBack = (picture: CameraCapturedPicture) => number;

/** Only iOS is asked. Many Android phones turn the pixels and leave no trace of it in the tag. */
export const NEEDS_EXIF = Platform.OS === 'ios';

/** Either camera of an upright iPhone gives orientation 6. */
const byExif: TurnBack = ({ width, height, exif }) => {
  const turns: Record<number, number> = width > height ? { 1: 90, 3: -90 } : { 8: 180 };
  return turns[exif?.Orientation] ?? 0;
};

function useGravity(facing: ViewfinderProps['facing']): () => TurnBack {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, { interval: 100 });
  // Towards the ground, with x to the screen's right and y to its top.
  const down = useSharedValue({ x: 0, y: -1 });

  useAnimatedReaction(
    () => sensor.get(),
    ({ x, y, z }, previous) => {
      // Within 27° of flat, Android keeps the last tilt. The first value is left from an earlier use.
      if (previous && Math.hypot(x, y) > Math.abs(z) / 2) down.set({ x, y });
    },
  );

  return () => {
    const { x, y } = down.get();
    // Near a diagonal the camera may have decided either way, and the picture's shape says which.
    return ({ width, height }) => {
      if (width < height) return y > Math.abs(x) / 2 ? 180 : 0;
      if (Math.abs(x) < Math.abs(y) / 2) return 0;
      return Math.sign(x) * (facing === 'front' ? 90 : -90);
    };
  };
}

/**
 * expo-camera turns a picture by how the phone is held, while the preview and its overlay stay
 * fixed to the screen. Call the result as the shutter is pressed.
 */
export const useTilt: typeof useGravity = NEEDS_EXIF ? () => () => byExif : useGravity;
