import { createNodeDevice, openTestSession } from '@skin-diary/stand-ins/testing';
import { rmSync, writeFileSync } from 'node:fs';
import { dumpDiary, generationsOf, readTree, storedState } from './testing/dump';
import { addEveryRecord } from './testing/every-record';
import { eraseVault, openVault, stageDiary } from './vault';

async function closedDiary() {
  const phone = await openTestSession();
  await addEveryRecord(phone);
  const dump = await dumpDiary(phone.diary);
  await phone.diary.close();
  const [generation] = await generationsOf(phone);
  return { ...phone, dump, database: `${phone.folder}/documents/vault/${generation}/diary.db` };
}

async function expectRefusal(phone, fault) {
  const before = await storedState(phone);
  await expect(openVault(phone.device)).rejects.toMatchObject({ fault });
  expect(await storedState(phone)).toEqual(before);
}

describe('opening', () => {
  test('a diary comes back whole', async () => {
    const { device, dump } = await closedDiary();
    expect(dump.entries).toHaveLength(3);
    expect(await dumpDiary(await openVault(device))).toEqual(dump);
  });

  test('no stored file holds a note, a name, a table or a slice of a photo', async () => {
    const phone = await openTestSession();
    await addEveryRecord(phone);
    const { photos } = await phone.seed({
      entries: [{ date: '2026-06-01', score: 3, photos: ['front'] }],
    });
    const slice = Buffer.from(await phone.diary.files.read(photos[0].filePath)).subarray(624, 657);
    const marks = [
      'Second line',
      'Night gel',
      'CREATE TABLE',
      'SQLite format',
      '%PDF',
      slice,
      slice.toString('base64'),
    ];
    const stored = Object.entries(readTree(phone.folder));
    expect(stored.map(([path]) => path)).toContainEqual(expect.stringMatching(/diary\.db-wal$/));
    expect(stored.filter(([, bytes]) => marks.some((mark) => bytes.includes(mark)))).toEqual([]);
  });

  test('a key without files, as after a reinstall, starts an empty diary', async () => {
    const { device, folder } = await closedDiary();
    rmSync(`${folder}/documents`, { recursive: true });
    expect((await dumpDiary(await openVault(device))).entries).toEqual([]);
  });

  test('a folder that wrongly lists as empty costs no key', async () => {
    const { device, dump } = await closedDiary();
    jest.spyOn(device.files, 'list').mockResolvedValueOnce([]);
    expect(await dumpDiary(await openVault(device))).toEqual(dump);
  });

  test.each([null, '', '{"generation":"../x"}'])(
    'files with the keychain item %p get no new key',
    async (item) => {
      const phone = await closedDiary();
      await phone.device.keychain.write(item);
      await expectRefusal(phone, 'missing-key');
    },
  );

  test('files with the key of another diary are left alone', async () => {
    const [phone, other] = [await closedDiary(), await closedDiary()];
    await phone.device.keychain.write(await other.device.keychain.read());
    await expectRefusal(phone, 'missing-key');
  });

  test('a keychain error writes nothing, and a retry opens the diary', async () => {
    const phone = await closedDiary();
    const before = await storedState(phone);
    phone.controls.set({ keychainFails: true });
    await expect(openVault(phone.device)).rejects.toMatchObject({ fault: 'keychain' });
    phone.controls.set({ keychainFails: false });
    expect(await storedState(phone)).toEqual(before);
    expect(await dumpDiary(await openVault(phone.device))).toEqual(phone.dump);
  });

  test('a damaged database is not overwritten', async () => {
    const phone = await closedDiary();
    writeFileSync(phone.database, Buffer.alloc(8192, 7));
    await expectRefusal(phone, 'unreadable');
  });

  test('an emptied database is not taken for a new diary', async () => {
    const phone = await closedDiary();
    writeFileSync(phone.database, '');
    await expectRefusal(phone, 'unreadable');
  });

  test('a diary from a later release is left for that release', async () => {
    const phone = await openTestSession();
    await phone.diary.write([], (db) => db.run('PRAGMA user_version = 99'));
    await phone.diary.close();
    await expectRefusal(phone, 'newer');
  });

  test('a full disk is named, and the diary starts once there is room', async () => {
    const { device, controls } = createNodeDevice({ controls: { diskFull: true } });
    await expect(openVault(device)).rejects.toMatchObject({ fault: 'disk-full' });
    controls.set({ diskFull: false });
    expect((await dumpDiary(await openVault(device))).entries).toEqual([]);
  });
});

describe('replacing', () => {
  test('a staged diary that was never committed is removed at the next launch', async () => {
    const phone = await closedDiary();
    await stageDiary(phone.device);
    phone.quit();
    expect(await dumpDiary(await openVault(phone.device))).toEqual(phone.dump);
    expect(await generationsOf(phone)).toHaveLength(1);
  });

  test('the old generation goes only once the new one has opened', async () => {
    const phone = await closedDiary();
    await (await stageDiary(phone.device)).commit(null);
    expect(await generationsOf(phone)).toHaveLength(2);
    await openVault(phone.device);
    expect(await generationsOf(phone)).toHaveLength(1);
  });

  test('abandoning during a commit keeps the committed diary', async () => {
    const { device } = createNodeDevice();
    const staged = await stageDiary(device);
    await addEveryRecord({ device, diary: staged.diary });
    await Promise.all([staged.commit(null), staged.abandon()]);
    expect((await dumpDiary(await openVault(device))).entries).toHaveLength(3);
  });

  test('an abandoned diary can’t be committed', async () => {
    const phone = await closedDiary();
    const before = await storedState(phone);
    const staged = await stageDiary(phone.device);
    await staged.abandon();
    await expect(staged.commit(null)).rejects.toThrow('abandoned');
    expect(await storedState(phone)).toEqual(before);
  });

  test('erasing works on a full disk', async () => {
    const phone = await closedDiary();
    phone.controls.set({ diskFull: true });
    await eraseVault(phone.device, null);
    expect(readTree(phone.folder)).toEqual({});
  });
});
