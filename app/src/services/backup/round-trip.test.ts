import { seedDiary } from '@skin-diary/stand-ins/seed';
import { createNodeDevice } from '@skin-diary/stand-ins/testing';
import fc from 'fast-check';
import { randomBytes, randomUUID } from 'node:crypto';
import { explain } from '@/domain/problem';
import { countDaysLoggedSince } from '@/storage/queries/backup';
import { listDays } from '@/storage/queries/entries';
import { readSettings } from '@/storage/queries/settings';
import { thumbnailOf } from '@/storage/sealed-files';
import {
  dumpDiary,
  filesNeeded,
  readTree,
  sealedFilesOf,
  storedState,
} from '@/storage/testing/dump';
import { openVault } from '@/storage/vault';
import { discardDraft } from '../draft';
import { reconcileSchedule } from '../routine/schedule';
import { estimateBackupSize } from './estimate';
import { exportBackup } from './export';
import { Cancelled } from './job';
import { describeReplaced } from './restore';
import {
  backupOf,
  fullPhone,
  NOW,
  openBytes,
  openPhone,
  PASSWORD,
  restoreOn,
  usedPhone,
} from './testing/backups';
import { readBackup } from './testing/second-reader';

const MIB = 1024 * 1024;
const ALWAYS = { from: '0000-01-01', to: '9999-12-31' };
const recordsOf = async (diary) => ({ ...(await dumpDiary(diary)), settings: null });

async function phoneWithPhotos(sizes) {
  const phone = await openPhone();
  const entries = sizes.map((_, index) => ({
    date: `2026-01-1${index}`,
    score: 3,
    photos: ['front'],
  }));
  const left = [...sizes];
  const draw = async () => ({
    width: 3,
    height: 4,
    full: randomBytes(left.shift()),
    thumbnail: randomBytes(9),
  });
  await seedDiary(phone, { entries }, draw);
  return phone;
}

describe('restoring on another phone', () => {
  test('gives every record and file back, under new keys', async () => {
    const [old, next] = [await fullPhone(), await usedPhone()];
    const keys = JSON.parse(await next.device.keychain.read());
    const restored = await restoreOn(next, await backupOf(old));
    const dump = await dumpDiary(restored);
    expect(Object.keys(dump).filter((table) => dump[table].length === 0)).toEqual([]);
    expect(await recordsOf(restored)).toEqual(await recordsOf(old.diary));
    expect(await restored.read(readSettings)).toEqual({
      ...(await old.diary.read(readSettings)),
      lastBackupAt: NOW.toISOString(),
    });
    expect(sealedFilesOf(next)).toHaveLength(filesNeeded(dump));
    expect(readTree(next.device.files.scratch)).toEqual({});
    for (const key of Object.values(keys))
      expect(await next.device.keychain.read()).not.toContain(key);
  });

  test('works when the diary there has lost its key', async () => {
    const [old, next] = [await fullPhone(), await usedPhone()];
    next.quit();
    next.device.keychain = createNodeDevice().device.keychain;
    await expect(openVault(next.device)).rejects.toMatchObject({ fault: 'missing-key' });
    const restored = await restoreOn({ ...next, diary: null }, await backupOf(old));
    expect(await recordsOf(restored)).toEqual(await recordsOf(old.diary));
  });

  test('schedules its reminders in place of the old ones', async () => {
    const next = await usedPhone();
    next.controls.set({ scheduled: [{ id: 'old', at: Infinity, repeat: { time: '03:00' } }] });
    const diary = await restoreOn(next, await backupOf(await fullPhone()));
    expect(next.controls.get().scheduled).toEqual([]);
    await reconcileSchedule({ device: next.device, diary });
    const times = next.controls.get().scheduled.flatMap(({ repeat }) => repeat?.time ?? []);
    expect(new Set(times)).toEqual(new Set(['08:00', '21:30']));
  });

  test('a restored draft’s photo goes when the draft is discarded', async () => {
    const next = await openPhone();
    const diary = await restoreOn(next, await backupOf(await fullPhone()));
    await discardDraft({ diary }, '2027-01-07');
    expect(sealedFilesOf(next)).toHaveLength(filesNeeded(await dumpDiary(diary)));
  });

  test('any notes over many pages of days come back as written', async () => {
    const notes = fc.sample(fc.string({ unit: 'binary', maxLength: 500, size: 'max' }), {
      seed: 7,
      numRuns: 401,
    });
    const dateOf = (index) => new Date(Date.UTC(2020, 0, 1 + 2 * index)).toISOString().slice(0, 10);
    const entries = notes.map((note, index) => ({
      date: dateOf(index),
      score: 1 + (index % 5),
      note,
    }));
    const restored = await restoreOn(
      await openPhone(),
      await backupOf(await openPhone({ seed: { entries } })),
    );
    // The first diary already holds each NUL as a replacement character.
    const stored = entries.map((day) => ({ ...day, note: day.note.replaceAll('\0', '\ufffd') }));
    expect(await restored.read((db) => listDays(db, ALWAYS))).toMatchObject(stored);
  });

  test('a stream that ends before, on or after a frame’s edge opens in both readers', async () => {
    const overhead = (await backupOf(await phoneWithPhotos([0]))).length - 96 - 16;
    for (const extra of [-1, 0, 1]) {
      const old = await phoneWithPhotos([2 * MIB - overhead + extra]);
      const bytes = await backupOf(old);
      expect(bytes.length).toBe(96 + 2 * MIB + extra + 16 * (extra > 0 ? 3 : 2));
      expect(readBackup(bytes, PASSWORD).records).toHaveLength(1);
      expect(await recordsOf(await restoreOn(await openPhone(), bytes))).toEqual(
        await recordsOf(old.diary),
      );
    }
  });

  test('a password typed composed opens when typed decomposed', async () => {
    const bytes = await backupOf(await fullPhone(), 'caf\u00e9 cr\u00e8me');
    const { contents } = await openBytes(await openPhone(), bytes, 'cafe\u0301 cre\u0300me');
    expect(contents.days).toBe(3);
  });

  test('opening shows both diaries, and changes nothing until confirmed', async () => {
    const next = await usedPhone();
    const before = await storedState(next);
    const backup = await openBytes(next, await backupOf(await fullPhone()));
    expect(backup.contents).toEqual({
      days: 3,
      photos: 4,
      products: 1,
      reminders: 1,
      periods: 2,
      reports: 2,
      range: { from: '2026-12-31', to: '2027-01-06' },
    });
    expect(await describeReplaced(next.diary, backup)).toMatchObject({
      contents: { days: 2, photos: 1 },
      daysLost: 1,
    });
    await backup.staged.abandon();
    expect(await storedState(next)).toEqual(before);
  });
});

describe('settings', () => {
  const at = NOW.toISOString();
  const TOGGLES = {
    lockEnabled: true,
    weatherEnabled: true,
    sleepEnabled: true,
    logReminderTime: '20:00',
  };
  const OWN = {
    aiConsentAt: at,
    photoAiConsentAt: at,
    lastLat: 52.5,
    lastLon: 13.4,
    installToken: randomUUID(),
    entitlement: { isPro: true, productType: 'annual', expiresAt: null, checkedAt: at },
  };
  const withSettings = (settings) => openPhone({ seed: { settings } });
  const settingsAfter = async (phone, settings) =>
    (await restoreOn(phone, await backupOf(await withSettings(settings)))).read(readSettings);

  test('consents, position, entitlement and install token are not in a backup', async () => {
    const { settings } = readBackup(await backupOf(await withSettings(OWN)), PASSWORD);
    expect(Object.keys(settings).filter((name) => name in OWN)).toEqual([]);
  });

  test('a restore keeps this phone’s subscription and lock, and asks for consent again', async () => {
    expect(
      await settingsAfter(await withSettings({ ...OWN, lockEnabled: true }), {}),
    ).toMatchObject({
      entitlement: OWN.entitlement,
      installToken: OWN.installToken,
      lockEnabled: true,
      aiConsentAt: null,
      photoAiConsentAt: null,
    });
  });

  test('toggles come back on where this phone allows them', async () => {
    const permissions = { location: 'granted', sleep: 'granted' };
    expect(
      await settingsAfter(await openPhone({ controls: { permissions } }), TOGGLES),
    ).toMatchObject(TOGGLES);
  });

  test('toggles come back off without their permission or passcode', async () => {
    const controls = { hasPasscode: false, answers: { notifications: 'denied' } };
    expect(await settingsAfter(await openPhone({ controls }), TOGGLES)).toMatchObject({
      lockEnabled: false,
      weatherEnabled: false,
      sleepEnabled: false,
      logReminderTime: null,
    });
  });
});

describe('exporting', () => {
  test('the second reader finds every record, and each photo byte for byte', async () => {
    const phone = await fullPhone();
    const bytes = await backupOf(phone);
    const { createdAt, records } = readBackup(bytes, PASSWORD);
    expect(bytes.readUInt32BE(12)).toBe(200_000);
    expect(createdAt).toBe(NOW.toISOString());
    expect(records.map(({ type }) => type).join(' ')).toBe(
      'product product reminder period period disclosure report report draft day day day',
    );
    expect(JSON.stringify(records.map(({ data }) => data))).not.toMatch(/path|notificationIds/i);

    for (const { photos, ...entry } of await phone.diary.read((db) => listDays(db, ALWAYS))) {
      const { data, files } = records.find((record) => record.data.id === entry.id);
      const names = photos.flatMap(({ filePath }) => [filePath, thumbnailOf(filePath)]);
      expect(data).toMatchObject(entry);
      expect(files).toEqual(
        (await Promise.all(names.map(phone.diary.files.read))).map((file) => Buffer.from(file)),
      );
    }
    expect(() => readBackup(bytes, 'skinlog2025')).toThrow();
  });

  test('each backup has its own salt, and shows no text', async () => {
    const phone = await fullPhone();
    const [first, second] = [await backupOf(phone), await backupOf(phone)];
    expect(first.subarray(16, 48)).not.toEqual(second.subarray(16, 48));
    expect(first.toString('latin1')).not.toMatch(/Second line|JFIF|createdAt/);
  });

  test.each(['seven77', '🙂🙂🙂🙂', 'e\u0301'.repeat(7)])(
    'the password %p is too short',
    async (password) => {
      await expect(backupOf(await openPhone(), password)).rejects.toThrow('at least 8');
    },
  );

  test('a damaged photo is named and left out, and the rest is saved', async () => {
    const phone = await usedPhone();
    await phone.diary.files.remove(phone.seeded.photos[0].filePath);
    const { uri, leftOut } = await exportBackup(phone, PASSWORD, NOW);
    expect(leftOut).toEqual([{ kind: 'photo', date: '2025-05-05' }]);
    const { contents } = await openBytes(phone, await phone.device.files.read(uri));
    expect(contents).toMatchObject({ days: 2, photos: 0 });
  });

  test('a record that no reader would accept is named, and no backup is made', async () => {
    const phone = await usedPhone();
    await phone.diary.write([], (db) => db.run('UPDATE entries SET humidityPct = 250'));
    await expect(backupOf(phone)).rejects.toThrow('the entry for 2025-05-05');
    expect(readTree(phone.device.files.scratch)).toEqual({});
  });

  test('the estimate is near the real size', async () => {
    const phone = await phoneWithPhotos([300_000, 400_000, 500_000]);
    const { length } = await backupOf(phone);
    expect((await estimateBackupSize(phone.diary)) / length).toBeCloseTo(1, 1);
  });

  test('days count as not backed up by when they were logged, not by their date', async () => {
    const later = '2027-01-08T08:00:00.000Z';
    const { diary } = await openPhone({
      seed: {
        entries: [
          { date: '2026-01-01', score: 1 },
          { date: '2026-01-02', score: 1, createdAt: later, updatedAt: later },
        ],
      },
    });
    expect(await diary.read((db) => countDaysLoggedSince(db, null))).toBe(2);
    expect(await diary.read((db) => countDaysLoggedSince(db, NOW.toISOString()))).toBe(1);
  });
});

describe.each([
  ['an export', (phone, _, job) => exportBackup(phone, PASSWORD, NOW, job)],
  ['an import', (phone, bytes, job) => openBytes(phone, bytes, PASSWORD, job)],
])('%s', (_, start) => {
  async function expectNothingLeft(prepare) {
    const phone = await phoneWithPhotos([MIB, MIB, MIB]);
    const bytes = await backupOf(phone);
    await phone.device.files.clearScratch();
    const before = await storedState(phone);
    const error = await start(phone, bytes, prepare(phone.device)).catch((thrown) => thrown);
    expect(await storedState(phone)).toEqual(before);
    expect(Object.keys(readTree(`${phone.device.files.scratch}/backup`))).toEqual([]);
    return error;
  }

  test('that is cancelled part-way leaves nothing behind', async () => {
    const controller = new AbortController();
    const job = { signal: controller.signal, onProgress: jest.fn(() => controller.abort()) };
    expect(await expectNothingLeft(() => job)).toBeInstanceOf(Cancelled);
    expect(job.onProgress.mock.calls[0][0]).toBeLessThan(1);
  });

  test('without enough room says how much is missing', async () => {
    const error = await expectNothingLeft(
      ({ files }) => void (files.freeBytes = async () => 21_000_000),
    );
    expect(explain(error)).toMatch('Free about 2.1 MB');
  });
});
