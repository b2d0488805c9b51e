import { Problem } from '@/domain/problem';
import type { Device } from '@/ports/device';

const FORMAT = 1;
const NONCE_LENGTH = 12;
const BODY_START = 1 + NONCE_LENGTH;

export interface SealedFiles {
  read(name: string): Promise<Uint8Array>;
  /** Seals the parts, in order, as one file. */
  write(name: string, ...parts: Uint8Array[]): Promise<void>;
  remove(name: string): Promise<void>;
  /** Bytes on disk. */
  size(name: string): Promise<number>;
}

export function thumbnailOf(name: string): string {
  return `${name}.thumb`;
}

/**
 * A sealed file is a format byte, a nonce, then AES-256-GCM ciphertext. Its name is the associated
 * data, so one file can't be passed off as another.
 */
export function createSealedFiles(
  { files, crypto }: Pick<Device, 'files' | 'crypto'>,
  folder: string,
  key: Uint8Array,
): SealedFiles {
  const encoder = new TextEncoder();
  return {
    async write(name, ...data) {
      const nonce = crypto.randomBytes(NONCE_LENGTH);
      const body = await crypto.encrypt({ key, nonce, data, associated: encoder.encode(name) });
      await files.write(`${folder}/${name}`, Uint8Array.of(FORMAT, ...nonce), ...body);
    },
    async read(name) {
      const sealed = await files.read(`${folder}/${name}`);
      const plain =
        sealed[0] === FORMAT &&
        sealed.length > BODY_START &&
        (await crypto.decrypt({
          key,
          nonce: sealed.subarray(1, BODY_START),
          data: sealed.subarray(BODY_START),
          associated: encoder.encode(name),
        }));
      if (!plain) throw new Problem('This file is damaged and can’t be opened.');
      return plain;
    },
    remove: (name) => files.remove(`${folder}/${name}`),
    async size(name) {
      const file = await files.openReader(`${folder}/${name}`);
      const { size } = file;
      await file.close();
      return size;
    },
  };
}
