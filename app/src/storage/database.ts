import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection, SqlValue } from '@/ports/sql';
import { createQueue } from './queue';
import { transaction } from './transaction';

export type Db = SqliteRemoteDatabase;
export type Work<T> = (db: Db) => PromiseLike<T>;

/** One connection and one queue, so that no statement lands inside another's transaction. */
export interface Database {
  read<T>(work: Work<T>): Promise<T>;
  transact<T>(work: Work<T>): Promise<T>;
  close(): Promise<void>;
}

/** SQLite's bindings end a text at its first NUL, and would drop the rest without a word. */
const storable = (value: SqlValue) =>
  typeof value === 'string' ? value.replaceAll('\0', '\ufffd') : value;

/**
 * Lends the connection for as long as `work` runs. When one branch of a `Promise.all` fails, the
 * others would otherwise go on writing after the rollback.
 */
async function lend<T>(connection: SqlConnection, work: Work<T>): Promise<T> {
  let hasEnded = false;
  const db = drizzle(async (statement, params, method) => {
    if (hasEnded) throw new Error('This statement came after its work had ended');
    const rows = await connection.run(statement, params.map(storable));
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  try {
    return await work(db);
  } finally {
    hasEnded = true;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const enqueue = createQueue();
  return {
    read: (work) => enqueue(() => lend(connection, work)),
    transact: (work) => enqueue(() => transaction(connection, () => lend(connection, work))),
    close: () => enqueue(() => connection.close()),
  };
}
