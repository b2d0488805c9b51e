import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Disclosure } from '@/domain/ai/disclosure';
import type { Draft } from '@/domain/draft';
import type { Tag } from '@/domain/entry';
import type { Angle } from '@/domain/photos/photo';
import type { SavedReport } from '@/domain/report/saved';
import type { Category } from '@/domain/routine/product';
import type { Score } from '@/domain/score';

const json = <T>() => text({ mode: 'json' }).$type<T>().notNull();

export const entries = sqliteTable('entries', {
  id: text().primaryKey(),
  date: text().notNull().unique(),
  score: integer().$type<Score>().notNull(),
  tags: json<Tag[]>(),
  productIds: json<string[]>(),
  note: text().notNull(),
  /** The note without case or accents, for search. */
  foldedNote: text().notNull(),
  humidityPct: integer(),
  uvIndex: real(),
  sleepMinutes: integer(),
  /** Set while the night may still be incomplete in the health store. */
  sleepPending: integer({ mode: 'boolean' }).notNull().default(false),
  filledInOn: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    entryId: text()
      .notNull()
      .references(() => entries.id, { onDelete: 'cascade' }),
    angle: text().$type<Angle>().notNull(),
    filePath: text().notNull().unique(),
    width: integer().notNull(),
    height: integer().notNull(),
    takenAt: text().notNull(),
  },
  (table) => [uniqueIndex('photos_entry_angle').on(table.entryId, table.angle)],
);

export const drafts = sqliteTable('drafts', {
  date: text().primaryKey(),
  form: json<Draft>(),
});

export const products = sqliteTable('products', {
  id: text().primaryKey(),
  seriesId: text().notNull(),
  name: text().notNull(),
  brand: text(),
  barcode: text(),
  category: text().$type<Category>().notNull(),
  startDate: text().notNull(),
  endDate: text(),
  openedDate: text(),
  paoMonths: integer(),
  createdAt: text().notNull(),
  deletedAt: text(),
});

export const reminders = sqliteTable('reminders', {
  id: text().primaryKey(),
  productId: text()
    .notNull()
    .references(() => products.id, { onDelete: 'cascade' }),
  times: json<string[]>(),
  weekdays: json<number[]>(),
  enabled: integer({ mode: 'boolean' }).notNull(),
  notificationIds: json<string[]>(),
});

export const periods = sqliteTable('periods', {
  id: text().primaryKey(),
  startDate: text().notNull().unique(),
  endDate: text(),
});

export const reports = sqliteTable('reports', {
  id: text().primaryKey(),
  fromDate: text().notNull(),
  toDate: text().notNull(),
  kind: text().$type<SavedReport['kind']>().notNull(),
  summaryText: text().notNull(),
  sources: json<SavedReport['sources']>(),
  pdfPath: text(),
  createdAt: text().notNull(),
});

export const disclosures = sqliteTable(
  'disclosures',
  {
    id: text().primaryKey(),
    sentAt: text().notNull(),
    feature: text().$type<Disclosure['feature']>().notNull(),
    content: text().$type<Disclosure['content']>().notNull(),
  },
  (table) => [index('disclosures_sent').on(table.sentAt)],
);

/** One row per setting, its value as JSON. A missing row means the default. */
export const settings = sqliteTable('settings', {
  name: text().primaryKey(),
  value: text().notNull(),
});

/** Sealed files that may have no owner: just written, in a draft, or their row was deleted. */
export const looseFiles = sqliteTable('looseFiles', {
  name: text().primaryKey(),
});
