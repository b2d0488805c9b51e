import { asc } from 'drizzle-orm';
import type { PeriodLog } from '@/domain/period';
import type { Db } from '../database';
import { periods } from '../schema';
import { readSettings } from './settings';

/** Oldest first. Empty while cycle tracking is off, which hides the cycle wherever it is read. */
export async function listVisiblePeriods(db: Db): Promise<PeriodLog[]> {
  const { cycleEnabled } = await readSettings(db);
  return cycleEnabled ? db.select().from(periods).orderBy(asc(periods.startDate)) : [];
}
