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
  'Sun Mar 01 2026 21:05:12 GMT+0100 (Central European Standard Time)',
  '1 mars 2026 à 21h05',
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
  [['03/04/2026', '13/04/2026', '14/04/2026', '15/04/2026'], 'dmy'],
  [['3/4/26', '4/13/26', '4/20/26', '4/27/26', 'Total'], 'mdy'],
  [['04/04/2026', '04/13/2026'], 'mdy'],
  [['03/01/2026', '03/02/2026', '30/03/2026', '03/04/2026'], null],
  [['01/03/2026', '02/13/2026', '03/30/2026', '04/03/2026'], null],
  [['12/01/2026', '13/02/2026', '13/03/2026', '13/04/2026'], null],
  [['29-04-26', '30-04-26', '31-04-26'], null],
  [['01.01.2026', '2026-04-03'], 'dmy'],
  [['03/04/2026', '05/04/2026'], null],
  [['13/04/2026', '04/14/2026'], null],
  [['26-12-13', '26-12-14'], null],
])('the order of %j is %s', (cells, settled) => {
  const choice = chooseOrder(cells.map((cell) => ({ cell, readings: readDate(cell) })));
  expect(choice.settled).toBe(settled);
  if (!settled) expect(choice.example.cell).toBe(cells[0]);
});

test.each(['13.3.2026 21.05', '13.3.2026 klo 21.05.00', '13/03/2026 21h05'])(
  '%s is a day and a time',
  (cell) => expect([readDate(cell).dmy, readTime(cell)]).toEqual(['2026-03-13', 1265]),
);

test('times of day', () => {
  const times = [
    '21:05',
    '9:05 pm',
    '12:10 AM',
    '12:10\u202fp.m.',
    '21.05',
    '21h05',
    '21.05.2026',
    'late',
  ];
  expect(times.map(readTime)).toEqual([1265, 1265, 10, 730, 1265, 1265, null, null]);
});
