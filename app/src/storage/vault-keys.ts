import { z } from 'zod';
import type { Crypto } from '@/ports/crypto';
import type { Keychain } from '@/ports/keychain';
import { newId } from './ids';
import { VaultError } from './vault-error';

const hexKey = z.hex().length(64);
const keysSchema = z.object({ generation: z.uuid(), databaseKey: hexKey, fileKey: hexKey });

/** The keychain item: which generation is the diary, and the keys that open it. */
export type VaultKeys = z.infer<typeof keysSchema>;

export function freshKeys(crypto: Crypto): VaultKeys {
  const key = () => crypto.encode(crypto.randomBytes(32), 'hex');
  return { generation: newId(crypto), databaseKey: key(), fileKey: key() };
}

/** `null` without an item, or with one that holds no keys. */
export async function readKeys(keychain: Keychain): Promise<VaultKeys | null> {
  const item = await keychain.read().catch(keychainFault);
  try {
    return item === null ? null : keysSchema.parse(JSON.parse(item));
  } catch {
    return null;
  }
}

export function writeKeys(keychain: Keychain, keys: VaultKeys): Promise<void> {
  return keychain.write(JSON.stringify(keys)).catch(keychainFault);
}

function keychainFault(cause: unknown): never {
  throw new VaultError('keychain', cause);
}
