import loadSqlite from '@evolu/sqlite-wasm';
import { proxy } from 'comlink';
import type { SqlValue } from '@/ports/sql';
import { walk } from './files';

const POOL = { name: 'opfs-sahpool', directory: '/databases', initialCapacity: 8 };

// SQLite warns that its other OPFS driver needs cross-origin isolation. The pool doesn't.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

const holdLockForLife = () =>
  new Promise<void>((held) => {
    void navigator.locks.request(POOL.name, () => new Promise(() => held()));
  });

/** A closing page frees its lock before its files, and a pool that can't open its files deletes them. */
async function waitForFiles() {
  for await (const [, file] of walk(POOL.directory)) {
    for (;;) {
      const access = await file.createSyncAccessHandle().catch((error: DOMException) => {
        if (error.name !== 'NoModificationAllowedError') throw error;
      });
      access?.close();
      if (access) break;
      await new Promise((resume) => setTimeout(resume, 20));
    }
  }
}

const ready = (async () => {
  const [sqlite] = await Promise.all([loadSqlite(), holdLockForLife().then(waitForFiles)]);
  return { sqlite, pool: await sqlite.installOpfsSAHPoolVfs(POOL) };
})();

export const claim = async () => void (await ready);

/** SQLCipher 4's file format. */
export const sql = {
  async open(uri: string, keyHex: string) {
    const { sqlite } = await ready;
    const database = new sqlite.oo1.DB(uri, 'c', `multipleciphers-${POOL.name}`);
    // The pool has no shared memory, so it reads a write-ahead log only under an exclusive lock.
    database.exec(`
      PRAGMA cipher = 'sqlcipher';
      PRAGMA legacy = 4;
      PRAGMA key = 'raw:${keyHex}';
      PRAGMA locking_mode = EXCLUSIVE;
    `);
    return proxy({
      run: (statement: string, params: readonly SqlValue[]) =>
        database.exec(statement, {
          bind: params.length > 0 ? params : undefined,
          rowMode: 'array',
          returnValue: 'resultRows',
        }) as SqlValue[][],
      close: () => database.close(),
    });
  },
  async remove(uri: string) {
    const { pool } = await ready;
    for (const suffix of ['', '-wal', '-journal']) pool.unlink(uri + suffix);
  },
};
