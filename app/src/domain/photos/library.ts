import type { LibraryPicture, Rect, Size } from '@/ports/images';
import { compareDays, daySchema, momentOf, timeSchema, type Day } from '../day';
import { clamp } from '../numbers';
import type { Score } from '../score';
import { centreCrop, fitPhoto, PHOTO_ASPECT, type Angle } from './photo';
import type { Magnification } from './zoom';

export const PICK_LIMIT = 30;

/** The day and time on the camera's own clock, whichever zone the phone is in now. */
export function captureOf({ exifTime }: LibraryPicture): { date: Day; time: string } | null {
  const date = exifTime?.slice(0, 10).replaceAll(':', '-') ?? '';
  const time = timeSchema.safeParse(exifTime?.slice(11, 16)).data ?? '12:00';
  // A camera whose clock was never set counts from 1970 or 1980.
  return daySchema.safeParse(date).success && date > '1981' ? { date, time } : null;
}

/** When it was taken or, where the file doesn't say, midday on the day it is put on. */
export function takenAtOf(picture: LibraryPicture, day: Day): Date {
  const capture = captureOf(picture);
  return momentOf(capture?.date ?? day, capture?.time);
}

const widestCrop = ({ width, height }: Size) => Math.min(width, height * PHOTO_ASPECT);

/** The part of a picture that shows in a 3:4 frame which it covers. */
export function cropOf(picture: Size, view: Magnification, frameWidth: number): Rect {
  const width = widestCrop(picture) / view.scale;
  const size = fitPhoto({ width: Math.round(width), height: picture.height });
  const start = (side: number, cropSide: number, shift: number) => {
    const wanted = Math.round((side - cropSide) / 2 - (shift && (shift * width) / frameWidth));
    return clamp(wanted, 0, side - cropSide);
  };
  return {
    ...size,
    x: start(picture.width, size.width, view.x),
    y: start(picture.height, size.height, view.y),
  };
}

/** The reverse of `cropOf`. */
export function viewOf(picture: Size, crop: Rect, frameWidth: number): Magnification {
  const points = frameWidth / crop.width;
  return {
    scale: widestCrop(picture) / crop.width,
    x: ((picture.width - crop.width) / 2 - crop.x) * points,
    y: ((picture.height - crop.height) / 2 - crop.y) * points,
  };
}

/** A picked photo on its way into the diary. */
export interface Placement {
  picture: LibraryPicture;
  crop: Rect;
  date: Day | null;
  angle: Angle;
  /** For a day that has no entry. */
  score: Score | null;
  /** The person has agreed that it takes the place of the day's photo of that angle. */
  replaces: boolean;
  /** The person has chosen it over other picked photos for the same day and angle. */
  preferred: boolean;
}

/** Each on the day that it was taken: those without a date first, then the oldest. */
export function placementsOf(pictures: readonly LibraryPicture[], today: Day): Placement[] {
  return pictures
    .map((picture): Placement => {
      const date = captureOf(picture)?.date;
      return {
        picture,
        crop: centreCrop(picture),
        date: date && date <= today ? date : null,
        angle: 'front',
        score: null,
        replaces: false,
        preferred: false,
      };
    })
    .sort((one, other) => compareDays(one.date ?? '', other.date ?? ''));
}

/** A photo that is passed over must ask again before it replaces the one that was chosen. */
export function preferring({ picture, date, angle }: Placement, all: readonly Placement[]) {
  return all.map((one) => {
    if (one.date !== date || one.angle !== angle) return one;
    const preferred = one.picture === picture;
    return { ...one, preferred, replaces: preferred && one.replaces };
  });
}

/** What the diary has for a day. `angles` includes the photos of its draft. */
export interface DayState {
  score: Score | null;
  angles: Angle[];
}

export type Obstacle = 'no-date' | 'duplicate' | 'occupied' | 'no-score';

/** What keeps a photo from being added. Of several for one day and angle, one goes ahead. */
export function obstacleOf(
  placement: Placement,
  all: readonly Placement[],
  day: DayState | undefined,
): Obstacle | null {
  const { date, angle, score, replaces } = placement;
  if (!date) return 'no-date';
  const rivals = all.filter((one) => one.date === date && one.angle === angle);
  if ((rivals.find(({ preferred }) => preferred) ?? rivals[0]) !== placement) return 'duplicate';
  if (day?.angles.includes(angle) && !replaces) return 'occupied';
  return (day?.score ?? score) ? null : 'no-score';
}
