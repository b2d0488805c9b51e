import { openTestSession } from '@skin-diary/stand-ins/testing';
import { randomUUID } from 'node:crypto';
import { dumpDiary, readTree } from '@/storage/testing/dump';
import { addEveryRecord } from '@/storage/testing/every-record';
import { expectOldOrNew, relaunch } from '@/storage/testing/faults';
import { openVault } from '@/storage/vault';
import { deleteAllData } from './erase';
import { reconcileSchedule } from './routine/schedule';

const emptyDump = async () => dumpDiary((await openTestSession()).diary);

async function fullPhone() {
  const phone = await openTestSession({
    seed: { settings: { installToken: randomUUID() } },
    controls: { permissions: { notifications: 'granted' } },
  });
  await addEveryRecord(phone);
  return phone;
}

test('deleting all data leaves no file, key, token or notification', async () => {
  const phone = await fullPhone();
  const { files, keychain } = phone.device;
  await files.write(`${files.scratch}/report.pdf`, new Uint8Array(9));
  await reconcileSchedule(phone);
  expect(phone.controls.get().scheduled).not.toEqual([]);
  const keys = JSON.parse(await keychain.read());

  await deleteAllData(phone.device, phone.diary);

  expect(readTree(phone.folder)).toEqual({});
  expect(phone.controls.get().scheduled).toEqual([]);
  for (const key of Object.values(keys)) expect(await keychain.read()).not.toContain(key);
  expect(await relaunch(phone)).toEqual(await emptyDump());
});

test('a fault at any write of deleting leaves the whole diary or none of it', async () => {
  const phone = await fullPhone();
  async function act(device, arm) {
    const diary = await openVault(device);
    arm();
    await deleteAllData(device, diary);
    await openVault(device);
  }
  const writes = await expectOldOrNew(phone, act, {
    before: await dumpDiary(phone.diary),
    after: await emptyDump(),
  });
  expect(writes.slice(0, 2)).toEqual(['folder', 'keychain']);
}, 120_000);
