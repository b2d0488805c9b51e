import { rangeAroundStart, sidesOfStart } from './around-start';
import { aProduct } from './testing/routine';

const startDate = '2026-12-15';

test.each([
  ['the chosen weeks', null, '2027-03-01', '2026-12-28'],
  ['today', null, '2026-12-20', '2026-12-20'],
  ['the end date', '2026-12-17', '2027-03-01', '2026-12-17'],
  ['a start that lies ahead after a flight', null, '2026-12-14', startDate],
])('the range ends with %s', (_, endDate, today, to) => {
  expect(rangeAroundStart(aProduct({ startDate, endDate }), 2, today)).toEqual({
    from: '2026-12-01',
    to,
  });
});

test('the start date counts as since, and a side without entries has no average', () => {
  const days = [
    { date: startDate, score: 2 },
    { date: '2026-12-20', score: 5 },
  ] as const;
  expect(sidesOfStart({ from: '2026-12-01', to: '2026-12-20' }, startDate, days)).toMatchObject({
    before: { length: 14, logged: 0, mean: null },
    since: { length: 6, logged: 2, good: 1, mean: 3.5 },
  });
});
