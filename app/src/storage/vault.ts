import type { Diary } from './diary';
import {
  listGenerations,
  makeGeneration,
  openGeneration,
  removeGeneration,
  type StoragePorts,
} from './generation';
import { createQueue } from './queue';
import { VaultError } from './vault-error';
import { freshKeys, readKeys, writeKeys, type VaultKeys } from './vault-keys';

/** Opens the diary, or starts an empty one on a phone that has none. Rejects with a `VaultError`. */
export async function openVault(ports: StoragePorts): Promise<Diary> {
  try {
    const [stored, generations] = await Promise.all([
      readKeys(ports.keychain),
      listGenerations(ports),
    ]);
    const keys = stored ?? freshKeys(ports.crypto);
    if (generations.length > 0 && !generations.includes(keys.generation)) {
      throw new VaultError('missing-key');
    }
    // The key goes first: a kill in between then leaves nothing that looks like a lost diary.
    if (!stored) await writeKeys(ports.keychain, keys);
    const diary = await openGeneration(ports, keys);
    if (generations.length > 1) await removeAllBut(ports, keys.generation);
    return diary;
  } catch (error) {
    throw VaultError.from(error);
  }
}

/** An empty diary beside the current one, which it replaces on `commit`. */
export interface StagedDiary {
  diary: Diary;
  /** Makes this the diary that `openVault` opens, and closes both it and the one it replaces. */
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
  let state: 'staged' | 'committed' | 'abandoned' = 'staged';

  return {
    diary,
    commit: (replaced) =>
      inTurn(async () => {
        if (state !== 'staged') throw new Error(`This diary is already ${state}`);
        await switchKeys(ports, keys);
        state = 'committed';
        await Promise.allSettled([diary.close(), replaced?.close()]);
      }),
    abandon: () =>
      inTurn(async () => {
        if (state !== 'staged') return;
        state = 'abandoned';
        await diary.close().catch(() => {});
        // While the keychain can't be read, this may be the diary that it names.
        if (!(await isCurrent(ports, keys).catch(() => true))) await remove();
      }),
  };
}

/** Overwrites the keys, then removes their files. It needs next to no free space. */
export async function eraseVault(ports: StoragePorts, current: Diary | null): Promise<void> {
  const keys = freshKeys(ports.crypto);
  await makeGeneration(ports, keys.generation);
  await switchKeys(ports, keys);
  await current?.close().catch(() => {});
  await removeAllBut(ports, keys.generation);
}

async function isCurrent({ keychain }: StoragePorts, keys: VaultKeys): Promise<boolean> {
  return (await readKeys(keychain))?.generation === keys.generation;
}

/** The one write that replaces a diary. What the keychain holds counts, whatever it reported. */
function switchKeys(ports: StoragePorts, keys: VaultKeys): Promise<void> {
  return writeKeys(ports.keychain, keys).catch(async (error: unknown) => {
    if (!(await isCurrent(ports, keys))) throw error;
  });
}

/** The others have lost their keys. What can't be removed now is tried again at the next launch. */
async function removeAllBut(ports: StoragePorts, kept: string): Promise<void> {
  const generations = await listGenerations(ports).catch(() => []);
  await Promise.allSettled(
    generations.filter((name) => name !== kept).map((name) => removeGeneration(ports, name)),
  );
}
