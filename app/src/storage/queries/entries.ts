import { and, asc, between, eq, getTableColumns, notInArray, type SQL } from 'drizzle-orm';
import { dayOf, type Day, type DayRange } from '@/domain/day';
import type { EntryInput } from '@/domain/draft';
import type { LoggedDay, SkinEntry } from '@/domain/entry';
import { folded } from '@/domain/text';
import type { Db } from '../database';
import { entries, photos } from '../schema';
import { insertAll } from './insert-all';

const { foldedNote: _folded, sleepPending: _pending, ...columns } = getTableColumns(entries);

/** The columns that make a `SkinEntry`. */
export const entryColumns = columns;

/** The matching entries with their photos, oldest first. */
export async function selectDays(db: Db, where: SQL | undefined): Promise<LoggedDay[]> {
  const rows = await db
    .select({ entry: entryColumns, photo: photos })
    .from(entries)
    .leftJoin(photos, eq(photos.entryId, entries.id))
    .where(where)
    .orderBy(asc(entries.date), asc(photos.angle));

  const days: LoggedDay[] = [];
  for (const { entry, photo } of rows) {
    if (days.at(-1)?.id !== entry.id) days.push({ ...entry, photos: [] });
    if (photo) days.at(-1)?.photos.push(photo);
  }
  return days;
}

export function listDays(db: Db, { from, to }: DayRange): Promise<LoggedDay[]> {
  return selectDays(db, between(entries.date, from, to));
}

export async function findDay(db: Db, date: Day): Promise<LoggedDay | null> {
  const [day] = await selectDays(db, eq(entries.date, date));
  return day ?? null;
}

export async function listLoggedDates(db: Db): Promise<Day[]> {
  return (await db.select({ date: entries.date }).from(entries)).map(({ date }) => date);
}

/** Writes the form's own columns, so that weather and sleep stay. `id` is used for a new day. */
export async function upsertDay(db: Db, input: EntryInput, id: string, now: Date): Promise<void> {
  const { date, photos: shots, ...fields } = input;
  const changes = { ...fields, foldedNote: folded(fields.note), updatedAt: now.toISOString() };
  const filledInOn = dayOf(now) > date ? dayOf(now) : null;
  const { entryId } = await db
    .insert(entries)
    .values({ id, date, filledInOn, createdAt: changes.updatedAt, ...changes })
    .onConflictDoUpdate({ target: entries.date, set: changes })
    .returning({ entryId: entries.id })
    .get();

  const kept = shots.map((shot) => shot.id);
  await db.delete(photos).where(and(eq(photos.entryId, entryId), notInArray(photos.id, kept)));
  for (const shot of shots) {
    await db
      .insert(photos)
      .values({ ...shot, entryId })
      .onConflictDoNothing({ target: photos.id });
  }
}

export function insertEntries(db: Db, rows: readonly SkinEntry[]): Promise<void> {
  return insertAll(
    db,
    entries,
    rows.map((entry) => ({ ...entry, foldedNote: folded(entry.note) })),
  );
}

export async function deleteEntry(db: Db, date: Day): Promise<void> {
  await db.delete(entries).where(eq(entries.date, date));
}
