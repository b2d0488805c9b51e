import { dayAt, pinsOf, scoreBars, spanOnAxis } from './chart';
import { letterOf } from './text';

const range = { from: '2027-05-01', to: '2027-05-10' };

const days = [
  { date: '2027-05-01', score: 3 },
  { date: '2027-05-04', score: 1 },
  { date: '2027-05-10', score: 3 },
];

/** For each colour, the days (from 0) in whose slot it is drawn. */
const slotsAt = (width) =>
  Object.fromEntries(
    scoreBars(range, days, { width, height: 100 }).map(({ score, path }) => [
      score,
      [...path.matchAll(/M([\d.]+)/g)].map(([, x]) => Math.floor((10 * x) / width)),
    ]),
  );

test('each logged day gets one bar in its own slot, and an unlogged day gets none', () => {
  expect(slotsAt(300)).toEqual({ 1: [3], 3: [0, 9] });
});

test('thin bars are stacked in layers up to their score, and the gaps stay', () => {
  expect(slotsAt(10)).toEqual({ 1: [0, 3, 9], 2: [0, 9], 3: [0, 9] });
});

test('a finger past either end reads the nearest day', () => {
  expect([-0.2, 0.35, 1].map((fraction) => dayAt(range, fraction))).toEqual(
    days.map(({ date }) => date),
  );
});

test('a span includes both of its ends', () => {
  expect(spanOnAxis(range, { from: '2027-05-06', to: '2027-05-10' })).toEqual({
    start: 0.5,
    size: 0.5,
  });
});

test('marks that would overlap share a pin', () => {
  const marks = ['2027-05-01', '2027-05-01', '2027-05-02', '2027-05-08'];
  expect(pinsOf(range, marks, 100, 30)).toEqual([
    { x: 5, label: 'A–C' },
    { x: 75, label: 'D' },
  ]);
  expect([25, 26, 52].map(letterOf)).toEqual(['Z', 'AA', 'BA']);
});
