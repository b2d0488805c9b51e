import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Files } from '@/ports/files';
import { diskSync } from '../../modules/disk-sync';

const withoutSlash = ({ uri }: Directory) => uri.replace(/\/$/, '');
const cache = withoutSlash(Paths.cache);

/** Holds shared files while another app may still be reading them. */
export const OUTBOX = `${cache}/outbox`;

const LIBRARY_CACHES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

/** iOS refuses writes while it still reports a little room. */
const NEARLY_FULL_BYTES = 100_000_000;

/**
 * iOS words a full disk in the phone's language, or as a missing file when it couldn't create one.
 * So the free space tells the cause, not the message.
 */
async function needingSpace<T>(write: () => T | Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (error) {
    throw Paths.availableDiskSpace < NEARLY_FULL_BYTES
      ? new Error('No space left on device')
      : error;
  }
}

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
    if (uri.startsWith(files.documents)) await needingSpace(() => diskSync.syncFile(uri));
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
    const handle = await needingSpace(() => {
      file.create({ intermediates: true, overwrite: true });
      return file.open(FileMode.WriteOnly);
    });
    return {
      write: (bytes) => needingSpace(() => handle.writeBytes(bytes)),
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
    await Promise.all([...folders.map(files.remove), emptyInbox()]);
  },
};

/** iOS delivers a picked file to `tmp/<app id>-Inbox`. The picker copies it and leaves it there. */
export async function emptyInbox(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const temporary = files.documents.replace(/[^/]+$/, 'tmp');
  const inboxes = (await files.list(temporary)).filter((name) => name.endsWith('-Inbox'));
  for (const inbox of inboxes.map((name) => `${temporary}/${name}`)) {
    // Item by item: the folder is the system's, and a picked name can hold any character.
    for (const item of new Directory(inbox).list()) item.delete();
  }
}

/** Reads a plaintext file that a library has just written, and removes it. */
export async function takeFile(uri: string): Promise<Uint8Array> {
  try {
    return await files.read(uri);
  } finally {
    await files.remove(uri);
  }
}
