import type { Diary } from './diary';
import { listGenerations, openGeneration, removeGeneration, type StoragePorts } from './generation';
import { createQueue } from './queue';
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
  /** Removes this diary, unless it has been committed. Never rejects: the next launch tries again. */
  abandon(): Promise<void>;
}

export async function stageDiary(ports: StoragePorts): Promise<StagedDiary> {
  const keys = freshKeys(ports.crypto);
  const remove = () => removeGeneration(ports, keys.generation).catch(() => {});
  const diary = await openGeneration(ports, keys).catch(async (error: unknown) => {
    await remove();
    throw error;
  });
  // An abandon that overtook a commit would remove the diary that the keychain is about to name.
  const inTurn = createQueue();
  const isCommitted = async () => (await ports.keychain.read())?.includes(keys.generation) ?? false;

  return {
    diary,
    commit: (replaced) =>
      inTurn(async () => {
        // Rejects once this diary is closed, so the keychain never names an abandoned one.
        await diary.read((db) => db.run('SELECT 1'));
        await writeKeys(ports.keychain, keys).catch(async (error: unknown) => {
          // The keychain decides which diary opens next time, whatever the write reported.
          if (!(await isCommitted())) throw error;
        });
        await replaced?.close().catch(() => {});
        await removeAllBut(ports, keys.generation);
      }),
    abandon: () =>
      inTurn(async () => {
        // While the keychain can't be read, this may be the only diary there is.
        if (await isCommitted().catch(() => true)) return;
        await diary.close().catch(() => {});
        await remove();
      }),
  };
}

/** The others have lost their keys. What can't be removed now is tried again at the next launch. */
async function removeAllBut(ports: StoragePorts, kept: string): Promise<void> {
  const generations = await listGenerations(ports).catch(() => []);
  await Promise.allSettled(
    generations.filter((name) => name !== kept).map((name) => removeGeneration(ports, name)),
  );
}
