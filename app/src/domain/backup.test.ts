import { leftOutText, newPasswordSchema, replacementWarning, sizeText } from './backup';
import { createFormat } from './format';

test.each([
  [0, '1 KB'],
  [640_400, '640 KB'],
  [999_600, '1 MB'],
  [12_440_000, '12.4 MB'],
  [999_960_000, '1 GB'],
  [4_120_000_000, '4.1 GB'],
])('%i bytes read as %s', (bytes, text) => expect(sizeText(bytes)).toBe(text));

test('the two passwords must match, however their accents were typed', () => {
  const faults = (password, repeated) =>
    newPasswordSchema.safeParse({ password, repeated }).error?.issues.map(({ path }) => path[0]);
  expect(faults('cr\u00e8me 123', 'cre\u0300me 123')).toBeUndefined();
  expect(faults('skinlog2024', 'skinlog2025')).toEqual(['repeated']);
  expect(faults('short', 'short')).toEqual(['password']);
});

test('the warning names the days that would be lost, and is silent for an empty diary', () => {
  const empty = {
    days: 0,
    photos: 0,
    products: 0,
    reminders: 0,
    periods: 0,
    reports: 0,
    range: null,
  };
  expect(replacementWarning({ contents: empty, daysLost: 0 })).toBeNull();
  expect(replacementWarning({ contents: { ...empty, products: 1 }, daysLost: 0 })).toMatch(
    'erased. This',
  );
  expect(replacementWarning({ contents: { ...empty, days: 9 }, daysLost: 1 })).toMatch(
    '1 logged day that',
  );
  expect(replacementWarning(null)).toMatch('won’t open');
});

test('a long list of unreadable files is cut short', () => {
  const files = Array.from({ length: 7 }, (_, index) => ({
    kind: 'photo',
    date: `2027-01-0${index + 1}`,
  }));
  expect(leftOutText(files, createFormat({ tag: 'en-GB', uses24HourClock: true }))).toMatch(
    /7 files .* 5 Jan 2027 and 2 more\.$/,
  );
});
