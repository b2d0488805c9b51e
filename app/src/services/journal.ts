import { dayOf, daySchema, isUpcoming, type Day } from '@/domain/day';
import { entryFieldsSchema, type EntryFields } from '@/domain/draft';
import { checked, Problem } from '@/domain/problem';
import { newId } from '@/storage/ids';
import { deleteDraft } from '@/storage/queries/drafts';
import { deleteEntry, upsertDay } from '@/storage/queries/entries';
import { offered, readForm } from './draft';
import type { Session } from './session';

/** Turns the form, with the photos in its draft, into that day's one entry. */
export async function saveDay(
  { device, diary }: Session,
  date: Day,
  fields: EntryFields,
  now: Date,
): Promise<void> {
  const input = { ...checked(entryFieldsSchema, fields), date: checked(daySchema, date) };
  await diary.write(['entries', 'drafts'], async (db) => {
    const { saved, values, products } = await readForm(db, date);
    if (isUpcoming(date, dayOf(now), saved))
      throw new Problem('That day hasn’t come yet, so it can’t be logged.');
    const productIds = offered(input.productIds, products);
    await upsertDay(db, { ...input, productIds, photos: values.photos }, newId(device.crypto), now);
    await deleteDraft(db, date);
  });
}

export function deleteDay({ diary }: Session, date: Day): Promise<void> {
  return diary.write(['entries', 'drafts'], async (db) => {
    await deleteEntry(db, date);
    await deleteDraft(db, date);
  });
}
