import loadSqlite from '@evolu/sqlite-wasm';
import { expose, proxy } from 'comlink';
import type { SqlValue } from '@/ports/sql';
import { readFiles, waitForFiles } from './pool-files';

const POOL = { name: 'opfs-sahpool', directory: '/databases', initialCapacity: 8 };

// SQLite warns that its other OPFS driver needs cross-origin isolation. The pool doesn't.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

const holdLockForLife = () =>
  new Promise<void>((held) => {
    void navigator.locks.request(POOL.name, () => new Promise(() => held()));
  });

const ready = (async () => {
  const [sqlite] = await Promise.all([loadSqlite(), holdLockForLife().then(waitForFiles)]);
  return { sqlite, pool: await sqlite.installOpfsSAHPoolVfs(POOL) };
})();

const sqlWorker = {
  claim: async () => void (await ready),
  readFiles,
  /** SQLCipher 4's file format. */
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

export type SqlWorker = typeof sqlWorker;

expose(sqlWorker);
