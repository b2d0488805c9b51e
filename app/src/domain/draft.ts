import { z } from 'zod';
import { weekdayOf, type Day } from './day';
import { entrySchema, type LoggedDay } from './entry';
import type { Shot } from './photos/photo';
import { isActiveOn, type Product } from './routine/product';
import type { Reminder } from './routine/reminder';
import { scoreSchema } from './score';

/** What the person fills in for a day. */
export const entryFieldsSchema = entrySchema
  .pick({ tags: true, productIds: true, note: true })
  .extend({ score: z.nullable(scoreSchema).pipe(scoreSchema) });

/** A form in progress: it may lack a score, and its note may be too long. */
export type EntryFields = z.input<typeof entryFieldsSchema>;
export type Draft = EntryFields & { date: Day; photos: Shot[] };
export type EntryInput = Draft & z.output<typeof entryFieldsSchema>;

/** The products in use that day, except those whose reminders leave out its weekday. */
export function preselectedProducts(
  products: readonly Product[],
  reminders: readonly Reminder[],
  date: Day,
): string[] {
  return products
    .filter((product) => {
      if (!isActiveOn(product, date)) return false;
      const own = reminders.filter(({ productId, enabled }) => enabled && productId === product.id);
      return own.length === 0 || own.some(({ weekdays }) => weekdays.includes(weekdayOf(date)));
    })
    .map(({ id }) => id);
}

export function draftOf({ date, score, tags, productIds, note, photos }: LoggedDay): Draft {
  return { date, score, tags, productIds, note, photos };
}

export function isSameDraft(one: Draft, other: Draft): boolean {
  const essence = ({ score, note, tags, productIds, photos }: Draft) =>
    JSON.stringify([
      score,
      note,
      [...tags].sort(),
      [...productIds].sort(),
      photos.map(({ id }) => id),
    ]);
  return essence(one) === essence(other);
}
