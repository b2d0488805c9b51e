import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED } from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Keychain } from '@/ports/keychain';

const ITEM = 'vault';

// Not tied to this device or to its biometrics: moving to a new iPhone or adding a finger keeps it.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED };

const read = () => getItemAsync(ITEM, OPTIONS);
const write = (value: string) => setItemAsync(ITEM, value, OPTIONS);

/**
 * On a full disk Android's write reports success and lasts only until the app quits, which would lose
 * the diary. A delete saves the same file and does report a failure, so it tells whether the write held.
 */
async function writeAndConfirm(value: string): Promise<void> {
  // An item that can't be read must not stand in the way of a fresh start.
  const previous = await read().catch(() => null);
  await write(value);
  try {
    await deleteItemAsync('nothing', OPTIONS);
  } catch (error) {
    await (previous === null ? deleteItemAsync(ITEM, OPTIONS) : write(previous));
    throw error;
  }
}

export const keychain: Keychain = {
  read,
  write: Platform.OS === 'android' ? writeAndConfirm : write,
};
