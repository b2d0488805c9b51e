import { and, asc, eq, sql } from 'drizzle-orm';
import type { Day } from '@/domain/day';
import type { SkinEntry } from '@/domain/entry';
import { folded } from '@/domain/text';
import type { Db } from '../database';
import { entries } from '../schema';
import { listDraftDates } from './drafts';
import { entryColumns, listLoggedDates } from './entries';

/** The whole diary, oldest first. */
export function listEntries(db: Db): Promise<SkinEntry[]> {
  return db.select(entryColumns).from(entries).orderBy(asc(entries.date));
}

/** The days that have an entry or a draft. */
export async function listTakenDays(db: Db): Promise<Set<Day>> {
  return new Set([...(await listLoggedDates(db)), ...(await listDraftDates(db))]);
}

const IMPORTED_COLUMNS = [...Object.keys(entryColumns), entries.foldedNote.name];
const ROWS_PER_STATEMENT = 1000;

/** The rows travel as one JSON value, since binding each cell takes most of an import's time. */
export async function insertImported(db: Db, rows: readonly SkinEntry[]): Promise<void> {
  const names = sql.raw(IMPORTED_COLUMNS.join(', '));
  const cells = sql.raw(IMPORTED_COLUMNS.map((name) => `value ->> '${name}'`).join(', '));
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const json = JSON.stringify(batch.map((row) => ({ ...row, foldedNote: folded(row.note) })));
    await db.run(sql`INSERT INTO ${entries} (${names}) SELECT ${cells} FROM json_each(${json})`);
  }
}

/** Deletes the entries that were made at that instant and haven't been saved since. */
export async function deleteEntriesMadeAt(db: Db, instant: string): Promise<void> {
  await db
    .delete(entries)
    .where(and(eq(entries.updatedAt, instant), eq(entries.createdAt, instant)));
}
