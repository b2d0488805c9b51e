import { createFormat } from '../format';
import { nextReminderText, reminderFieldsSchema, WEEKDAYS, weekdaysText } from './reminder';
import { aProduct, aReminder } from './testing/routine';

const format = createFormat({ tag: 'en-GB', uses24HourClock: true });

test('times and weekdays are saved in order, each once', () => {
  const reminder = aReminder(aProduct(), { times: ['21:00', '08:00', '21:00'], weekdays: [7, 1] });
  expect(reminderFieldsSchema.parse(reminder)).toMatchObject({
    times: ['08:00', '21:00'],
    weekdays: [1, 7],
  });
});

test('weekdays are listed from the first day of the locale’s week', () => {
  expect(weekdaysText(format, [1, 7], 1)).toBe('Mon, Sun');
  expect(weekdaysText(format, [1, 7], 7)).toBe('Sun, Mon');
  expect(weekdaysText(format, WEEKDAYS, 7)).toBe('Every day');
});

test.each([
  ['2027-01-07T20:59', 'Next today at 21:00'],
  ['2027-01-07T21:00', 'Next on Monday at 08:00'],
  ['2027-01-10T23:59', 'Next tomorrow at 08:00'],
])('at %s: %s', (now, text) => {
  const repeats = [
    { time: '08:00', weekday: 1 },
    { time: '21:00', weekday: 4 },
  ];
  expect(nextReminderText(format, repeats, new Date(now))).toBe(text);
});
