import type { Device } from '@/ports/device';
import type { Diary } from '@/storage/diary';
import { eraseVault } from '@/storage/vault';

/** What a diary leaves outside the vault. If this is cut short, the next launch clears both. */
export async function clearTraces({ files, notifications }: Device): Promise<void> {
  await Promise.allSettled([files.clearScratch(), notifications.cancelAll()]);
}

/** Afterwards the vault opens on an empty diary. `current` is `null` when none would open. */
export async function deleteAllData(device: Device, current: Diary | null): Promise<void> {
  await eraseVault(device, current);
  await clearTraces(device);
}
