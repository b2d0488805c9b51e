import { z } from 'zod';
import type { Rect, Size } from '@/ports/images';
import { instantSchema, type Day } from '../day';
import type { Score } from '../score';

export const ANGLES = ['front', 'left', 'right'] as const;
export type Angle = (typeof ANGLES)[number];

export const ANGLE_NAMES: Record<Angle, string> = { front: 'Front', left: 'Left', right: 'Right' };

export const ANGLE_OPTIONS = ANGLES.map((angle) => ({ value: angle, label: ANGLE_NAMES[angle] }));

/** A sealed photo before it belongs to an entry. */
export const shotSchema = z.object({
  id: z.uuid(),
  angle: z.enum(ANGLES),
  /** The sealed file's name inside the vault. */
  filePath: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: instantSchema,
});

export const photoSchema = shotSchema.extend({ entryId: z.uuid() });

export type Shot = z.infer<typeof shotSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type PhotoSize = 'full' | 'thumbnail';

export interface DatedPhoto extends Photo {
  date: Day;
  score: Score;
}

/** Every stored photo is an upright 3:4. */
export const PHOTO_ASPECT = 3 / 4;

/** The largest 3:4 that fits inside `source` and is at most `longEdge` high. */
export function fitPhoto(source: Size, longEdge = Infinity): Size {
  const unit = Math.max(1, Math.floor(Math.min(source.width / 3, source.height / 4, longEdge / 4)));
  return { width: unit * 3, height: unit * 4 };
}

/** The middle 3:4 of a picture, which is what the viewfinder shows. */
export function centreCrop(source: Size): Rect {
  const size = fitPhoto(source);
  return {
    ...size,
    x: Math.floor((source.width - size.width) / 2),
    y: Math.floor((source.height - size.height) / 2),
  };
}

/** `shots` with `shot` in the place of its angle. */
export function withShot(shots: readonly Shot[], shot: Shot): Shot[] {
  return ANGLES.flatMap((angle) =>
    angle === shot.angle ? shot : shots.filter((other) => other.angle === angle),
  );
}
