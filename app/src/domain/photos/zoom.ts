import type { Size } from '@/ports/images';

export const MAX_SCALE = 6;

/** Measured from the middle of the frame. */
export type Point = { x: number; y: number };

/** How far a picture is enlarged, and where its middle is. */
export type Magnification = Point & { scale: number };

export const UNZOOMED: Magnification = { scale: 1, x: 0, y: 0 };

/** Enlarges by `factor`, keeping what is under `focus` in its place. */
export function scaledAbout(view: Magnification, factor: number, focus: Point): Magnification {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, view.scale * factor));
  const growth = scale / view.scale;
  return {
    scale,
    x: focus.x + (view.x - focus.x) * growth,
    y: focus.y + (view.y - focus.y) * growth,
  };
}

/** Whether an unzoomed picture lies inside its frame or covers it. */
export type Fit = 'contain' | 'cover';

/** Stops a picture's edges at its frame's. Without an `aspect` it has the frame's shape. */
export function keptInFrame(
  view: Magnification,
  frame: Size,
  aspect?: number,
  fit?: Fit,
): Magnification {
  'worklet';
  const limited = (offset: number, side: number, pictureSide: number) => {
    const fitted = fit === 'cover' ? Math.max(side, pictureSide) : Math.min(side, pictureSide);
    const slack = Math.max(0, (fitted * view.scale - side) / 2);
    return Math.min(slack, Math.max(-slack, offset));
  };
  return {
    scale: view.scale,
    x: limited(view.x, frame.width, aspect ? frame.height * aspect : frame.width),
    y: limited(view.y, frame.height, aspect ? frame.width / aspect : frame.height),
  };
}
