import { openTestSession } from '@skin-diary/stand-ins/testing';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { explain } from '@/domain/problem';
import { deleteDraft, putDraft } from './queries/drafts';
import { deleteEntry, findDay } from './queries/entries';
import { putSettings, readSettings } from './queries/settings';
import { entries, looseFiles, photos, products, reminders, reports } from './schema';
import { dumpDiary, sealedFilesOf } from './testing/dump';
import { addEveryRecord, takeShot } from './testing/every-record';

const DATE = '2027-01-04';
const oneDay = () =>
  openTestSession({ seed: { entries: [{ date: DATE, score: 3, photos: ['front'] }] } });
const draftWith = (shots) => ({
  date: DATE,
  score: null,
  tags: [],
  productIds: [],
  note: '',
  photos: shots,
});
const refuse = () => Promise.reject(new Error('Refused'));

describe('writing', () => {
  test('a failed write undoes itself and no write beside it', async () => {
    const { diary } = await oneDay();
    const results = await Promise.allSettled([
      diary.write(['entries'], (db) => deleteEntry(db, DATE).then(refuse)),
      diary.write(['settings'], (db) => putSettings(db, { cycleEnabled: true })),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect((await dumpDiary(diary)).photos).toHaveLength(1);
    expect(await diary.read(readSettings)).toMatchObject({ cycleEnabled: true });
  });

  test('a branch that outlives its failed write changes nothing', async () => {
    const { diary } = await oneDay();
    let straggler;
    const write = diary.write(['entries'], (db) => {
      straggler = new Promise(setImmediate).then(() => deleteEntry(db, DATE));
      return Promise.all([straggler, refuse()]);
    });
    await expect(write).rejects.toThrow('Refused');
    await expect(straggler).rejects.toThrow();
    expect(await diary.read((db) => findDay(db, DATE))).toMatchObject({ score: 3 });
  });

  test('listeners hear of commits only, may read, and can’t fail the write', async () => {
    const { diary } = await oneDay();
    const heard = [];
    diary.onChange(refuse);
    diary.onChange(async (changed) =>
      heard.push([changed, await diary.read((db) => db.$count(entries))]),
    );
    await expect(diary.write(['products'], refuse)).rejects.toThrow('Refused');
    await diary.write(['entries'], (db) => deleteEntry(db, DATE));
    expect(heard).toEqual([[['entries'], 0]]);
  });

  test('SQLite’s own disk-full error is named, and the diary stays usable', async () => {
    const { diary } = await oneDay();
    const before = await dumpDiary(diary);
    await diary.read((db) => db.run('PRAGMA max_page_count = 1'));
    const write = diary.write(['settings'], (db) =>
      putDraft(db, { ...draftWith([]), note: 'x'.repeat(99_000) }),
    );
    expect(await write.catch(explain)).toMatch(/out of storage/);
    expect(await dumpDiary(diary)).toEqual(before);
  });

  test('a setting that couldn’t be read back is refused', async () => {
    const { diary } = await oneDay();
    await expect(
      diary.write(['settings'], (db) => putSettings(db, { lastLat: NaN })),
    ).rejects.toThrow();
    expect(await diary.read(readSettings)).toMatchObject({ lastLat: null });
  });

  test('a product takes its reminders with it', async () => {
    const session = await openTestSession();
    await addEveryRecord(session);
    await session.diary.write(['products'], (db) => db.delete(products));
    expect(await session.diary.read((db) => db.$count(reminders))).toBe(0);
  });
});

describe('sealed files', () => {
  test.each([
    ['a deleted day’s photos', 6, (db) => deleteEntry(db, DATE)],
    ['a discarded draft’s photo', 2, (db) => deleteDraft(db, '2027-01-07')],
    ['a deleted report’s PDF', 1, (db) => db.delete(reports)],
    ['a PDF that its report gives up', 1, (db) => db.update(reports).set({ pdfPath: null })],
  ])('%s: removed with the commit', async (_, count, work) => {
    const session = await openTestSession();
    await addEveryRecord(session);
    const before = sealedFilesOf(session).length;
    await session.diary.write([], work);
    expect(sealedFilesOf(session)).toHaveLength(before - count);
    await dumpDiary(session.diary);
  });

  test('a photo whose row gets another file loses the old one', async () => {
    const { device, diary, ...phone } = await oneDay();
    const filePath = await diary.withNewFiles(async (seal) => {
      const shot = await takeShot(device, seal, DATE);
      await diary.write(['entries'], (db) => db.update(photos).set(shot));
      return shot.filePath;
    });
    expect(sealedFilesOf(phone)).toEqual([
      expect.stringContaining(filePath),
      expect.stringContaining(filePath),
    ]);
    expect(await diary.read((db) => db.$count(looseFiles))).toBe(0);
  });

  test('a file survives other writes while its work runs, and goes if the work keeps nothing', async () => {
    const { device, diary, ...phone } = await openTestSession();
    await diary.withNewFiles(async (seal) => {
      await takeShot(device, seal, DATE);
      await diary.write(['settings'], (db) => putSettings(db, { cycleEnabled: true }));
      expect(sealedFilesOf(phone)).toHaveLength(2);
    });
    expect(sealedFilesOf(phone)).toEqual([]);
  });

  test('a draft keeps a photo that its deleted day had', async () => {
    const { diary, seeded, ...phone } = await oneDay();
    await diary.write(['drafts'], (db) => putDraft(db, draftWith(seeded.photos)));
    await diary.write(['entries'], (db) => deleteEntry(db, DATE));
    expect(sealedFilesOf(phone)).toHaveLength(2);
  });

  test.each([
    [
      'changed',
      (path) =>
        writeFileSync(
          path,
          readFileSync(path).map((byte, at) => (at === 40 ? ~byte : byte)),
        ),
    ],
    ['cut to a few bytes', (path) => writeFileSync(path, readFileSync(path).subarray(0, 1))],
    ['emptied', (path) => writeFileSync(path, '')],
    ['swapped for another', (path) => copyFileSync(`${path}.thumb`, path)],
  ])('a file that was %s is reported as damaged', async (_, spoil) => {
    const { diary, seeded, ...phone } = await oneDay();
    spoil(`${phone.folder}/${sealedFilesOf(phone)[0]}`);
    expect(await diary.files.read(seeded.photos[0].filePath).catch(explain)).toMatch(/damaged/);
  });
});
