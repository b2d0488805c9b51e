import * as fs from 'node:fs';
import { dirname } from 'node:path';
import { lengthOf } from '@/lib/bytes';
import type { Files } from '@/ports/files';
import { plain } from './crypto';

const makeFolder = (uri: string) => void fs.mkdirSync(uri, { recursive: true });
const remove = async (uri: string) => fs.rmSync(uri, { recursive: true, force: true });

function create(uri: string): number {
  if (!fs.existsSync(dirname(uri))) makeFolder(dirname(uri));
  return fs.openSync(uri, 'w');
}

export function createNodeFiles(root: string): Files {
  const scratch = `${root}/scratch`;
  return {
    documents: `${root}/documents`,
    scratch,
    remove,
    makeFolder: async (uri) => makeFolder(uri),
    read: async (uri) => plain(fs.readFileSync(uri)),
    async write(uri, ...parts) {
      const file = create(uri);
      try {
        if (fs.writevSync(file, parts) < lengthOf(parts))
          throw new Error('No space left on device');
      } finally {
        fs.closeSync(file);
      }
    },
    async openReader(uri) {
      const file = fs.openSync(uri, 'r');
      return {
        size: fs.fstatSync(file).size,
        async read(length) {
          const bytes = plain(Buffer.allocUnsafe(length));
          return bytes.subarray(0, fs.readSync(file, bytes, 0, length, null));
        },
        close: async () => fs.closeSync(file),
      };
    },
    async openWriter(uri) {
      const file = create(uri);
      return {
        write: async (bytes) => fs.writeFileSync(file, bytes),
        close: async () => fs.closeSync(file),
      };
    },
    list: async (uri) => (fs.existsSync(uri) ? [...fs.readdirSync(uri)] : []),
    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
    clearScratch: () => remove(scratch),
  };
}
