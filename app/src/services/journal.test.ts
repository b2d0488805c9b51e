import { makeJpeg, openTestSession } from '@skin-diary/stand-ins/testing';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { explain } from '@/domain/problem';
import { findDay, listDays } from '@/storage/queries/entries';
import { findPhotoBeside } from '@/storage/queries/photo-days';
import { openVault } from '@/storage/vault';
import { changeDraft, discardDraft, draftPhoto, readForm } from './draft';
import { deleteDay, saveDay } from './journal';

const TODAY = '2027-01-07';
const NOW = new Date(2027, 0, 7, 21);
const FIELDS = { score: 3, tags: ['stress'], productIds: [], note: '' };

const day = ({ diary }, date = TODAY) => diary.read((db) => findDay(db, date));
const form = ({ diary }) => diary.read((db) => readForm(db, TODAY));
const write = (session, fields) => changeDraft(session, TODAY, (old) => ({ ...old, ...fields }));
const opens = ({ diary }, { filePath }) => diary.files.read(filePath).then(Boolean, () => false);

async function takePhoto(session, tint = 0) {
  const size = { width: 120, height: 160 };
  const picture = { ...size, uri: `${session.device.files.scratch}/camera.jpg` };
  const jpeg = makeJpeg(size, (x, y) => [x * y, 7 * x + y, tint]);
  await session.device.files.write(picture.uri, jpeg);
  await draftPhoto(session, TODAY, { picture, angle: 'front', takenAt: NOW });
  await session.device.images.discard(picture);
  return (await form(session)).values.photos[0];
}

describe('saving a day', () => {
  test('saving twice at once makes one entry', async () => {
    const session = await openTestSession();
    await Promise.all([saveDay(session, TODAY, FIELDS, NOW), saveDay(session, TODAY, FIELDS, NOW)]);
    const all = await session.diary.read((db) => listDays(db, { from: '2000-01-01', to: TODAY }));
    expect(all).toMatchObject([{ date: TODAY, ...FIELDS }]);
  });

  test('a pasted NUL doesn’t cut a note short', async () => {
    const session = await openTestSession();
    await saveDay(session, TODAY, { ...FIELDS, note: 'Sore\0 after swimming' }, NOW);
    expect((await day(session)).note).toBe('Sore\ufffd after swimming');
  });

  test('an edit keeps the entry’s identity, weather and sleep', async () => {
    const entry = { date: '2027-01-02', score: 1, humidityPct: 61, uvIndex: 0, sleepMinutes: 425 };
    const session = await openTestSession({ seed: { entries: [entry] } });
    await saveDay(session, entry.date, FIELDS, NOW);
    expect(await day(session, entry.date)).toMatchObject({
      ...session.seeded.entries[0],
      ...FIELDS,
      updatedAt: NOW.toISOString(),
    });
  });

  test('a note of 500 emoji is kept whole', async () => {
    const session = await openTestSession();
    const note = '🙂'.repeat(500);
    await saveDay(session, TODAY, { ...FIELDS, note }, NOW);
    expect((await day(session)).note).toBe(note);
  });

  test.each([
    [TODAY, { score: null }, 'Choose a score.'],
    [TODAY, { note: 'a'.repeat(501) }, 'This note has 501 characters. The limit is 500.'],
    ['2027-01-08', {}, 'That day hasn’t come yet, so it can’t be logged.'],
  ])('%s with %#: refused with the reason', async (date, fields, message) => {
    const session = await openTestSession();
    await expect(saveDay(session, date, { ...FIELDS, ...fields }, NOW)).rejects.toThrow(message);
    expect(await day(session, date)).toBeNull();
  });

  test('a logged day that lies ahead after a flight stays editable', async () => {
    const session = await openTestSession({
      seed: { entries: [{ date: '2027-01-08', score: 1 }] },
    });
    await saveDay(session, '2027-01-08', FIELDS, NOW);
    expect((await day(session, '2027-01-08')).score).toBe(3);
  });

  test('a full disk is named, and both the saved day and the draft stay', async () => {
    const session = await openTestSession({ seed: { entries: [{ date: TODAY, score: 1 }] } });
    await write(session, FIELDS);
    session.controls.set({ diskFull: true });
    expect(await saveDay(session, TODAY, FIELDS, NOW).catch(explain)).toMatch(/out of storage/);
    expect(await form(session)).toMatchObject({ saved: { score: 1 }, values: FIELDS });
  });
});

describe('drafts', () => {
  test('a draft returns after a kill, with its photo, and is not an entry', async () => {
    const session = await openTestSession();
    await write(session, { score: 4, note: 'Itchy' });
    const shot = await takePhoto(session);
    session.quit();

    const next = { diary: await openVault(session.device) };
    await next.diary.sweep();
    expect(await form(next)).toMatchObject({
      saved: null,
      values: { score: 4, note: 'Itchy', photos: [shot] },
    });
    expect(await opens(next, shot)).toBe(true);
  });

  test('a form put back as it was is no longer a draft', async () => {
    const session = await openTestSession();
    await write(session, { tags: ['stress'] });
    expect((await form(session)).hasDraft).toBe(true);
    await write(session, { tags: [] });
    expect((await form(session)).hasDraft).toBe(false);
  });
});

describe('photos', () => {
  async function retaken() {
    const session = await openTestSession();
    const first = await takePhoto(session);
    await saveDay(session, TODAY, FIELDS, NOW);
    return { session, first, second: await takePhoto(session, 200) };
  }

  test('a retake replaces the old files only once it is saved', async () => {
    const { session, first, second } = await retaken();
    expect(await opens(session, first)).toBe(true);
    await saveDay(session, TODAY, FIELDS, NOW);
    expect((await day(session)).photos).toMatchObject([second]);
    expect([await opens(session, first), await opens(session, second)]).toEqual([false, true]);
  });

  test('an abandoned retake leaves the saved photo', async () => {
    const { session, first, second } = await retaken();
    await discardDraft(session, TODAY);
    expect((await day(session)).photos).toMatchObject([first]);
    expect([await opens(session, first), await opens(session, second)]).toEqual([true, false]);
  });

  test('deleting a day removes its photo and its draft’s', async () => {
    const { session, first, second } = await retaken();
    await deleteDay(session, TODAY);
    expect([await opens(session, first), await opens(session, second)]).toEqual([false, false]);
  });

  test('the overlay is the latest earlier photo of the same angle', async () => {
    const { diary } = await openTestSession({
      seed: {
        entries: [
          { date: '2027-01-01', score: 1, photos: ['front'] },
          { date: '2027-01-02', score: 1, photos: ['front'] },
          { date: '2027-01-03', score: 1, photos: ['left'] },
          { date: '2027-01-05', score: 1, photos: ['front'] },
          { date: '2027-01-06', score: 1, photos: ['front', 'right'] },
        ],
      },
    });
    const before = (angle) =>
      diary.read((db) => findPhotoBeside(db, angle, 'before', '2027-01-05'));
    expect((await before('front')).date).toBe('2027-01-02');
    expect(await before('right')).toBeNull();
  });
});

test('no stored file holds a note or any 32 bytes of a photo, raw or as base64', async () => {
  const session = await openTestSession();
  const shot = await takePhoto(session);
  await saveDay(session, TODAY, { ...FIELDS, note: 'marmalade-on-the-left-cheek' }, NOW);
  await write(session, { note: 'gooseberry-in-an-unsaved-draft' });

  const photo = Buffer.from(await session.diary.files.read(shot.filePath));
  const secrets = [Buffer.from('marmalade-on-the-left'), Buffer.from('gooseberry-in-an-unsaved')];
  for (let start = 0; start + 32 <= photo.length; start += 32) {
    secrets.push(photo.subarray(start, start + 32));
  }
  // Base64 reads differently at each of three offsets.
  const spellings = secrets.flatMap((secret) => [
    secret,
    ...[0, 1, 2].map((skip) => secret.subarray(skip).toString('base64').slice(0, -4)),
  ]);
  const stored = readdirSync(session.folder, { recursive: true, withFileTypes: true })
    .filter((file) => file.isFile())
    .map((file) => readFileSync(join(file.parentPath, file.name)));

  expect(secrets.length).toBeGreaterThan(100);
  expect(stored.length).toBeGreaterThanOrEqual(3);
  expect(spellings.filter((text) => stored.some((file) => file.includes(text)))).toEqual([]);
});
