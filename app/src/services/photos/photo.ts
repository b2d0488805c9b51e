import { centreCrop, fitPhoto, type Angle, type PhotoSize, type Shot } from '@/domain/photos/photo';
import type { Crypto } from '@/ports/crypto';
import type { Picture, Rect } from '@/ports/images';
import { newId } from '@/storage/ids';
import { thumbnailOf } from '@/storage/sealed-files';
import type { Session } from '../session';

const FULL = { longEdge: 2048, quality: 0.85 };
const THUMBNAIL = { longEdge: 400, quality: 0.75 };

export interface NewPhoto {
  picture: Picture;
  angle: Angle;
  takenAt: Date;
  /** The middle 3:4 unless given. */
  crop?: Rect;
}

/** Seals the picture and its thumbnail. They stay only if `keep` puts the shot in an entry or draft. */
export async function sealPhoto(
  { device, diary }: Session,
  { picture, angle, takenAt, crop = centreCrop(picture) }: NewPhoto,
  keep: (shot: Shot) => Promise<void>,
): Promise<void> {
  const render = ({ longEdge, quality }: typeof FULL) =>
    device.images.toJpeg(picture.uri, { crop, size: fitPhoto(crop, longEdge), quality });
  const full = await render(FULL);
  const thumbnail = await render(THUMBNAIL);

  await diary.withNewFiles(async (seal) =>
    keep({
      id: newId(device.crypto),
      angle,
      filePath: await seal(full, thumbnail),
      takenAt: takenAt.toISOString(),
      ...fitPhoto(crop, FULL.longEdge),
    }),
  );
}

/** Photos are shown from memory, so that no image cache holds them in the clear. */
export async function photoDataUri(
  { device, diary }: Session,
  filePath: string,
  size: PhotoSize,
): Promise<string> {
  const jpeg = await diary.files.read(size === 'full' ? filePath : thumbnailOf(filePath));
  return jpegDataUri(device.crypto, jpeg);
}

export function jpegDataUri(crypto: Crypto, jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${crypto.encode(jpeg, 'base64')}`;
}
