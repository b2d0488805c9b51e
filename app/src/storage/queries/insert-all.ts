import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from '../database';

/** Keeps one statement well under SQLite's limit of 32,766 values. */
const ROWS_PER_STATEMENT = 200;

export async function insertAll<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await db.insert(table).values(rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}
