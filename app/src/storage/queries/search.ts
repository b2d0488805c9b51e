import { and, desc, inArray, or, sql, type Column } from 'drizzle-orm';
import type { Day } from '@/domain/day';
import type { Search, SearchResult } from '@/domain/search';
import { searchWords } from '@/domain/text';
import type { Db } from '../database';
import { entries, products } from '../schema';
import { hasPhoto } from './calendar';
import { selectDays } from './entries';

const FIRST_ROWS = 8;

/** Unlike LIKE, `instr` gives no character a meaning. */
const contains = (column: Column, text: string) => sql`instr(${column}, ${text}) > 0`;

async function listsProducts(db: Db, seriesIds: string[]) {
  if (seriesIds.length === 0) return [];
  const courses = await db.select().from(products).where(inArray(products.seriesId, seriesIds));
  return seriesIds.map((seriesId) => {
    const own = courses.filter((course) => course.seriesId === seriesId);
    return or(...own.map(({ id }) => contains(entries.productIds, id))) ?? sql`0`;
  });
}

export async function searchDays(db: Db, search: Search): Promise<SearchResult> {
  const conditions = and(
    search.scores.length > 0 ? inArray(entries.score, search.scores) : undefined,
    ...searchWords(search.text).map((word) => contains(entries.foldedNote, word)),
    ...search.tags.map((tag) => contains(entries.tags, JSON.stringify(tag))),
    ...(await listsProducts(db, search.seriesIds)),
    search.hasPhoto ? hasPhoto(db) : undefined,
  );
  // One row of JSON crosses from SQLite much faster than thousands of rows.
  const [found] = await db
    .select({
      dates: sql<string>`json_group_array(${entries.date} ORDER BY ${desc(entries.date)})`,
    })
    .from(entries)
    .where(conditions);
  const dates = JSON.parse(found?.dates ?? '[]') as Day[];
  const newest = await selectDays(db, inArray(entries.date, dates.slice(0, FIRST_ROWS)));
  return { search, dates, newest };
}
