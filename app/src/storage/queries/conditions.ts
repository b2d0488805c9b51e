import { desc, eq } from 'drizzle-orm';
import type { Day } from '@/domain/day';
import type { Db } from '../database';
import { entries } from '../schema';

const { humidityPct, uvIndex, sleepMinutes, sleepPending } = entries;
const columns = { humidityPct, uvIndex, sleepMinutes, sleepPending };

export type Conditions = Pick<typeof entries.$inferSelect, keyof typeof columns>;

export async function findConditions(db: Db, date: Day): Promise<Conditions | null> {
  const [found] = await db.select(columns).from(entries).where(eq(entries.date, date));
  return found ?? null;
}

/** Touches only these columns, so a late answer can't undo an edit or revive a deleted day. */
export async function putConditions(
  db: Db,
  date: Day,
  conditions: Partial<Conditions>,
): Promise<void> {
  await db.update(entries).set(conditions).where(eq(entries.date, date));
}

/** The newest first. */
export async function listSleepPending(db: Db): Promise<Day[]> {
  const rows = await db
    .select({ date: entries.date })
    .from(entries)
    .where(eq(sleepPending, true))
    .orderBy(desc(entries.date));
  return rows.map(({ date }) => date);
}
