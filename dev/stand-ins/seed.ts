import { periodSchema, type PeriodLog } from '@/domain/cycle/period';
import { dayOf, momentOf, type Day } from '@/domain/day';
import { entrySchema, type SkinEntry } from '@/domain/entry';
import type { Angle } from '@/domain/photos/photo';
import { productSchema, type Product } from '@/domain/routine/product';
import { reminderSchema, type Reminder } from '@/domain/routine/reminder';
import type { Score } from '@/domain/score';
import type { Settings } from '@/domain/settings';
import type { Size } from '@/ports/images';
import type { Session } from '@/services/session';
import { newId } from '@/storage/ids';
import { insertEntries } from '@/storage/queries/entries';
import { insertAll } from '@/storage/queries/insert-all';
import { putSettings } from '@/storage/queries/settings';
import * as tables from '@/storage/schema';
import { thumbnailOf } from '@/storage/sealed-files';

type AtLeast<T, Key extends keyof T> = Pick<T, Key> & Partial<T>;

/** `products` names products of the same seed. */
export type SeedEntry = AtLeast<SkinEntry, 'date' | 'score'> & {
  photos?: Angle[];
  products?: string[];
};
export type SeedProduct = AtLeast<Product, 'name'>;
/** `product` names a product of the same seed. */
export type SeedReminder = AtLeast<Reminder, 'times'> & { product?: string };

/** Records to put in a diary. Whatever a record leaves out gets a plain default. */
export interface Seed {
  entries?: SeedEntry[];
  products?: SeedProduct[];
  reminders?: SeedReminder[];
  periods?: AtLeast<PeriodLog, 'startDate'>[];
  /** The disclaimer is acknowledged unless this sets `disclaimerAckAt: null`. */
  settings?: Partial<Settings>;
}

export interface Sitting {
  date: Day;
  angle: Angle;
  score: Score;
}
export type DrawPhoto = (
  sitting: Sitting,
) => Promise<Size & { full: Uint8Array; thumbnail: Uint8Array }>;

const PHOTOS_AT_ONCE = 32;

function complete(seed: Seed, id: () => string) {
  const now = new Date();
  const products = (seed.products ?? []).map(({ id: given = id(), ...product }) =>
    productSchema.parse({
      id: given,
      seriesId: given,
      brand: null,
      barcode: null,
      category: 'other',
      startDate: dayOf(now),
      endDate: null,
      openedDate: null,
      paoMonths: null,
      createdAt: now.toISOString(),
      deletedAt: null,
      ...product,
    }),
  );
  const idOf = (name: string | undefined) => {
    const product = products.find((candidate) => candidate.name === name);
    if (!product) throw new Error(`The seed has no product named "${name}"`);
    return product.id;
  };

  return {
    products,
    days: (seed.entries ?? []).map(({ photos = [], products: names = [], ...entry }) => {
      const at = momentOf(entry.date, '20:30').toISOString();
      const defaults = { tags: [], note: '', humidityPct: null, uvIndex: null, sleepMinutes: null };
      return {
        angles: photos,
        entry: entrySchema.parse({
          ...defaults,
          id: id(),
          productIds: names.map(idOf),
          createdAt: at,
          updatedAt: at,
          ...entry,
        }),
      };
    }),
    reminders: (seed.reminders ?? []).map(({ product, productId = idOf(product), ...reminder }) =>
      reminderSchema.parse({
        id: id(),
        productId,
        weekdays: [1, 2, 3, 4, 5, 6, 7],
        enabled: true,
        notificationIds: [],
        ...reminder,
      }),
    ),
    periods: (seed.periods ?? []).map((period) =>
      periodSchema.parse({ id: id(), endDate: null, ...period }),
    ),
    settings: { disclaimerAckAt: now.toISOString(), ...seed.settings },
  };
}

/** Adds the records in one transaction, with a sealed picture for every photo. */
export async function seedDiary({ device, diary }: Session, seed: Seed, draw: DrawPhoto) {
  const id = () => newId(device.crypto);
  const { days, products, reminders, periods, settings } = complete(seed, id);
  const entries = days.map(({ entry }) => entry);

  async function takePhoto({ entry, angle }: { entry: SkinEntry; angle: Angle }) {
    const { full, thumbnail, ...size } = await draw({
      date: entry.date,
      score: entry.score,
      angle,
    });
    const filePath = id();
    await diary.files.write(filePath, full);
    await diary.files.write(thumbnailOf(filePath), thumbnail);
    return { id: id(), entryId: entry.id, angle, filePath, takenAt: entry.createdAt, ...size };
  }

  const wanted = days.flatMap(({ entry, angles }) => angles.map((angle) => ({ entry, angle })));
  const photos: Awaited<ReturnType<typeof takePhoto>>[] = [];
  while (wanted.length > 0) {
    photos.push(...(await Promise.all(wanted.splice(0, PHOTOS_AT_ONCE).map(takePhoto))));
  }

  await diary.write(['entries', 'products', 'reminders', 'periods', 'settings'], async (db) => {
    await insertEntries(db, entries);
    await insertAll(db, tables.photos, photos);
    await insertAll(db, tables.products, products);
    await insertAll(db, tables.reminders, reminders);
    await insertAll(db, tables.periods, periods);
    await putSettings(db, settings);
  });
  return { entries, photos, products, reminders, periods };
}
