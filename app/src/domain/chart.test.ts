import { markLetter, pinsOf, scoreBars, spanOnAxis } from './chart';

const range = { from: '2027-05-01', to: '2027-05-10' };

test('each logged day gets one bar in its own slot, and an unlogged day gets none', () => {
  const days = [
    { date: '2027-05-01', score: 5 },
    { date: '2027-05-04', score: 1 },
    { date: '2027-05-10', score: 5 },
  ];
  const bars = scoreBars(range, days, { width: 20, height: 100 }).flatMap(({ score, path }) =>
    [...path.matchAll(/M([\d.]+) 100v-([\d.]+)/g)].map(([, x, height]) => [score, +x, +height]),
  );
  expect(bars).toEqual([
    [1, 6, 20],
    [5, 0, 100],
    [5, 18, 100],
  ]);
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
  expect([25, 26, 52].map(markLetter)).toEqual(['Z', 'AA', 'BA']);
});
