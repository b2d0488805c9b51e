import { decode, encode } from 'jpeg-js';
import { readFileSync } from 'node:fs';
import type { JpegOptions, Size } from '@/ports/images';
import type { DrawPhoto, Sitting } from '../seed';

type Paint = (x: number, y: number) => ArrayLike<number>;

/** A JPEG whose pixels are the red, green and blue that `paint` returns. */
export function makeJpeg({ width, height }: Size, paint: Paint, quality = 0.9): Uint8Array {
  const data = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data.set(paint(x, y), 4 * (y * width + x));
  }
  return new Uint8Array(encode({ width, height, data }, quality * 100).data);
}

/** Crops and scales to the nearest pixel. It doesn't apply EXIF orientation. */
export async function toJpeg(uri: string, { crop, size, quality }: JpegOptions) {
  const [, base64] = uri.split(';base64,');
  const source = decode(base64 ? Buffer.from(base64, 'base64') : readFileSync(uri), {
    useTArray: true,
  });
  const area = crop ?? { x: 0, y: 0, width: source.width, height: source.height };
  const paint: Paint = (x, y) => {
    const column = area.x + Math.floor((x * area.width) / size.width);
    const row = area.y + Math.floor((y * area.height) / size.height);
    const start = 4 * (row * source.width + column);
    return source.data.subarray(start, start + 3);
  };
  return makeJpeg(size, paint, quality);
}

function swatchOf({ date, angle, score }: Sitting) {
  const marks = new TextEncoder().encode(date + angle);
  const paint: Paint = (x, y) => [40 * score, 25 * (marks[(x >> 1) % marks.length] ?? 0), 6 * y];
  const size = { width: 30, height: 40 };
  return {
    ...size,
    full: makeJpeg(size, paint),
    thumbnail: makeJpeg({ width: 24, height: 32 }, paint),
  };
}

/** jpeg-js builds its tables anew for every picture, however small. */
const swatches = new Map<string, ReturnType<typeof swatchOf>>();

/** A tiny picture that differs with the day, angle and score. */
export const drawSwatch: DrawPhoto = async (sitting) => {
  const key = JSON.stringify(sitting);
  const swatch = swatches.get(key) ?? swatchOf(sitting);
  swatches.set(key, swatch);
  return { ...swatch, full: swatch.full.slice(), thumbnail: swatch.thumbnail.slice() };
};
