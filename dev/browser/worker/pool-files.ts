async function* walk(
  folder: FileSystemDirectoryHandle,
  path = '',
): AsyncGenerator<[string, FileSystemFileHandle]> {
  for await (const [name, handle] of folder.entries()) {
    if (handle instanceof FileSystemFileHandle) yield [`${path}/${name}`, handle];
    else yield* walk(handle, `${path}/${name}`);
  }
}

declare global {
  /** Only workers have this, so the DOM's types leave it out. */
  interface FileSystemFileHandle {
    createSyncAccessHandle(): Promise<{ close(): void }>;
  }
}

async function isFree(file: FileSystemFileHandle): Promise<boolean> {
  try {
    (await file.createSyncAccessHandle()).close();
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NoModificationAllowedError') return false;
    throw error;
  }
}

/** A closing page frees its lock before its files, and a pool that can't open its files deletes them. */
export async function waitForFiles() {
  for await (const [, file] of walk(await navigator.storage.getDirectory())) {
    while (!(await isFree(file))) await new Promise((resume) => setTimeout(resume, 20));
  }
}

export async function readFiles() {
  return Array.fromAsync(walk(await navigator.storage.getDirectory()), async ([path, file]) => ({
    path,
    bytes: new Uint8Array(await (await file.getFile()).arrayBuffer()),
  }));
}
