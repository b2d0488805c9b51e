import { makeJpeg, openTestSession } from '@skin-diary/stand-ins/testing';
import { dumpDiary } from '@/storage/testing/dump';
import { copyOf, expectOldOrNew } from '@/storage/testing/faults';
import { openVault } from '@/storage/vault';
import { draftPhoto } from './draft';
import { deleteDay, saveDay } from './journal';

const DATE = '2027-01-06';
const NOW = new Date('2027-01-07T12:00:00Z');
const FIELDS = { score: 5, tags: ['stress'], productIds: [], note: 'Retaken' };

const size = { width: 30, height: 40 };
const jpeg = Buffer.from(makeJpeg(size, (x, y) => [8 * x, 6 * y, 0]));
const picture = { ...size, uri: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
const retake = (session) => draftPhoto(session, DATE, { picture, angle: 'front', takenAt: NOW });

/** A new photo's id is random. */
function withAnyDraftIds(dump) {
  const anyId = (shot) => ({ ...shot, id: expect.any(String) });
  return {
    ...dump,
    drafts: dump.drafts.map((draft) => ({ ...draft, photos: draft.photos.map(anyId) })),
  };
}

test.each([
  ['retaking a photo', async () => {}, retake],
  ['saving a retaken day', retake, (session) => saveDay(session, DATE, FIELDS, NOW)],
  ['deleting a day', retake, (session) => deleteDay(session, DATE)],
])(
  'a fault at any write of %s leaves a whole diary and no stray file',
  async (_, prepare, change) => {
    const phone = await openTestSession({
      seed: { entries: [{ date: DATE, score: 2, photos: ['front'] }] },
    });
    await prepare(phone);
    async function act(device, arm) {
      const diary = await openVault(device);
      arm();
      await change({ device, diary });
      return diary;
    }

    const unharmed = await copyOf(phone);
    const after = withAnyDraftIds(await dumpDiary(await act(unharmed.device, () => {})));
    unharmed.dispose();
    const writes = await expectOldOrNew(phone, act, {
      before: await dumpDiary(phone.diary),
      after,
    });
    expect(writes).toContain('COMMIT');
  },
  120_000,
);
