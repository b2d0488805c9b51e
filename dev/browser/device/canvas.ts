import type { Size } from '@/ports/images';

export type Pen = CanvasRenderingContext2D;

/** A data URI of whatever `draw` draws: a JPEG if it has a quality, or else a PNG. */
export function paint({ width, height }: Size, draw: (pen: Pen) => void, quality?: number): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error('The browser has no canvas');
  pen.imageSmoothingQuality = 'high';
  draw(pen);
  // `toBlob` waits for the page to be idle, which can take seconds.
  return canvas.toDataURL(quality ? 'image/jpeg' : 'image/png', quality);
}

export const bytesOf = (dataUri: string) =>
  Uint8Array.fromBase64(dataUri.slice(dataUri.indexOf(',') + 1));

/** `path` is SVG path data. */
export function fill(pen: Pen, path: string, colour: string | CanvasGradient) {
  pen.fillStyle = colour;
  pen.fill(new Path2D(path));
}
