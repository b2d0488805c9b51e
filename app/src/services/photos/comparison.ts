import { addDays, daysBetween, type Day } from '@/domain/day';
import {
  comparableAngle,
  type ComparedDay,
  type Comparison,
  type ComparisonChoice,
} from '@/domain/photos/comparison';
import type { Angle } from '@/domain/photos/photo';
import type { Db } from '@/storage/database';
import { findDay } from '@/storage/queries/entries';
import { countPhotos, findPhotoBeside, findPhotoEnds } from '@/storage/queries/photo-days';
import { listProducts } from '@/storage/queries/products';
import { listScores } from '@/storage/queries/scores';
import type { Session } from '../session';

const LOOK_BACK_DAYS = 90;

const dayBeside = async (...where: Parameters<typeof findPhotoBeside>) =>
  (await findPhotoBeside(...where))?.date ?? null;

/**
 * Fills in the days left open. A day is paired with the latest photo. The latest is paired with the
 * first photo of the 90 days before it, or with the last one before those.
 */
async function pairFor(db: Db, angle: Angle, [chosen, second]: readonly Day[]) {
  const ends = await findPhotoEnds(db, angle);
  if (!ends || ends.first.id === ends.latest.id) return [];
  const date = chosen ?? ends.latest.date;
  if (second) return [date, second].sort();
  if (date < ends.latest.date) return [date, ends.latest.date];

  const recent = await dayBeside(db, angle, 'after', addDays(date, -LOOK_BACK_DAYS - 1));
  const earlier = recent && recent < date ? recent : await dayBeside(db, angle, 'before', date);
  return [earlier, date];
}

async function readDay(db: Db, date: Day, angle: Angle): Promise<ComparedDay> {
  const day = await findDay(db, date);
  const photo = day?.photos.find((one) => one.angle === angle) ?? null;
  return { date, photo, score: day?.score ?? null, note: day?.note ?? '' };
}

/** `comparison` is `null` while the angle has fewer than two photos. */
export function loadComparison({ diary }: Session, choice: ComparisonChoice) {
  return diary.read(async (db) => {
    const counts = await countPhotos(db);
    const opened = choice.angle || !choice.dates[0] ? null : await findDay(db, choice.dates[0]);
    const angle =
      choice.angle ?? comparableAngle(counts, opened?.photos.map((photo) => photo.angle) ?? []);
    const [from, to] = await pairFor(db, angle, choice.dates);
    if (!from || !to) return { angle, counts, comparison: null };

    const range = { from, to };
    const [before, after, days, products] = await Promise.all([
      readDay(db, from, angle),
      readDay(db, to, angle),
      listScores(db, range),
      listProducts(db),
    ]);
    const comparison: Comparison = { angle, range, before, after, days, products };
    return { angle, counts, comparison };
  });
}

export interface NearestPhoto {
  angle: Angle;
  date: Day;
  /** The day on the other side. */
  except: Day;
}

/** The closest day with a photo of the angle; of two as close, the earlier. */
export function findNearestPhotoDay({ diary }: Session, { angle, date, except }: NearestPhoto) {
  return diary.read(async (db) => {
    const before = await dayBeside(db, angle, 'before', date, except);
    const after = await dayBeside(db, angle, 'after', date, except);
    if (!before || !after) return before ?? after;
    return daysBetween(before, date) <= daysBetween(date, after) ? before : after;
  });
}
