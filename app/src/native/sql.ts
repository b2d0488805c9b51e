import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Sql, SqlValue } from '@/ports/sql';
import { files } from './files';

const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

const opened = new Set<SQLiteDatabase>();

async function close(database: SQLiteDatabase): Promise<void> {
  if (opened.delete(database)) await database.closeAsync();
}

/** Frees the databases' locks, which would otherwise outlast a restart of the JavaScript engine. */
export async function closeDatabases(): Promise<void> {
  await Promise.allSettled([...opened].map(close));
}

async function run(database: SQLiteDatabase, source: string, params: readonly SqlValue[]) {
  const statement = await database.prepareAsync(source);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([...params]);
    return await result.getAllAsync();
  } finally {
    // Finalising frees a failed statement too, and then only repeats its error.
    await statement.finalizeAsync().catch(() => {});
  }
}

export const sql: Sql = {
  async open(uri, keyHex) {
    const nameStart = uri.lastIndexOf('/') + 1;
    const database = await openDatabaseAsync(
      uri.slice(nameStart),
      { useNewConnection: true },
      uri.slice(0, nameStart),
    );
    opened.add(database);
    try {
      await database.execAsync(`PRAGMA key = "x'${keyHex}'"`);
      // Plain SQLite accepts the key without a word, and would store the diary readable.
      const version = await run(database, 'PRAGMA cipher_version', []);
      if (!version[0]?.[0]) throw new Error('This build lacks SQLCipher.');
    } catch (error) {
      await close(database);
      throw error;
    }
    return {
      run: (source, params) => run(database, source, params),
      close: () => close(database),
    };
  },

  async remove(uri) {
    for (const suffix of FILE_SUFFIXES) await files.remove(uri + suffix);
  },
};
