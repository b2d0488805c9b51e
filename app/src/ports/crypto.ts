export interface CipherInput<Data = Uint8Array> {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes. */
  nonce: Uint8Array;
  data: Data;
  associated?: Uint8Array;
}

/** All per-byte work, which is too slow in JavaScript on a phone. */
export interface Crypto {
  randomBytes(length: number): Uint8Array;
  /**
   * AES-256-GCM. Returns the ciphertext followed by its 16-byte tag. The message goes in and comes
   * out in parts, since joining them would copy every byte.
   */
  encrypt(input: CipherInput<readonly Uint8Array[]>): Promise<Uint8Array[]>;
  /** The reverse of `encrypt` in one piece, or `null` when the tag doesn't match. */
  decrypt(input: CipherInput): Promise<Uint8Array | null>;
  /** PBKDF2-HMAC-SHA-512, 32 bytes. */
  deriveKey(password: Uint8Array, salt: Uint8Array, iterations: number): Promise<Uint8Array>;
  sha256(data: Uint8Array): Promise<Uint8Array>;
  encode(bytes: Uint8Array, as: 'base64' | 'hex'): string;
  decode(text: string, from: 'base64' | 'hex'): Uint8Array;
}
