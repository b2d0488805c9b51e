import { joined } from '@/lib/bytes';
import type { CipherInput, Crypto } from '@/ports/crypto';

/** The port's bytes are never on a shared buffer, which is all that the DOM's types rule out. */
export const unshared = (bytes: Uint8Array) => bytes as Uint8Array<ArrayBuffer>;

async function aesGcm(use: 'encrypt' | 'decrypt', { key, nonce, data, associated }: CipherInput) {
  const secret = await crypto.subtle.importKey('raw', unshared(key), 'AES-GCM', false, [use]);
  const additionalData = unshared(associated ?? new Uint8Array());
  const mode = { name: 'AES-GCM', iv: unshared(nonce), additionalData };
  return new Uint8Array(await crypto.subtle[use](mode, secret, unshared(data)));
}

export const webCrypto: Crypto = {
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  encrypt: async (input) => [await aesGcm('encrypt', { ...input, data: joined(input.data) })],
  decrypt: (input) => aesGcm('decrypt', input).catch(() => null),
  async deriveKey(password, salt, iterations) {
    const { subtle } = crypto;
    const secret = await subtle.importKey('raw', unshared(password), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const mode = { name: 'PBKDF2', hash: 'SHA-512', salt: unshared(salt), iterations };
    return new Uint8Array(await subtle.deriveBits(mode, secret, 256));
  },
  sha256: async (data) => new Uint8Array(await crypto.subtle.digest('SHA-256', unshared(data))),
  encode: (bytes, as) => (as === 'hex' ? bytes.toHex() : bytes.toBase64()),
  decode: (text, from) => (from === 'hex' ? Uint8Array.fromHex(text) : Uint8Array.fromBase64(text)),
};
