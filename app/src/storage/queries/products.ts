import { and, asc, between, count, eq, inArray, isNotNull, notExists, or, sql } from 'drizzle-orm';
import type { DayRange } from '@/domain/day';
import type { Product } from '@/domain/routine/product';
import type { Db } from '../database';
import { entries, products, reminders } from '../schema';

/** Every course, stopped and deleted ones included, in the order they started. */
export function listProducts(db: Db): Promise<Product[]> {
  return db.select().from(products).orderBy(asc(products.startDate), asc(products.createdAt));
}

export async function putProduct(db: Db, product: Product): Promise<void> {
  await db
    .insert(products)
    .values(product)
    .onConflictDoUpdate({ target: products.id, set: product });
}

const lists = (id: string | typeof products.id) => sql`instr(${entries.productIds}, ${id}) > 0`;

/** The logged days in the range, and how many of them list the course. */
export function countListings(db: Db, id: string, { from, to }: DayRange) {
  return db
    .select({ logged: count(), listed: sql<number>`count(*) filter (where ${lists(id)})` })
    .from(entries)
    .where(between(entries.date, from, to))
    .then(([counts]) => counts ?? { logged: 0, listed: 0 });
}

/** How many logged days list any of the courses, whatever their dates. */
export function countDaysListing(db: Db, ids: readonly string[]): Promise<number> {
  return db
    .select({ days: count() })
    .from(entries)
    .where(or(sql`false`, ...ids.map(lists)))
    .then(([row]) => row?.days ?? 0);
}

/** A course that an entry lists stays, marked as deleted, so that the day keeps its name. */
export async function removeProducts(db: Db, ids: readonly string[], now: Date): Promise<void> {
  await db.delete(reminders).where(inArray(reminders.productId, ids));
  await db.update(products).set({ deletedAt: now.toISOString() }).where(inArray(products.id, ids));
  const listing = db.select({ id: entries.id }).from(entries).where(lists(products.id));
  await db.delete(products).where(and(isNotNull(products.deletedAt), notExists(listing)));
}

/** Hands the reminders of a product's other courses to this one. */
export async function inheritReminders(db: Db, { id, seriesId }: Product): Promise<void> {
  const series = db
    .select({ id: products.id })
    .from(products)
    .where(eq(products.seriesId, seriesId));
  await db.update(reminders).set({ productId: id }).where(inArray(reminders.productId, series));
}
