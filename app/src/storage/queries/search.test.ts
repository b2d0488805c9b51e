import { openTestSession } from '@skin-diary/stand-ins/testing';
import { daysIn, lastDays } from '@/domain/day';
import { NOTE_LIMIT } from '@/domain/entry';
import { NO_FILTERS, type Search } from '@/domain/search';
import { saveDay } from '@/services/journal';
import type { Diary } from '../diary';
import { searchDays } from './search';

const GEL = '00000000-0000-4000-8000-000000000001';
const BALM = '00000000-0000-4000-8000-000000000002';

const search = (diary: Diary, wanted: Partial<Search>) =>
  diary.read((db) => searchDays(db, { text: '', ...NO_FILTERS, ...wanted }));

describe('a search', () => {
  let diary: Diary;
  beforeAll(async () => {
    ({ diary } = await openTestSession({
      seed: {
        products: [
          { id: GEL, name: 'Gel' },
          { seriesId: GEL, name: 'Gel again' },
          { id: BALM, name: 'Balm' },
        ],
        entries: [
          {
            date: '2027-01-01',
            score: 1,
            note: 'New Crème',
            products: ['Gel'],
            photos: ['front', 'left'],
          },
          { date: '2027-01-02', score: 2, note: 'creme, 10% strength', tags: ['stress'] },
          { date: '2027-01-03', score: 4, note: 'It’s “red”', tags: ['stress', 'poor_sleep'] },
          { date: '2027-01-04', score: 5, note: 'batch_7 \\ ЗУД', products: ['Gel again', 'Balm'] },
          { date: '2027-01-05', score: 4, note: 'batch 7, große Stelle 🔥', photos: ['right'] },
        ],
      },
    }));
  });

  test.each<[Partial<Search>, number[]]>([
    [{ text: 'CREME' }, [2, 1]],
    [{ text: 'cre\u0300me' }, [2, 1]],
    [{ text: ' strength  crème ' }, [2]],
    [{ text: 'зуд' }, [4]],
    [{ text: 'GROSSE 🔥' }, [5]],
    [{ text: '%' }, [2]],
    [{ text: 'batch_7' }, [4]],
    [{ text: '\\' }, [4]],
    [{ text: `it's "red"` }, [3]],
    [{ text: "' OR 1=1 --" }, []],
    [{ scores: [4, 5] }, [5, 4, 3]],
    [{ tags: ['stress'] }, [3, 2]],
    [{ tags: ['stress', 'poor_sleep'] }, [3]],
    [{ seriesIds: [GEL] }, [4, 1]],
    [{ seriesIds: [GEL, BALM] }, [4]],
    [{ seriesIds: ['gone'] }, []],
    [{ hasPhoto: true }, [5, 1]],
    [{ text: 'batch', scores: [4], hasPhoto: true }, [5]],
  ])('for %j finds days %j', async (wanted, days) => {
    expect((await search(diary, wanted)).dates).toEqual(days.map((day) => `2027-01-0${day}`));
  });

  test('takes as many words as the field holds', async () => {
    const words = Array.from({ length: NOTE_LIMIT / 2 }, (_, n) =>
      String.fromCodePoint(0x4e00 + n),
    );
    expect((await search(diary, { text: words.join(' ') })).dates).toEqual([]);
  });
});

test('every match is counted, but only the newest are read in full', async () => {
  const dates = daysIn(lastDays(40, '2027-01-07'));
  const { diary } = await openTestSession({
    seed: { entries: dates.map((date) => ({ date, score: 2 })) },
  });
  const result = await search(diary, { scores: [2] });
  expect(result.dates).toEqual([...dates].reverse());
  expect(result.newest.map(({ date }) => date)).toEqual(dates.slice(-8));
});

test('an edited note is found by its new words only', async () => {
  const date = '2027-01-01';
  const session = await openTestSession({ seed: { entries: [{ date, score: 2, note: 'itchy' }] } });
  const evening = new Date(`${date}T21:00`);
  await saveDay(session, date, { score: 2, note: 'Sèche', tags: [], productIds: [] }, evening);
  expect((await search(session.diary, { text: 'itchy' })).dates).toEqual([]);
  expect((await search(session.diary, { text: 'seche' })).dates).toEqual([date]);
});
