import { desc, lte } from 'drizzle-orm';
import type { Day } from '@/domain/day';
import type { PatternDay } from '@/domain/patterns/factors';
import type { Db } from '../database';
import { entries } from '../schema';

/** The latest `count` entries up to `last`, newest first. */
export function listPatternDays(db: Db, last: Day, count: number): Promise<PatternDay[]> {
  const { date, score, tags, humidityPct, uvIndex, sleepMinutes } = entries;
  return db
    .select({ date, score, tags, humidityPct, uvIndex, sleepMinutes })
    .from(entries)
    .where(lte(date, last))
    .orderBy(desc(date))
    .limit(count);
}
