import { wrap, type Remote } from 'comlink';
import type { Device } from '@/ports/device';
import type { SqlWorker } from '../worker';
import { files, readAllFiles } from './files';

const KEYCHAIN_ITEM = 'keychain';
const RELOAD_GRACE_MS = 1500;

let worker: Remote<SqlWorker>;

/**
 * Starts the storage, and resolves once no other tab has it. `onBusy` is called if one still has it
 * after a moment.
 */
export function claimStorage(onBusy: () => void): Promise<void> {
  const thread = new Worker('/_host/sql-worker.js', { type: 'module' });
  worker = wrap(thread);
  const timer = setInterval(async () => {
    const { pending = [] } = await navigator.locks.query();
    if (pending.length > 0) onBusy();
  }, RELOAD_GRACE_MS);

  return new Promise<void>((resolve, reject) => {
    thread.onerror = () => reject(new Error('The database worker didn’t load.'));
    worker.claim().then(resolve, reject);
  }).finally(() => clearInterval(timer));
}

export const storage: Pick<Device, 'files' | 'keychain' | 'sql'> = {
  files,
  keychain: {
    read: async () => localStorage.getItem(KEYCHAIN_ITEM) || null,
    write: async (value) => localStorage.setItem(KEYCHAIN_ITEM, value),
  },
  sql: {
    async open(uri, keyHex) {
      const connection = await worker.open(uri, keyHex);
      return {
        run: (statement, params) => connection.run(statement, params),
        close: () => connection.close(),
      };
    },
    remove: (uri) => worker.remove(uri),
  },
};

/** Every file that the page has stored, the database included, byte for byte. */
export const readDisk = async () => [...(await worker.readFiles()), ...(await readAllFiles())];
