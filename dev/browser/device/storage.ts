import { transfer, wrap } from 'comlink';
import type { Device } from '@/ports/device';
import type { StorageWorker } from '../worker';

const KEYCHAIN_ITEM = 'keychain';
const RELOAD_GRACE_MS = 1500;

let remote: ReturnType<typeof wrap<StorageWorker>> | undefined;
const worker = () =>
  (remote ??= wrap<StorageWorker>(new Worker('/_host/storage-worker.js', { type: 'module' })));

/** Resolves once no other tab has the storage. `onBusy` is called if one still has it after a moment. */
export async function claimStorage(onBusy: () => void): Promise<void> {
  const timer = setInterval(async () => {
    const { pending = [] } = await navigator.locks.query();
    if (pending.length > 0) onBusy();
  }, RELOAD_GRACE_MS);
  await worker()
    .claim()
    .finally(() => clearInterval(timer));
}

/** A message would copy the whole buffer behind a view, however small the view. */
function handOver(bytes: Uint8Array) {
  const copy = bytes.slice();
  return transfer(copy, [copy.buffer]);
}

export const storage: Pick<Device, 'files' | 'keychain' | 'sql'> = {
  keychain: {
    read: async () => localStorage.getItem(KEYCHAIN_ITEM) || null,
    write: async (value) => localStorage.setItem(KEYCHAIN_ITEM, value),
  },
  sql: {
    async open(uri, keyHex) {
      const connection = await worker().sql.open(uri, keyHex);
      return {
        run: (statement, params) => connection.run(statement, params),
        close: () => connection.close(),
      };
    },
    remove: (uri) => worker().sql.remove(uri),
  },
  files: {
    documents: '/documents',
    scratch: '/scratch',
    // Pictures from the camera and the picker have addresses of the browser's own.
    read: async (uri) =>
      /^(blob|data):/.test(uri) ? (await fetch(uri)).bytes() : worker().files.read(uri),
    write: (uri, bytes) => worker().files.write(uri, handOver(bytes)),
    async openReader(uri) {
      const file = await worker().files.snapshot(uri);
      let position = 0;
      return {
        size: file.size,
        read: async (length) =>
          new Uint8Array(await file.slice(position, (position += length)).arrayBuffer()),
        close: async () => {},
      };
    },
    async openWriter(uri) {
      const writer = await worker().files.openWriter(uri);
      return { write: (bytes) => writer.write(handOver(bytes)), close: () => writer.close() };
    },
    makeFolder: (uri) => worker().files.makeFolder(uri),
    list: (uri) => worker().files.list(uri),
    remove: (uri) => worker().files.remove(uri),
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    clearScratch: () => worker().files.remove('/scratch'),
  },
};

/** Every file that the page has stored, the database included, as it lies on disk. */
export const readDisk = () => worker().files.readAll();
