import { and, asc, countDistinct, eq, gt, inArray, isNotNull, isNull, max, min } from 'drizzle-orm';
import type { Disclosure } from '@/domain/ai/disclosure';
import type { DiaryContents } from '@/domain/backup';
import type { PeriodLog } from '@/domain/cycle/period';
import type { Day } from '@/domain/day';
import type { Draft } from '@/domain/draft';
import type { LoggedDay, SkinEntry } from '@/domain/entry';
import type { Photo } from '@/domain/photos/photo';
import type { SavedReport } from '@/domain/report/saved';
import type { Product } from '@/domain/routine/product';
import type { Reminder } from '@/domain/routine/reminder';
import type { Db } from '../database';
import * as table from '../schema';
import { insertEntries, selectDays } from './entries';
import { insertAll } from './insert-all';

const { entries, photos, products } = table;

export interface Rows {
  products: Product[];
  reminders: Reminder[];
  periods: PeriodLog[];
  disclosures: Disclosure[];
  reports: SavedReport[];
  drafts: Draft[];
  entries: SkinEntry[];
  photos: Photo[];
}

export const noRows = (): Rows => ({
  products: [],
  reminders: [],
  periods: [],
  disclosures: [],
  reports: [],
  drafts: [],
  entries: [],
  photos: [],
});

export async function readAllButDays(db: Db): Promise<Omit<Rows, 'entries' | 'photos'>> {
  return {
    products: await db.select().from(products),
    reminders: await db.select().from(table.reminders),
    periods: await db.select().from(table.periods),
    disclosures: await db.select().from(table.disclosures),
    reports: await db.select().from(table.reports),
    drafts: (await db.select().from(table.drafts)).map(({ form }) => form),
  };
}

export async function insertRows(db: Db, rows: Rows): Promise<void> {
  const drafts = rows.drafts.map((form) => ({ date: form.date, form }));
  const drafted = rows.drafts.flatMap((form) =>
    form.photos.map((shot) => ({ name: shot.filePath })),
  );
  await insertAll(db, products, rows.products);
  await insertAll(db, table.reminders, rows.reminders);
  await insertAll(db, table.periods, rows.periods);
  await insertAll(db, table.disclosures, rows.disclosures);
  await insertAll(db, table.reports, rows.reports);
  await insertAll(db, table.drafts, drafts);
  await insertAll(db, table.looseFiles, drafted);
  await insertEntries(db, rows.entries);
  await insertAll(db, photos, rows.photos);
}

/** The first `size` logged days after `date`. */
export function listDaysAfter(db: Db, date: Day, size: number): Promise<LoggedDay[]> {
  const page = db.select({ date: entries.date }).from(entries).where(gt(entries.date, date));
  return selectDays(db, inArray(entries.date, page.orderBy(asc(entries.date)).limit(size)));
}

export async function listPdfFiles(db: Db): Promise<string[]> {
  const rows = await db.select({ name: table.reports.pdfPath }).from(table.reports);
  return rows.flatMap(({ name }) => name ?? []);
}

/** Ids are random, so the first few are a fair sample. */
export async function samplePhotoFiles(db: Db, size: number): Promise<string[]> {
  const rows = await db.select().from(photos).orderBy(photos.id).limit(size);
  return rows.map(({ filePath }) => filePath);
}

export async function countContents(db: Db): Promise<DiaryContents> {
  const [span] = await db.select({ from: min(entries.date), to: max(entries.date) }).from(entries);
  const [series] = await db
    .select({ count: countDistinct(products.seriesId) })
    .from(products)
    .where(isNull(products.deletedAt));
  return {
    days: await db.$count(entries),
    photos: await db.$count(photos),
    products: series?.count ?? 0,
    reminders: await db.$count(table.reminders),
    periods: await db.$count(table.periods),
    reports: await db.$count(table.reports),
    range: span?.from && span.to ? { from: span.from, to: span.to } : null,
  };
}

/** The days first logged after that moment, or all of them without one. */
export async function countDaysLoggedSince(db: Db, moment: string | null): Promise<number> {
  if (!moment) return db.$count(entries);
  // The test on `updatedAt` lets SQLite use its index.
  return db.$count(entries, and(gt(entries.updatedAt, moment), gt(entries.createdAt, moment)));
}

/** Whether a reminder or an opened product calls for notifications. */
export async function hasAlerts(db: Db): Promise<boolean> {
  const expires = and(
    isNull(products.endDate),
    isNotNull(products.openedDate),
    isNotNull(products.paoMonths),
  );
  const reminders = await db.$count(table.reminders, eq(table.reminders.enabled, true));
  return reminders + (await db.$count(products, expires)) > 0;
}
