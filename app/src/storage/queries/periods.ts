import { asc, eq } from 'drizzle-orm';
import type { PeriodLog } from '@/domain/cycle/period';
import type { Db } from '../database';
import { periods } from '../schema';
import { readSettings } from './settings';

/** Oldest first. Empty while cycle tracking is off, which hides the cycle wherever it is read. */
export async function listVisiblePeriods(db: Db): Promise<PeriodLog[]> {
  const { cycleEnabled } = await readSettings(db);
  return cycleEnabled ? db.select().from(periods).orderBy(asc(periods.startDate)) : [];
}

export async function putPeriod(db: Db, period: PeriodLog): Promise<void> {
  await db.insert(periods).values(period).onConflictDoUpdate({ target: periods.id, set: period });
}

export async function removePeriod(db: Db, id: string): Promise<void> {
  await db.delete(periods).where(eq(periods.id, id));
}
