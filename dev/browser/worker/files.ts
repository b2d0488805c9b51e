import { proxy, transfer } from 'comlink';

declare global {
  /** Only workers have this, so the DOM's types leave it out. */
  interface FileSystemFileHandle {
    createSyncAccessHandle(): Promise<{
      write(bytes: Uint8Array): number;
      truncate(size: number): void;
      close(): void;
    }>;
  }
}

const namesIn = (uri: string) => uri.split('/').filter(Boolean);

async function folderAt(names: string[], create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function locate(uri: string, create = false) {
  const names = namesIn(uri);
  const name = names.pop() ?? '';
  return { name, folder: await folderAt(names, create) };
}

async function snapshot(uri: string) {
  const { folder, name } = await locate(uri);
  return (await folder.getFileHandle(name)).getFile();
}

async function openWriter(uri: string) {
  const { folder, name } = await locate(uri, true);
  const file = await folder.getFileHandle(name, { create: true });
  const access = await file.createSyncAccessHandle();
  access.truncate(0);
  return proxy({
    write: (bytes: Uint8Array) => void access.write(bytes),
    close: () => access.close(),
  });
}

function ignoreMissing(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
}

/** Every file at or under `uri`. */
export async function* walk(uri: string): AsyncGenerator<[string, FileSystemFileHandle]> {
  const folder = await folderAt(namesIn(uri)).catch(ignoreMissing);
  for await (const [name, handle] of folder?.entries() ?? []) {
    if (handle instanceof FileSystemFileHandle) yield [`${uri}/${name}`, handle];
    else yield* walk(`${uri}/${name}`);
  }
}

const bytesOf = async (file: File) => new Uint8Array(await file.arrayBuffer());

/** Files in the page's private file system. */
export const files = {
  snapshot,
  openWriter,
  async read(uri: string) {
    const bytes = await bytesOf(await snapshot(uri));
    return transfer(bytes, [bytes.buffer]);
  },
  async write(uri: string, bytes: Uint8Array) {
    const writer = await openWriter(uri);
    try {
      writer.write(bytes);
    } finally {
      writer.close();
    }
  },
  makeFolder: async (uri: string) => void (await folderAt(namesIn(uri), true)),
  async list(uri: string) {
    const folder = await folderAt(namesIn(uri)).catch(ignoreMissing);
    return folder ? Array.fromAsync(folder.keys()) : [];
  },
  remove: (uri: string) =>
    locate(uri)
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(ignoreMissing),
  readAll: () =>
    Array.fromAsync(walk(''), async ([path, file]) => ({
      path,
      bytes: await bytesOf(await file.getFile()),
    })),
};
