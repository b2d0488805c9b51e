import exifr from 'exifr/dist/lite.esm.js';
import type { Images, LibraryPicture } from '@/ports/images';
import { bytesOf, paint, type Pen } from './canvas';
import { chooseFiles } from './choose-files';

async function toPicture(file: File): Promise<LibraryPicture> {
  // As on a phone, a file that won't decode has no size, and fails when it is redrawn.
  const upright = await createImageBitmap(file).catch(() => null);
  const size = { width: upright?.width ?? 0, height: upright?.height ?? 0 };
  upright?.close();
  const exif: { DateTimeOriginal?: string } | undefined = await exifr
    .parse(file, { reviveValues: false })
    .catch(() => undefined);
  return { ...size, uri: URL.createObjectURL(file), exifTime: exif?.DateTimeOriginal ?? null };
}

export const images: Images = {
  async toJpeg(uri, { crop, size, quality }) {
    const upright = await createImageBitmap(await (await fetch(uri)).blob());
    const { x = 0, y = 0, width = upright.width, height = upright.height } = crop ?? {};
    const draw = (pen: Pen) =>
      pen.drawImage(upright, x, y, width, height, 0, 0, size.width, size.height);
    const jpeg = paint(size, draw, quality);
    upright.close();
    return bytesOf(jpeg);
  },
  async pick(limit) {
    const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
    return Array.fromAsync(files.slice(0, limit), toPicture);
  },
  discard: async ({ uri }) => URL.revokeObjectURL(uri),
};
