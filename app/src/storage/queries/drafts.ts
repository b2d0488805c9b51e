import { desc, eq } from 'drizzle-orm';
import type { Day } from '@/domain/day';
import type { Draft } from '@/domain/draft';
import type { Db } from '../database';
import { drafts } from '../schema';

export async function findDraft(db: Db, date: Day): Promise<Draft | null> {
  const [row] = await db.select().from(drafts).where(eq(drafts.date, date));
  return row?.form ?? null;
}

/** Newest first. */
export async function listDraftDates(db: Db): Promise<Day[]> {
  const rows = await db.select({ date: drafts.date }).from(drafts).orderBy(desc(drafts.date));
  return rows.map(({ date }) => date);
}

export async function putDraft(db: Db, form: Draft): Promise<void> {
  await db
    .insert(drafts)
    .values({ date: form.date, form })
    .onConflictDoUpdate({ target: drafts.date, set: { form } });
}

export async function deleteDraft(db: Db, date: Day): Promise<void> {
  await db.delete(drafts).where(eq(drafts.date, date));
}
