import { createStore, useStore, type StoreApi } from 'zustand';
import type { Settings } from '@/domain/settings';
import { requiredContext } from '@/lib/required-context';
import type { Device } from '@/ports/device';
import type { Session } from '@/services/session';
import { readSettings } from '@/storage/queries/settings';
import { openVault, type StagedDiary } from '@/storage/vault';
import { VaultError } from '@/storage/vault-error';

export interface OpenDiary {
  /** Changes when the diary is replaced. */
  id: number;
  session: Session;
  /** As they were when it opened. */
  settings: Settings;
}

interface VaultState {
  /** `null` while opening, and when that failed. */
  opened: OpenDiary | null;
  failure: VaultError | null;
  /** Opens the vault and clears what the last run left in the caches. Only the first call counts. */
  launch(): void;
  /** Tries again after a failure. */
  open(): Promise<void>;
  /** Commits the staged diary and starts the app afresh on it. */
  replace(staged: StagedDiary): Promise<void>;
}

export function createVaultStore(device: Device) {
  let launched = false;
  return createStore<VaultState>((set, get) => ({
    opened: null,
    failure: null,
    launch() {
      if (launched) return;
      launched = true;
      void Promise.allSettled([get().open(), device.files.clearScratch()]);
    },
    async open() {
      try {
        const diary = await openVault(device);
        const settings = await diary.read(readSettings).catch(async (error: unknown) => {
          await diary.close();
          throw error;
        });
        set({ opened: { id: 0, session: { device, diary }, settings }, failure: null });
      } catch (error) {
        set({ failure: error instanceof VaultError ? error : new VaultError('unreadable', error) });
      }
    },
    async replace({ diary, commit }) {
      const { opened } = get();
      const settings = await diary.read(readSettings);
      await commit(opened?.session.diary ?? null);
      set({
        opened: { id: (opened?.id ?? 0) + 1, session: { device, diary }, settings },
        failure: null,
      });
    },
  }));
}

const [VaultContext, useVaultStore] = requiredContext<StoreApi<VaultState>>('Vault');
export { VaultContext };

export function useVault<T>(select: (state: VaultState) => T): T {
  return useStore(useVaultStore(), select);
}
