import { chooseOrder, isDate, readDate, readTime } from './dates';

test.each([
  '2026-03-01',
  '20260301',
  '2026/3/1',
  '2026年3月1日',
  '２０２６－０３－０１',
  '2026-03-01T23:30:00.000-08:00',
  '2026-03-01 0:15',
  '1 Mar 2026',
  '01-Mar-26',
  'Sunday, March 1st, 2026 at 9:05\u202fPM',
  '1. März 2026',
  '1 de marzo de 2026',
  '46082',
])('%s is 1 March 2026 in any order', (cell) => {
  expect(Object.values(readDate(cell))).toEqual(Array(3).fill('2026-03-01'));
});

test.each([
  '',
  '3',
  '7.5',
  '2026',
  'Total',
  '2026-02-29',
  '2026-13-01',
  '31/04/2026',
  '13-Dec',
  'March 2026',
  '1/2/3',
  '1-3 March',
  '1-3 March 2026',
  '2026-03-01,4',
])('%j is no date', (cell) => expect(isDate(cell)).toBe(false));

test.each([
  [['03/04/2026', '13/04/2026'], 'dmy'],
  [['3/4/26', '4/13/26', 'Total'], 'mdy'],
  [['01.01.2026', '2026-04-03'], 'dmy'],
  [['03/04/2026', '05/04/2026'], null],
  [['13/04/2026', '04/14/2026'], null],
  [['26-12-13', '26-12-14'], null],
])('the order of %j is %s', (cells, settled) => {
  const choice = chooseOrder(cells.map((cell) => ({ cell, readings: readDate(cell) })));
  expect(choice.settled).toBe(settled);
  if (!settled) expect(choice.example.cell).toBe(cells[0]);
});

test('times of day', () => {
  const times = ['21:05', '9:05 pm', '12:10 AM', '12:10\u202fp.m.', 'late'];
  expect(times.map(readTime)).toEqual([1265, 1265, 10, 730, null]);
});
