import { createFormat } from './format';

test.each(['fa-IR', 'th-TH', 'ar-SA-u-ca-islamic-umalqura', 'en-US-u-ca-hebrew'])(
  'in %s, names and numbers belong to the calendar that the grid shows',
  (locale) => {
    const format = createFormat(locale);
    const year = new Intl.NumberFormat(locale, { useGrouping: false }).format(2027);
    expect(format.day('2027-01-01', 'monthYear')).toBe(format.day('2027-01-31', 'monthYear'));
    expect(format.day('2027-01-21')).toContain(year);
    expect(format.instant('2027-01-21T12:00:00Z')).toContain(year);
  },
);
