import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { Files } from '@/ports/files';
import { diskSync } from '../../modules/disk-sync';

const withoutSlash = ({ uri }: Directory) => uri.replace(/\/$/, '');
const cache = withoutSlash(Paths.cache);

/** Holds shared files while another app may still be reading them. */
export const OUTBOX = `${cache}/outbox`;

const LIBRARY_CACHES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

export const files: Files = {
  documents: withoutSlash(Paths.document),
  scratch: `${cache}/scratch`,

  read: async (uri) => new File(uri).bytes(),

  // Not `File.write`: on Android it ignores a short write, so a full disk would cut the file silently.
  async write(uri, ...parts) {
    const writer = await files.openWriter(uri);
    try {
      for (const part of parts) await writer.write(part);
    } finally {
      await writer.close();
    }
    // A row that refers to the file is committed next, and must not outlive it in a power cut.
    if (uri.startsWith(files.documents)) await diskSync.syncFile(uri);
  },

  async openReader(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      read: async (length) => handle.readBytes(length),
      close: async () => handle.close(),
    };
  },

  async openWriter(uri) {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  makeFolder: async (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),

  async list(uri) {
    const folder = new Directory(uri);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  async remove(uri) {
    // `join` escapes the name. `info` doesn't, and Android throws on a space.
    const { exists, isDirectory } = Paths.info(Paths.join(uri));
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  freeBytes: async () => Paths.availableDiskSpace,

  async clearScratch() {
    const folders = [files.scratch, OUTBOX, ...LIBRARY_CACHES.map((name) => `${cache}/${name}`)];
    await Promise.all(folders.map(files.remove));
  },
};

/** Reads a plaintext file that a library has just written, and removes it. */
export async function takeFile(uri: string): Promise<Uint8Array> {
  try {
    return await files.read(uri);
  } finally {
    await files.remove(uri);
  }
}
