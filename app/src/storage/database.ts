import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '@/ports/sql';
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

export function createDatabase(connection: SqlConnection): Database {
  const db = drizzle(async (statement, params, method) => {
    const rows = await connection.run(statement, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const enqueue = createQueue();

  return {
    read: (work) => enqueue(() => work(db)),
    transact: (work) => enqueue(() => transaction(connection, async () => work(db))),
    close: () => enqueue(() => connection.close()),
  };
}
