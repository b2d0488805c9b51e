import fc from 'fast-check';
import { addDays, isWithin, lastDays, rangeLength } from '../day';
import { TAGS } from '../entry';
import { createFormat } from '../format';
import { meanText } from '../score';
import { isLongReport, reportRangeOf } from './range';
import { periodReport } from './report';
import { summaryText } from './wording';

const FIRST = '2027-12-10';
const format = createFormat({ tag: 'en-GB', uses24HourClock: true });

const slot = fc.option(
  fc.record({
    score: fc.integer({ min: 1, max: 5 }),
    tags: fc.subarray([...TAGS]),
    productIds: fc.subarray(['gel']),
  }),
  { freq: 3 },
);
const blank = { note: '', photos: [], humidityPct: null, uvIndex: null, sleepMinutes: null };
const daysFrom = (first, slots) =>
  slots.flatMap((day, index) => (day ? { ...blank, ...day, date: addDays(first, index) } : []));

const reports = fc
  .record({
    pairs: fc.array(fc.tuple(slot, slot), { minLength: 1, maxLength: 60, size: 'max' }),
    start: fc.integer({ min: -20, max: 70 }),
    lasts: fc.option(fc.nat(40)),
  })
  .map(({ pairs, start, lasts }) => {
    const startDate = addDays(FIRST, start);
    const endDate = lasts === null ? null : addDays(startDate, lasts);
    const [now, before] = [0, 1].map((side) => pairs.map((pair) => pair[side]));
    return periodReport(
      { from: FIRST, to: addDays(FIRST, pairs.length - 1) },
      {
        days: daysFrom(FIRST, now),
        earlier: daysFrom(addDays(FIRST, -pairs.length), before),
        products: [{ id: 'gel', name: 'Gel', startDate, endDate, deletedAt: null }],
        periods: [],
      },
    );
  });

const always = (check) => () => fc.assert(fc.property(reports, check), { seed: 4, numRuns: 300 });
const sum = (values) => values.reduce((total, value) => total + value, 0);
const scoresIn = (days, range) =>
  days.filter(({ date }) => isWithin(date, range)).map(({ score }) => score);

test(
  'the spread accounts for every logged day, the mean and the good days',
  always(({ spread, logged, length, mean, good }) => {
    expect(sum(spread.map(({ count }) => count))).toBe(logged);
    expect(logged).toBeLessThanOrEqual(length);
    expect(sum(spread.map(({ score, count }) => score * count))).toBeCloseTo((mean ?? 0) * logged);
    expect(spread[0].count + spread[1].count).toBe(good);
  }),
);

test(
  'no run of days is calmer than the calmest stretch, or more intense than the most intense',
  always(({ stretches, days, length }) => {
    const width = length < 21 ? 3 : 7;
    const means = [];
    for (let end = width - 1; end < length; end++) {
      const scores = scoresIn(days, lastDays(width, addDays(FIRST, end)));
      if (scores.length > width / 2) means.push(sum(scores) / scores.length);
    }
    if (!stretches) return void expect(new Set(means.map(meanText)).size).toBeLessThan(2);

    expect(stretches.calmest.mean).toBe(Math.min(...means));
    expect(stretches.mostIntense.mean).toBe(Math.max(...means));
    for (const stretch of Object.values(stretches)) {
      const scores = scoresIn(days, stretch);
      expect(stretch).toMatchObject({ logged: scores.length, mean: sum(scores) / scores.length });
      expect(rangeLength(stretch)).toBeLessThanOrEqual(width);
    }
  }),
);

test(
  'a course stays inside the period, and is listed on no more days than were logged',
  always(({ courses, range, days }) => {
    for (const course of courses) {
      expect([course.from, course.to].every((day) => isWithin(day, range))).toBe(true);
      expect(course.logged).toBe(scoresIn(days, course).length);
      expect(course.listed).toBeLessThanOrEqual(course.logged);
    }
  }),
);

test(
  'the text is whole, agrees in number, and neither judges nor explains',
  always((report) => {
    const text = summaryText(report, format);
    expect(text).not.toMatch(/undefined|null|NaN|—/);
    expect(text).not.toMatch(/(?<![\d.])1 (logged )?days|(?<![\d.])1 of \d+ days were/);
    expect(text).not.toMatch(/better|worse|improv|bad day|trigger|cause|should|taken|adherence/i);
  }),
);

test(
  'the stated change is the difference of the two averages as they are shown',
  always((report) => {
    const [, size = 0, way] =
      summaryText(report, format).match(/(\d\.\d) (lower|higher) than in/) ?? [];
    if (report.length === 1 || report.mean === null || report.previous.mean === null) return;
    const difference = Number(meanText(report.mean)) - Number(meanText(report.previous.mean));
    expect(way === 'lower' ? -size : +size).toBeCloseTo(difference);
  }),
);

test('30 days are free and 31 to 365 are paid; 366 are not for sale', () => {
  const paid = [1, 30, 31, 365, 366].filter((days) => isLongReport(lastDays(days, FIRST)));
  expect(paid).toEqual([31, 365]);
});

test.each([
  [undefined, '2027-11-11', FIRST],
  [{ from: '2027-12-01' }, '2027-12-01', FIRST],
  [{ to: '2027-06-30' }, '2027-06-01', '2027-06-30'],
  [{ from: '2027-12-01', to: '2030-01-01' }, '2027-12-01', FIRST],
])('a link with %j opens %s to %s', (asked, from, to) => {
  expect(reportRangeOf(asked, FIRST)).toEqual({ from, to });
});
