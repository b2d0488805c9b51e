import { Image } from 'expo-image';
import type { Picture, Rect } from '@/ports/images';

const percent = (part: number, whole: number) => `${(100 * part) / whole}%` as const;

/** Lays the picture out so that `crop` fills the parent. The rest of it overflows. */
export function CroppedImage({ picture, crop }: { picture: Picture; crop: Rect }) {
  return (
    <Image
      source={{ uri: picture.uri }}
      accessibilityLabel=""
      cachePolicy="none"
      style={{
        position: 'absolute',
        left: percent(-crop.x, crop.width),
        top: percent(-crop.y, crop.height),
        width: percent(picture.width, crop.width),
        height: percent(picture.height, crop.height),
      }}
    />
  );
}
