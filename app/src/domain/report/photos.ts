import type { LoggedDay } from '../entry';
import { ANGLES, type DatedPhoto } from '../photos/photo';

/** All of one angle. With few photos, two or all three are the same one. */
export interface KeyPhotos {
  first: DatedPhoto;
  /** From the highest-scored day that has a photo. */
  mostIntense: DatedPhoto;
  latest: DatedPhoto;
}

export function keyPhotosOf(days: readonly LoggedDay[]): KeyPhotos | null {
  const all = days.flatMap(({ date, score, photos }) =>
    photos.map((photo) => ({ ...photo, date, score })),
  );
  const byAngle = ANGLES.map((angle) => all.filter((photo) => photo.angle === angle));
  // A lone front photo shows no change, so it gives way to a side that does.
  const [first, ...later] =
    byAngle.find(({ length }) => length > 1) ?? byAngle.find(({ length }) => length > 0) ?? [];
  if (!first) return null;
  // The ends come last, so that a tie shows a third photo where there is one.
  const mostIntense = [...later, first].reduce((highest, photo) =>
    photo.score > highest.score ? photo : highest,
  );
  return { first, mostIntense, latest: later.at(-1) ?? first };
}
