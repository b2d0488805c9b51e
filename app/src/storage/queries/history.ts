import { and, asc, eq } from 'drizzle-orm';
import type { Day } from '@/domain/day';
import type { SkinEntry } from '@/domain/entry';
import type { Db } from '../database';
import { entries } from '../schema';
import { listDraftDates } from './drafts';
import { entryColumns } from './entries';

/** The whole diary, oldest first. */
export function listEntries(db: Db): Promise<SkinEntry[]> {
  return db.select(entryColumns).from(entries).orderBy(asc(entries.date));
}

/** The days that have an entry or a draft. */
export async function listTakenDays(db: Db): Promise<Set<Day>> {
  const logged = await db.select({ date: entries.date }).from(entries);
  return new Set([...logged.map(({ date }) => date), ...(await listDraftDates(db))]);
}

/** Deletes the entries that were made at that instant and haven't been saved since. */
export async function deleteEntriesMadeAt(db: Db, instant: string): Promise<void> {
  await db
    .delete(entries)
    .where(and(eq(entries.updatedAt, instant), eq(entries.createdAt, instant)));
}
