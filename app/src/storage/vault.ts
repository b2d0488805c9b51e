import type { Diary } from './diary';
import { listGenerations, openGeneration, removeGeneration, type StoragePorts } from './generation';
import { VaultError } from './vault-error';
import { freshKeys, readKeys, writeKeys } from './vault-keys';

/** Opens the diary, or starts an empty one on a phone that has none. Rejects with a `VaultError`. */
export async function openVault(ports: StoragePorts): Promise<Diary> {
  try {
    const [stored, generations] = await Promise.all([
      readKeys(ports.keychain),
      listGenerations(ports),
    ]);
    if (generations.length === 0) {
      // The key goes first: a kill in between then leaves nothing that looks like a lost diary.
      const keys = freshKeys(ports.crypto);
      await writeKeys(ports.keychain, keys);
      return await openGeneration(ports, keys);
    }
    if (!stored || !generations.includes(stored.generation)) throw new VaultError('missing-key');
    const diary = await openGeneration(ports, stored);
    if (generations.length > 1) await removeAllBut(ports, stored.generation);
    return diary;
  } catch (error) {
    throw error instanceof VaultError ? error : new VaultError('unreadable', error);
  }
}

/** An empty diary beside the current one, which it replaces on `commit`. */
export interface StagedDiary {
  diary: Diary;
  /** Makes this the diary with one keychain write, then closes and removes the one it replaces. */
  commit(replaced: Diary | null): Promise<void>;
  /** Removes this diary, unless it has been committed. */
  abandon(): Promise<void>;
}

export async function stageDiary(ports: StoragePorts): Promise<StagedDiary> {
  const keys = freshKeys(ports.crypto);
  const diary = await openGeneration(ports, keys);
  const isCommitted = async () => (await ports.keychain.read())?.includes(keys.generation) ?? false;

  return {
    diary,
    async commit(replaced) {
      await writeKeys(ports.keychain, keys).catch(async (error: unknown) => {
        // The keychain decides which diary opens next time, whatever the write reported.
        if (!(await isCommitted())) throw error;
      });
      await replaced?.close().catch(() => {});
      await removeAllBut(ports, keys.generation);
    },
    async abandon() {
      if (await isCommitted()) return;
      await diary.close();
      await removeGeneration(ports, keys.generation);
    },
  };
}

/** The others have lost their keys. What can't be removed now is tried again at the next launch. */
async function removeAllBut(ports: StoragePorts, kept: string): Promise<void> {
  const generations = await listGenerations(ports).catch(() => []);
  await Promise.allSettled(
    generations.filter((name) => name !== kept).map((name) => removeGeneration(ports, name)),
  );
}
