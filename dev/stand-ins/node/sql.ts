import Database from 'better-sqlite3-multiple-ciphers';
import { rmSync } from 'node:fs';
import type { Sql, SqlValue } from '@/ports/sql';

/** better-sqlite3 binds every number as a float, where a phone binds whole ones as integers. */
const bindable = (value: SqlValue) =>
  typeof value === 'number' && Number.isSafeInteger(value) ? BigInt(value) : value;

function run(database: Database.Database, text: string, params: readonly SqlValue[]) {
  try {
    const statement = database.prepare<unknown[], SqlValue[]>(text).bind(params.map(bindable));
    if (statement.reader) return Array.from(statement.raw().all(), (row) => [...row]);
    statement.run();
    return [];
  } catch (error) {
    // Under Jest the addon's own errors come from another realm and fail `instanceof Error`.
    const { code, message } = error as { code?: string; message: string };
    throw new Error(code ? `${code}: ${message}` : message);
  }
}

/** SQLCipher 4's file format. `closeAll` drops every connection, as the end of a process would. */
export function createNodeSql(): Sql & { closeAll(): void } {
  const opened: Database.Database[] = [];
  return {
    async open(uri, keyHex) {
      const database = new Database(uri, { timeout: 0 });
      opened.push(database);
      database.pragma("cipher = 'sqlcipher'");
      database.pragma('legacy = 4');
      database.pragma(`key = 'raw:${keyHex}'`);
      return {
        run: async (statement, params) => run(database, statement, params),
        close: async () => void database.close(),
      };
    },
    async remove(uri) {
      for (const suffix of ['', '-wal', '-shm', '-journal']) rmSync(uri + suffix, { force: true });
    },
    closeAll: () => opened.splice(0).forEach((database) => database.close()),
  };
}
