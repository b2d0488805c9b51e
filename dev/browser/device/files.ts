import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { Files } from '@/ports/files';
import { unshared } from './crypto';

type Content = Uint8Array<ArrayBuffer> | Blob;

/** Keyed by path. A folder's key ends in a slash. */
interface Disk extends DBSchema {
  files: { key: string; value: Content };
}

const SCRATCH = '/scratch';

// IndexedDB is several times quicker than the page's file system at thousands of small files.
let opening: Promise<IDBPDatabase<Disk>> | undefined;
const disk = () =>
  (opening ??= openDB<Disk>('disk', 1, { upgrade: (db) => db.createObjectStore('files') }));

/** "0" is the character after "/". */
const pastFolder = (uri: string) => `${uri}0`;
const inside = (uri: string) => IDBKeyRange.bound(`${uri}/`, pastFolder(uri), false, true);

const bytesOf = async (content: Content) =>
  content instanceof Blob ? new Uint8Array(await content.arrayBuffer()) : content;

const put = async (uri: string, content: Content) =>
  void (await (await disk()).put('files', content, uri));

async function get(uri: string): Promise<Content> {
  // Pictures from the camera and the picker have addresses of the browser's own.
  if (/^(blob|data):/.test(uri)) return (await fetch(uri)).blob();
  const content = await (await disk()).get('files', uri);
  if (!content) throw new Error(`No such file: ${uri}`);
  return content;
}

async function remove(uri: string) {
  const { store, done } = (await disk()).transaction('files', 'readwrite');
  await Promise.all([store.delete(uri), store.delete(inside(uri)), done]);
}

/** Steps over each subfolder, so that listing the vault doesn't visit every photo. */
async function list(uri: string) {
  const names: string[] = [];
  let cursor = await (await disk()).transaction('files').store.openKeyCursor(inside(uri));
  while (cursor) {
    const [name, ...deeper] = cursor.key.slice(uri.length + 1).split('/');
    if (name) names.push(name);
    cursor = await cursor.continue(deeper.length > 0 ? pastFolder(`${uri}/${name}`) : undefined);
  }
  return names;
}

export const files: Files = {
  documents: '/documents',
  scratch: SCRATCH,
  list,
  remove,
  read: (uri) => get(uri).then(bytesOf),
  // Storing a view would store the whole buffer behind it.
  write: async (uri, ...parts) => put(uri, await bytesOf(new Blob(parts as BlobPart[]))),
  async openReader(uri) {
    const file = new Blob([await get(uri)]);
    let position = 0;
    return {
      size: file.size,
      read: (length) => bytesOf(file.slice(position, (position += length))),
      close: async () => {},
    };
  },
  async openWriter(uri) {
    const parts: Blob[] = [];
    await put(uri, new Uint8Array());
    return {
      write: async (bytes) => void parts.push(new Blob([unshared(bytes)])),
      close: () => put(uri, new Blob(parts)),
    };
  },
  makeFolder: (uri) => put(`${uri}/`, new Uint8Array()),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  clearScratch: () => remove(SCRATCH),
};

export async function readAllFiles() {
  const { store } = (await disk()).transaction('files');
  const found: [string, Content][] = [];
  for await (const { key, value } of store) if (!key.endsWith('/')) found.push([key, value]);
  return Array.fromAsync(found, async ([path, content]) => ({
    path,
    bytes: await bytesOf(content),
  }));
}
