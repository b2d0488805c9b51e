import { createCipheriv, createDecipheriv, createHash, pbkdf2, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import type { Crypto } from '@/ports/crypto';

const TAG_LENGTH = 16;

/** A phone has no Buffer, so no port may hand one out. */
export const plain = (bytes: Buffer) =>
  new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);

export const nodeCrypto: Crypto = {
  randomBytes: (length) => plain(randomBytes(length)),
  async encrypt({ key, nonce, data, associated }) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    if (associated) cipher.setAAD(associated);
    const body = data.map((part) => cipher.update(part));
    cipher.final();
    return [...body, cipher.getAuthTag()].map(plain);
  },
  async decrypt({ key, nonce, data, associated }) {
    const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_LENGTH });
    if (associated) decipher.setAAD(associated);
    try {
      decipher.setAuthTag(data.subarray(-TAG_LENGTH));
      const opened = decipher.update(data.subarray(0, -TAG_LENGTH));
      decipher.final();
      return plain(opened);
    } catch {
      return null;
    }
  },
  deriveKey: async (password, salt, iterations) =>
    plain(await promisify(pbkdf2)(password, salt, iterations, 32, 'sha512')),
  sha256: async (data) => plain(createHash('sha256').update(data).digest()),
  encode: (bytes, as) => Buffer.from(bytes).toString(as),
  decode: (text, from) => plain(Buffer.from(text, from)),
};
