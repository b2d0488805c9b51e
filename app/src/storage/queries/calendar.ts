import { asc, between, desc, eq, exists, gt, lt, min } from 'drizzle-orm';
import type { DayGlance } from '@/domain/calendar';
import type { Day, DayRange } from '@/domain/day';
import type { Db } from '../database';
import { entries, photos } from '../schema';

/** A condition on `entries`. */
export function hasPhoto(db: Db) {
  return exists(
    db.select({ angle: photos.angle }).from(photos).where(eq(photos.entryId, entries.id)),
  );
}

/** Oldest first. */
export function listGlances(db: Db, { from, to }: DayRange): Promise<DayGlance[]> {
  return db
    .select({ date: entries.date, score: entries.score, hasPhoto: hasPhoto(db).mapWith(Boolean) })
    .from(entries)
    .where(between(entries.date, from, to))
    .orderBy(asc(entries.date));
}

export async function findFirstDate(db: Db): Promise<Day | null> {
  const [first] = await db.select({ date: min(entries.date) }).from(entries);
  return first?.date ?? null;
}

/** The logged days on either side of a date, which needn't be logged itself. */
export async function findNeighbours(db: Db, date: Day) {
  const dates = () => db.select({ date: entries.date }).from(entries);
  const [[previous], [next]] = await Promise.all([
    dates().where(lt(entries.date, date)).orderBy(desc(entries.date)).limit(1),
    dates().where(gt(entries.date, date)).orderBy(asc(entries.date)).limit(1),
  ]);
  return { previous: previous?.date ?? null, next: next?.date ?? null };
}
