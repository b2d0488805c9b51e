import { dumpDiary, readTree } from '@/storage/testing/dump';
import { atEveryWrite, expectOldOrNew, relaunch } from '@/storage/testing/faults';
import { openVault } from '@/storage/vault';
import { exportBackup } from './export';
import { restoreBackup } from './restore';
import {
  backupOf,
  fullPhone,
  NOW,
  openBytes,
  PASSWORD,
  restoreOn,
  usedPhone,
} from './testing/backups';

test('a fault at any write of an import leaves the whole old diary or the whole new one', async () => {
  const bytes = await backupOf(await fullPhone());
  const phone = await usedPhone();
  async function act(device, arm) {
    const diary = await openVault(device);
    arm();
    await restoreOn({ device, diary }, bytes);
  }
  const writes = await expectOldOrNew(phone, act, {
    before: await dumpDiary(phone.diary),
    after: await dumpDiary(await restoreOn(await usedPhone(), bytes)),
  });
  expect(writes.filter((name) => name === 'keychain')).toHaveLength(1);
}, 240_000);

test('a fault at any write of an export leaves the diary as it was, and yields no backup', async () => {
  const phone = await usedPhone();
  const before = await dumpDiary(phone.diary);
  let made = 0;
  async function act(device, arm) {
    const diary = await openVault(device);
    arm();
    await exportBackup({ device, diary }, PASSWORD, NOW);
    made++;
  }
  const writes = await atEveryWrite(phone, act, async (left) =>
    expect(await relaunch(left)).toEqual(before),
  );
  expect(writes).toContain('append');
  expect(made).toBe(1);
}, 120_000);

test('a disk that fills during an export leaves no part of the file', async () => {
  const phone = await usedPhone();
  const onProgress = () => phone.controls.set({ diskFull: true });
  await expect(exportBackup(phone, PASSWORD, NOW, { onProgress })).rejects.toThrow('No space');
  expect(readTree(phone.device.files.scratch)).toEqual({});
});

test('after a refused keychain write the old diary is still open, and a second try restores', async () => {
  const phone = await usedPhone();
  const backup = await openBytes(phone, await backupOf(await fullPhone()));
  phone.controls.set({ keychainFails: true });
  await expect(restoreBackup(phone.device, backup, phone.diary)).rejects.toMatchObject({
    fault: 'keychain',
  });
  expect((await dumpDiary(phone.diary)).entries).toHaveLength(2);

  phone.controls.set({ keychainFails: false });
  await restoreBackup(phone.device, backup, phone.diary);
  expect((await relaunch(phone)).entries).toHaveLength(3);
});
