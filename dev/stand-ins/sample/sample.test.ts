import { addDays } from '@/domain/day';
import { isActiveOn } from '@/domain/routine/product';
import { openTestSession } from '../testing';
import { sampleDiary } from '.';

const TODAY = '2027-01-21';

test.each([1, 7, 44, 400])('a diary of %i days spans them and ends yesterday', (days) => {
  const { entries, periods } = sampleDiary(days, TODAY);
  expect([entries[0].date, entries.at(-1).date]).toEqual([addDays(TODAY, -days), '2027-01-20']);
  expect(periods.filter(({ endDate }) => endDate >= TODAY)).toEqual([]);
});

test('short and long diaries end alike, so that benchmarks compare the same screens', () => {
  const short = sampleDiary(30, TODAY).entries;
  expect(sampleDiary(500, TODAY).entries.slice(-short.length)).toEqual(short);
});

test('its records are valid, and each day lists only products in use that day', async () => {
  const sample = sampleDiary(130, TODAY);
  const entries = sample.entries.map((entry) => ({ ...entry, photos: [] }));
  const { seeded } = await openTestSession({ seed: { ...sample, entries } });
  expect(new Set(seeded.entries.map(({ score }) => score)).size).toBe(5);
  for (const { date, productIds } of seeded.entries) {
    const inUse = seeded.products.filter((product) => isActiveOn(product, date));
    expect(inUse.map(({ id }) => id)).toEqual(expect.arrayContaining(productIds));
  }
});
