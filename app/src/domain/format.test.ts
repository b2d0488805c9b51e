import { createFormat } from './format';

test.each(['fa-IR', 'th-TH', 'ar-SA-u-ca-islamic-umalqura', 'en-US-u-ca-hebrew'])(
  'in %s, names and numbers belong to the calendar that the grid shows',
  (locale) => {
    const format = createFormat({ tag: locale });
    const year = new Intl.NumberFormat(locale, { useGrouping: false }).format(2027);
    expect(format.day('2027-01-01', 'monthYear')).toBe(format.day('2027-01-31', 'monthYear'));
    expect(format.day('2027-01-21')).toContain(year);
    expect(format.instant('2027-01-21T12:00:00Z')).toContain(year);
  },
);

test.each([
  ['en-US', true, '17:50', '17:50'],
  ['en-US', true, '00:30', '00:30'],
  ['en-GB', false, '17:50', '5:50 pm'],
  ['en-GB', false, '00:30', '12:30 am'],
  ['en-GB', false, '12:05', '12:05 pm'],
])('in %s with the 24-hour switch %s, %s reads %s', (tag, uses24HourClock, time, text) => {
  const format = createFormat({ tag, uses24HourClock });
  const instant = new Date(`2027-01-21T${time}`).toISOString();
  expect(format.time(time).replace(/\s/g, ' ')).toBe(text);
  expect(format.instant(instant).replace(/\s/g, ' ')).toBe(`${format.day('2027-01-21')}, ${text}`);
});
