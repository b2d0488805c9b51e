import { makeJpeg, openTestSession } from '@skin-diary/stand-ins/testing';
import { setTimeZone } from '@skin-diary/stand-ins/testing/clock';
import { placementsOf } from '@/domain/photos/library';
import { changeDraft, readForm } from '../draft';
import { saveDay } from '../journal';
import { pickPictures, placePhoto } from './library';

const DATE = '2027-03-01';
const NOW = new Date('2027-03-05T12:00:00Z');
const SIZE = { width: 80, height: 60 };
const PICTURE = {
  ...SIZE,
  uri: `data:image/jpeg;base64,${Buffer.from(makeJpeg(SIZE, (x, y) => [x, y, 0])).toString('base64')}`,
  exifTime: '2027:03:01 19:30:00',
};

const place = (session, answers) =>
  placePhoto(session, { ...placementsOf([PICTURE], '2027-03-05')[0], ...answers }, NOW);
const formOf = ({ diary }) => diary.read((db) => readForm(db, DATE));

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a photo taken on 1 March at 19:30 goes on 1 March in %s',
  async (zone) => {
    setTimeZone(zone);
    const session = await openTestSession({
      seed: { products: [{ name: 'Balm', startDate: '2027-01-01' }] },
    });
    await place(session, { score: 4 });
    expect((await formOf(session)).saved).toMatchObject({
      score: 4,
      productIds: [],
      photos: [{ angle: 'front', width: 45, height: 60 }],
    });
  },
);

test('a logged day keeps its entry, and its photo unless the person replaces it', async () => {
  const entry = { date: DATE, score: 2, note: 'Dry', tags: ['stress'], humidityPct: 40 };
  const session = await openTestSession({
    seed: { entries: [{ ...entry, photos: ['front', 'left'] }] },
  });
  const [front, left] = (await formOf(session)).saved.photos;
  await expect(place(session, {})).rejects.toThrow('has changed');
  expect((await formOf(session)).saved.photos).toEqual([front, left]);

  await place(session, { score: 5, replaces: true });
  expect((await formOf(session)).saved).toMatchObject({ ...entry, photos: [{ width: 45 }, left] });
  await expect(session.diary.files.read(front.filePath)).rejects.toThrow();
});

test('saving a draft that was already open keeps the photo', async () => {
  const session = await openTestSession();
  await changeDraft(session, DATE, (draft) => ({ ...draft, note: 'Half written' }));
  await place(session, { score: 3 });
  await saveDay(session, DATE, (await formOf(session)).values, NOW);
  expect((await formOf(session)).saved).toMatchObject({
    score: 3,
    note: 'Half written',
    photos: [{ width: 45 }],
  });
});

test('a day that hasn’t come is refused', async () => {
  await expect(place(await openTestSession(), { score: 3, date: '2027-03-09' })).rejects.toThrow(
    'up to today',
  );
});

test('pictures that can’t be opened are counted, or refused when there are no others', async () => {
  const session = await openTestSession();
  const broken = { ...PICTURE, width: 0, height: 0 };
  session.outside.picturesToPick = [broken, PICTURE];
  expect(await pickPictures(session, 30)).toEqual({ pictures: [PICTURE], unreadable: 1 });
  await expect(pickPictures(session, 1)).rejects.toThrow('couldn’t be opened');
});
