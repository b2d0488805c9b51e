import { asc, between } from 'drizzle-orm';
import type { DayRange } from '@/domain/day';
import type { ScoredDay } from '@/domain/score';
import type { Db } from '../database';
import { entries, photos } from '../schema';

/** Oldest first. */
export function listScores(db: Db, { from, to }: DayRange): Promise<ScoredDay[]> {
  return db
    .select({ date: entries.date, score: entries.score })
    .from(entries)
    .where(between(entries.date, from, to))
    .orderBy(asc(entries.date));
}

export async function countRecords(db: Db) {
  return { daysLogged: await db.$count(entries), photos: await db.$count(photos) };
}
