import { getRandomValues } from 'expo-crypto';
import {
  Buffer,
  bufferToString,
  createCipheriv,
  createDecipheriv,
  createHash,
  pbkdf2,
  stringToBuffer,
  toArrayBuffer,
} from 'react-native-quick-crypto';
import { lengthOf } from '@/lib/bytes';
import type { Crypto } from '@/ports/crypto';

const CIPHER = 'aes-256-gcm';
const KEY_LENGTH = 32;
const TAG_LENGTH = 16;
const BYTES_BETWEEN_PAUSES = 4 * 1024 * 1024;

let bytesSincePause = 0;

/** The cipher runs on the JavaScript thread, so a long run of it stops now and then for taps. */
async function pace(length: number): Promise<void> {
  bytesSincePause += length;
  if (bytesSincePause < BYTES_BETWEEN_PAUSES) return;
  bytesSincePause = 0;
  await new Promise((resolve) => setTimeout(resolve));
}

// Both are views of the same memory. A Buffer must not leak out: its `slice` doesn't copy.
const asBuffer = (bytes: Uint8Array) =>
  Buffer.from(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length);
const asBytes = (buffer: Uint8Array) =>
  new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);

export const crypto: Crypto = {
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),

  async encrypt({ key, nonce, data, associated }) {
    await pace(lengthOf(data));
    const cipher = createCipheriv(CIPHER, key, nonce);
    if (associated) cipher.setAAD(asBuffer(associated));
    const body = data.map((part) => cipher.update(part));
    cipher.final();
    return [...body, cipher.getAuthTag()].map(asBytes);
  },

  async decrypt({ key, nonce, data, associated }) {
    if (data.length < TAG_LENGTH) return null;
    await pace(data.length);
    const decipher = createDecipheriv(CIPHER, key, nonce);
    if (associated) decipher.setAAD(asBuffer(associated));
    decipher.setAuthTag(asBuffer(data.subarray(-TAG_LENGTH)));
    const plain = decipher.update(data.subarray(0, -TAG_LENGTH));
    try {
      decipher.final();
    } catch {
      return null;
    }
    return asBytes(plain);
  },

  deriveKey: (password, salt, iterations) =>
    new Promise((resolve, reject) => {
      pbkdf2(password, salt, iterations, KEY_LENGTH, 'sha512', (error, key) =>
        key ? resolve(asBytes(key)) : reject(error),
      );
    }),

  sha256: async (data) => asBytes(createHash('sha256').update(data).digest()),
  encode: (bytes, as) => bufferToString(toArrayBuffer(bytes), as),
  decode: (text, from) => new Uint8Array(stringToBuffer(text, from)),
};
