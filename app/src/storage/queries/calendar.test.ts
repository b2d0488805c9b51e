import { openTestSession } from '@skin-diary/stand-ins/testing';
import { findFirstDate, findNeighbours, listGlances } from './calendar';

const open = () =>
  openTestSession({
    seed: {
      entries: [
        { date: '2027-02-01', score: 5 },
        { date: '2027-01-31', score: 3 },
        { date: '2027-01-01', score: 2, photos: ['front', 'left'] },
        { date: '2025-12-31', score: 1 },
      ],
    },
  });

test('a range includes both ends, with one row a day however many photos it has', async () => {
  const { diary } = await open();
  expect(
    await diary.read((db) => listGlances(db, { from: '2027-01-01', to: '2027-01-31' })),
  ).toEqual([
    { date: '2027-01-01', score: 2, hasPhoto: true },
    { date: '2027-01-31', score: 3, hasPhoto: false },
  ]);
});

test.each([
  ['2027-01-01', '2025-12-31', '2027-01-31'],
  ['2027-01-15', '2027-01-01', '2027-01-31'],
  ['2025-12-31', null, '2027-01-01'],
  ['2027-02-01', '2027-01-31', null],
])('the logged days beside %s are %s and %s', async (date, previous, next) => {
  const { diary } = await open();
  expect(await diary.read((db) => findNeighbours(db, date))).toEqual({ previous, next });
});

test('the first date is the earliest, and an empty diary has none', async () => {
  expect(await (await open()).diary.read(findFirstDate)).toBe('2025-12-31');
  expect(await (await openTestSession()).diary.read(findFirstDate)).toBeNull();
});
