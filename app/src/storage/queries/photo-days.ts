import {
  and,
  asc,
  between,
  count,
  desc,
  eq,
  getTableColumns,
  gt,
  lt,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Day, DayRange } from '@/domain/day';
import type { Angle, DatedPhoto } from '@/domain/photos/photo';
import type { Db } from '../database';
import { entries, photos } from '../schema';

const ofAngle = (angle: Angle) => and(eq(photos.entryId, entries.id), eq(photos.angle, angle));

// A cross join makes SQLite walk the date index, and not every photo.
function datedPhotos(db: Db, angle: Angle, where?: SQL) {
  return db
    .select({ ...getTableColumns(photos), date: entries.date, score: entries.score })
    .from(entries)
    .crossJoin(photos)
    .where(and(ofAngle(angle), where));
}

/** Oldest first. */
export function listPhotos(db: Db, { from, to }: DayRange, angle: Angle): Promise<DatedPhoto[]> {
  return datedPhotos(db, angle, between(entries.date, from, to)).orderBy(asc(entries.date));
}

/** The diary's first and latest photo of an angle. With one photo, both are that one. */
export async function findPhotoEnds(db: Db, angle: Angle) {
  const [first] = await datedPhotos(db, angle).orderBy(asc(entries.date)).limit(1);
  const [latest] = await datedPhotos(db, angle).orderBy(desc(entries.date)).limit(1);
  return first && latest ? { first, latest } : null;
}

/** The months ("YYYY-MM") that have a photo of the angle, oldest first. */
export async function listPhotoMonths(db: Db, angle: Angle): Promise<string[]> {
  const rows = await db
    .selectDistinct({ month: sql<string>`substr(${entries.date}, 1, 7)` })
    .from(entries)
    .crossJoin(photos)
    .where(ofAngle(angle));
  return rows.map(({ month }) => month).sort();
}

/** The closest photo of the angle on one side of `date`, from a day other than `except`. */
export async function findPhotoBeside(
  db: Db,
  angle: Angle,
  side: 'before' | 'after',
  date: Day,
  except = date,
): Promise<DatedPhoto | null> {
  const [beyond, outwards] = side === 'before' ? ([lt, desc] as const) : ([gt, asc] as const);
  const where = and(beyond(entries.date, date), ne(entries.date, except));
  const [photo] = await datedPhotos(db, angle, where).orderBy(outwards(entries.date)).limit(1);
  return photo ?? null;
}

export async function countPhotos(db: Db): Promise<Record<Angle, number>> {
  const rows = await db
    .select({ angle: photos.angle, total: count() })
    .from(photos)
    .groupBy(photos.angle);
  const counts = { front: 0, left: 0, right: 0 };
  for (const { angle, total } of rows) counts[angle] = total;
  return counts;
}
