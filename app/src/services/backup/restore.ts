import type { Replaced } from '@/domain/backup';
import type { Settings } from '@/domain/settings';
import type { Device } from '@/ports/device';
import type { Permission } from '@/ports/permission';
import type { Diary } from '@/storage/diary';
import { countContents, hasAlerts } from '@/storage/queries/backup';
import { listLoggedDates } from '@/storage/queries/entries';
import { putSettings, readSettings } from '@/storage/queries/settings';
import { clearTraces } from '../erase';
import type { OpenedBackup } from './import';

export async function describeReplaced(current: Diary, backup: OpenedBackup): Promise<Replaced> {
  const kept = new Set(await backup.staged.diary.read(listLoggedDates));
  const dates = await current.read(listLoggedDates);
  return {
    contents: await current.read(countContents),
    daysLost: dates.filter((date) => !kept.has(date)).length,
    cycleEnabled: (await current.read(readSettings)).cycleEnabled,
  };
}

const isGranted = async (permission: Permission) => (await permission.check()) === 'granted';
const orOff = (check: Promise<boolean>) => check.catch(() => false);

/** A new phone hasn't been asked yet, and without asking every reminder would come back silent. */
async function canNotify({ notifications: { permission } }: Device, backup: OpenedBackup) {
  const isWanted = backup.settings.logReminderTime || (await backup.staged.diary.read(hasAlerts));
  if (isWanted && (await permission.check()) === 'unasked') await permission.request();
  return isGranted(permission);
}

/** The backup's settings, as far as this phone can honour them. */
async function fitSettings(device: Device, backup: OpenedBackup, own: Settings | null) {
  const { settings, createdAt } = backup;
  const hasPasscode = device.lock.support().then((support) => support.hasPasscode);
  // Turning the lock off takes a successful check, so a restore never does it.
  const wantsLock = settings.lockEnabled || (own?.lockEnabled ?? false);
  return {
    ...settings,
    lockEnabled: (await orOff(hasPasscode)) && wantsLock,
    weatherEnabled: settings.weatherEnabled && (await orOff(isGranted(device.location.permission))),
    sleepEnabled: settings.sleepEnabled && (await orOff(device.sleep.hasAccess())),
    logReminderTime: (await orOff(canNotify(device, backup))) ? settings.logReminderTime : null,
    lastBackupAt: createdAt,
    entitlement: own?.entitlement,
    installToken: own?.installToken,
  };
}

/**
 * Puts an opened backup in the place of `current`, which is `null` when no diary would open.
 * Afterwards the vault opens on the restored diary.
 */
export async function restoreBackup(
  device: Device,
  backup: OpenedBackup,
  current: Diary | null,
): Promise<void> {
  const own = (await current?.read(readSettings)) ?? null;
  const settings = await fitSettings(device, backup, own);
  await backup.staged.diary.write([], (db) => putSettings(db, settings));
  await backup.staged.commit(current);
  await clearTraces(device);
}
