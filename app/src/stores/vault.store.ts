import { createStore, useStore, type StoreApi } from 'zustand';
import type { Settings } from '@/domain/settings';
import { requiredContext } from '@/lib/required-context';
import type { Device } from '@/ports/device';
import type { OpenedBackup } from '@/services/backup/import';
import { restoreBackup } from '@/services/backup/restore';
import { deleteAllData } from '@/services/erase';
import type { Session } from '@/services/session';
import { readSettings } from '@/storage/queries/settings';
import { createQueue } from '@/storage/queue';
import { openVault } from '@/storage/vault';
import { VaultError, type VaultFault } from '@/storage/vault-error';

export type { VaultFault };

export interface OpenDiary {
  /** How many times the diary has been replaced since launch. */
  id: number;
  session: Session;
  /** As they were when it opened. */
  settings: Settings;
}

interface VaultState {
  /** `null` while opening, and when that failed. */
  opened: OpenDiary | null;
  fault: VaultFault | null;
  /** Opens the vault and clears what the last run left in the caches. Only the first call counts. */
  launch(): void;
  retry(): Promise<void>;
  /** These two start the app afresh on the new diary. If they reject, nothing has changed. */
  restore(backup: OpenedBackup): Promise<void>;
  erase(): Promise<void>;
}

export function createVaultStore(device: Device) {
  // Opening removes every other generation, so it must never overlap a replacement.
  const inTurn = createQueue();
  let launched = false;
  let id = 0;

  return createStore<VaultState>((set, get) => {
    const currentDiary = () => get().opened?.session.diary ?? null;

    async function open() {
      try {
        const diary = await openVault(device);
        const settings = await diary.read(readSettings).catch(async (error: unknown) => {
          await diary.close();
          throw error;
        });
        set({ opened: { id, session: { device, diary }, settings }, fault: null });
        void diary.sweep();
      } catch (error) {
        set({ opened: null, fault: VaultError.from(error).fault });
      }
    }

    const replaceBy = (change: () => Promise<void>) =>
      inTurn(async () => {
        await change();
        id++;
        await open();
      });

    return {
      opened: null,
      fault: null,
      launch() {
        if (launched) return;
        launched = true;
        void Promise.allSettled([inTurn(open), device.files.clearScratch()]);
      },
      retry: () =>
        inTurn(async () => {
          if (!get().opened) await open();
        }),
      restore: (backup) => replaceBy(() => restoreBackup(device, backup, currentDiary())),
      erase: () => replaceBy(() => deleteAllData(device, currentDiary())),
    };
  });
}

const [VaultContext, useVaultStore] = requiredContext<StoreApi<VaultState>>('Vault');
export { VaultContext };

export function useVault<T>(select: (state: VaultState) => T): T {
  return useStore(useVaultStore(), select);
}
