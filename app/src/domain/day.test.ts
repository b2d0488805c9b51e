import fc from 'fast-check';
import { addDays, daysBetween, daysIn, lastDays, rangeLength, weekdayOf } from './day';
import { createFormat } from './format';

const days = fc.integer({ min: -20_000, max: 20_000 }).map((count) => addDays('2027-01-07', count));

test('the last 28 days are today and the 27 before', () => {
  const range = lastDays(28, '2027-01-07');
  expect(range).toEqual({ from: '2026-12-11', to: '2027-01-07' });
  expect(rangeLength(range)).toBe(28);
});

test('a range runs through a leap day and includes both ends', () => {
  expect(daysIn({ from: '2028-02-28', to: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test('weekdays count from Monday', () => {
  expect(daysIn(lastDays(7, '2027-01-10')).map(weekdayOf)).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test('adding days and counting them agree, and later days sort later', () => {
  fc.assert(
    fc.property(days, fc.integer({ min: 1, max: 4000 }), (day, count) => {
      const later = addDays(day, count);
      expect(daysBetween(day, later)).toBe(count);
      expect(later > day).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each([
  ['en-GB', true, '3 Jun 2027', '17:50'],
  ['en-US', false, 'Jun 3, 2027', '5:50 PM'],
])('%s writes dates and times its own way', (tag, uses24HourClock, day, time) => {
  const format = createFormat({ tag, uses24HourClock });
  expect(format.day('2027-06-03')).toBe(day);
  expect(format.time('17:50').replace(/\s/g, ' ')).toBe(time);
});
