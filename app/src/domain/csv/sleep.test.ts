import { addDays } from '../day';
import { readCsv } from './testing/read';

function read(cells, answers = {}, name = 'Hours slept') {
  const rows = cells.map((cell, index) => `${addDays('2026-01-01', index)};1;${cell}`);
  const file = readCsv([`date;itch;${name}`, ...rows].join('\n'), answers);
  return { ...file, minutes: file.days.map(({ sleepMinutes }) => sleepMinutes) };
}

test.each([
  ['7.30 6.45 8.15 7.05', [450, 405, 495, 425]],
  ['7,30 6,45 8 8,15 7:20', [450, 405, 480, 495, 440]],
  ['7.30h 6.45h 8.15h', [450, 405, 495]],
  ['7.3 6.45 8.15 7.5', [450, 405, 495, 470]],
  ['7.5 6.25 8', [450, 375, 480]],
  ['7.50 6.75 8.00', [450, 405, 480]],
  ['7.3 6.8 7.6 8.9', [438, 408, 456, 534]],
  ['7.30 6.45 7.83 6.67 8.92', [438, 387, 470, 400, 535]],
  ['0.3125 0.333333333 0.25 8h', [450, 480, 360, 480]],
  ['0.5h 0.75h 2h', [30, 45, 120]],
])('the column %s settles how it is written', (column, minutes) => {
  expect(read(column.split(' '))).toMatchObject({ minutes, issues: [] });
});

test.each([
  ['7.30 8 6.30', '7.30'],
  ['7.1 7.2 6.4', '7.1'],
  ['7.12 6.37 8.51', '7.12'],
  ['7.5 6.5 7.30', '7.30'],
  ['7.30 6.45 8.15 7.65', '7.30'],
  [`${'7.30 6.45 8.15 '.repeat(9)}7.60 7.75 6.90`, '7.30'],
])('the column %s waits for an answer', (column, example) => {
  const { survey, mapping } = read(column.split(' '));
  expect([mapping.notation, survey.sleep.example]).toEqual([null, example]);
});

test('the answer holds for the whole column, and a value that doesn’t fit it is listed', () => {
  const cells = ['7.30', '8', '7.65', '7.5'];
  expect(read(cells, { notation: 'decimal' }).minutes).toEqual([438, 480, 459, 450]);
  expect(read(cells, { notation: 'clock' })).toMatchObject({
    minutes: [450, 480],
    issues: [
      { line: 4, reason: '“7.65” isn’t a length of sleep in hours and minutes, like 7.30.' },
      { line: 5 },
    ],
  });
});

test.each(['7:30:00', '7:30:00 AM', '7:30:00.000', '7h 30m 0s', '7 hrs, 30 mins', '7h30'])(
  '%s is 450 minutes',
  (cell) => expect(read([cell]).minutes).toEqual([450]),
);

test.each(['11:30 PM', '12:30 AM', 'h', '-7'])('%s is no length of sleep', (cell) => {
  expect(read([cell]).issues).toHaveLength(1);
});

test.each([
  ['Sleep (hours.minutes)', '7.30', 450],
  ['Sleep (hh:mm)', '7:30', 450],
  ['Sleep', '450', 450],
  ['Sleep latency (min)', '20', null],
  ['Deep sleep (h)', '1', null],
])('“%s” of %s', (name, cell, minutes) => {
  expect(read([cell], { notation: 'clock' }, name).minutes).toEqual([minutes]);
});
