import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Sql, SqlValue } from '@/ports/sql';
import { files } from './files';

const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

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
    try {
      await database.execAsync(`PRAGMA key = "x'${keyHex}'"`);
      // Plain SQLite accepts the key without a word, and would store the diary readable.
      const version = await run(database, 'PRAGMA cipher_version', []);
      if (!version[0]?.[0]) throw new Error('This build lacks SQLCipher.');
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return {
      run: (source, params) => run(database, source, params),
      close: () => database.closeAsync(),
    };
  },

  async remove(uri) {
    for (const suffix of FILE_SUFFIXES) await files.remove(uri + suffix);
  },
};
