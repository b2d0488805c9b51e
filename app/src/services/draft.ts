import type { Day } from '@/domain/day';
import { draftOf, isSameDraft, preselectedProducts, type Draft } from '@/domain/draft';
import type { LoggedDay } from '@/domain/entry';
import { withShot } from '@/domain/photos/photo';
import { isActiveOn, type Product } from '@/domain/routine/product';
import type { Db } from '@/storage/database';
import { deleteDraft, findDraft, putDraft } from '@/storage/queries/drafts';
import { findDay } from '@/storage/queries/entries';
import { listProducts } from '@/storage/queries/products';
import { listReminders } from '@/storage/queries/reminders';
import { sealPhoto, type NewPhoto } from './photos/photo';
import type { Session } from './session';

export interface DayForm {
  saved: LoggedDay | null;
  /** The form before the person touches it. */
  untouched: Draft;
  values: Draft;
  hasDraft: boolean;
  /** The products to offer: those in use that day, and any that it already lists. */
  products: Product[];
}

export async function readForm(db: Db, date: Day): Promise<DayForm> {
  const [saved, draft, all, reminders] = await Promise.all([
    findDay(db, date),
    findDraft(db, date),
    listProducts(db),
    listReminders(db),
  ]);
  const untouched: Draft = saved
    ? draftOf(saved)
    : {
        date,
        score: null,
        tags: [],
        note: '',
        photos: [],
        productIds: preselectedProducts(all, reminders, date),
      };
  const products = all.filter(
    (product) => isActiveOn(product, date) || saved?.productIds.includes(product.id),
  );
  // A product may have been stopped or deleted since the draft was started.
  const values = draft && { ...draft, productIds: offered(draft.productIds, products) };
  return { saved, untouched, values: values ?? untouched, hasDraft: draft !== null, products };
}

export function offered(ids: readonly string[], products: readonly Product[]): string[] {
  return ids.filter((id) => products.some((product) => product.id === id));
}

/** A form that is back to how it started is no longer a draft. */
export function changeDraft(
  { diary }: Session,
  date: Day,
  change: (draft: Draft) => Draft,
): Promise<void> {
  return diary.write(['drafts'], async (db) => {
    const { values, untouched } = await readForm(db, date);
    const changed = change(values);
    await (isSameDraft(changed, untouched) ? deleteDraft(db, date) : putDraft(db, changed));
  });
}

export function draftPhoto(session: Session, date: Day, photo: NewPhoto): Promise<void> {
  return sealPhoto(session, photo, (shot) =>
    changeDraft(session, date, (draft) => ({ ...draft, photos: withShot(draft.photos, shot) })),
  );
}

export function discardDraft({ diary }: Session, date: Day): Promise<void> {
  return diary.write(['drafts'], (db) => deleteDraft(db, date));
}
