import { setTimeZone } from '@skin-diary/stand-ins/testing/clock';
import fc from 'fast-check';
import { minutesAsleep, nightEndingOn } from './sleep';

/** "06 23:00" is 23:00 on 6 January. */
const at = (time) => new Date(`2027-01-${time.replace(' ', 'T')}`).getTime();
const minutes = (...spans) =>
  minutesAsleep(
    spans.map(([start, end]) => ({ start: at(start), end: at(end) })),
    nightEndingOn('2027-01-07'),
  );

test('a phone and a watch that overlap give their union', () => {
  expect(minutes(['06 23:00', '07 03:40'], ['06 23:00', '07 06:05'])).toBe(425);
});

test('time awake between two stretches doesn’t count', () => {
  expect(minutes(['07 04:00', '07 07:00'], ['06 23:00', '07 03:00'])).toBe(420);
});

test('only sleep from 18:00 to 14:00 belongs to the night', () => {
  expect(minutes(['06 17:00', '06 18:30'], ['07 13:45', '07 15:00'])).toBe(45);
  expect(minutes(['06 15:00', '06 18:00'], ['07 14:00', '07 16:00'])).toBeNull();
});

test('no sleep is empty, never zero', () => {
  expect(minutes()).toBeNull();
  expect(minutes(['07 06:00', '07 01:00'])).toBeNull();
});

test.each([
  ['2027-03-27', '2027-03-28', 420],
  ['2027-10-30', '2027-10-31', 540],
])(
  '23:00 on %s to 07:00 on %s in Berlin, across a clock change, is %i minutes',
  (eve, day, total) => {
    setTimeZone('Europe/Berlin');
    const sleep = { start: Date.parse(`${eve}T23:00`), end: Date.parse(`${day}T07:00`) };
    expect(minutesAsleep([sleep], nightEndingOn(day))).toBe(total);
  },
);

test('any intervals give the number of minutes that at least one of them covers', () => {
  const night = nightEndingOn('2027-01-07');
  const minute = fc.integer({ min: -120, max: 1320 });
  fc.assert(
    fc.property(fc.array(fc.tuple(minute, minute)), (spans) => {
      const covered = Array.from({ length: 1200 }).filter((_, index) =>
        spans.some(([start, end]) => start <= index && index < end),
      );
      const moment = (offset) => night.from.getTime() + offset * 60_000;
      const intervals = spans.map(([start, end]) => ({ start: moment(start), end: moment(end) }));
      expect(minutesAsleep(intervals, night)).toBe(covered.length || null);
    }),
    { seed: 7 },
  );
});
