import { setClock } from '@skin-diary/stand-ins/testing/clock';
import { parseDay, PERIOD, readQuery } from './links';

const TODAY = '2027-01-21';

beforeEach(() => void setClock(`${TODAY}T09:41`));

test.each(['1970-01-01', '2028-02-29', '2199-12-31'])('a link to %s opens that day', (day) => {
  expect(parseDay(day)).toBe(day);
});

test.each(['', 'soon', '2027-02-29', '0000-01-01', '1969-12-31', '9999-12-31'])(
  'a link to “%s”, which the calendar can’t show, opens today',
  (text) => expect(parseDay(text)).toBe(TODAY),
);

test('a period ends today at the latest', () => {
  expect([PERIOD.from('2020-01-01'), PERIOD.to('2027-01-30')]).toEqual(['2020-01-01', TODAY]);
});

test.each([
  [
    { from: ['2020-01-01', '2020-01-05'], to: '2020-01-09' },
    { from: '2020-01-01', to: '2020-01-09' },
  ],
  [{ from: [null, '2020-01-05'] }, { from: '2020-01-05' }],
  [{ from: null, to: [null, null] }, {}],
  [{ utm_source: 'mail', constructor: ['a', 'b'] }, {}],
])('the query %j reads as %j', (params, read) => {
  expect(readQuery(params, PERIOD)).toEqual(read);
});

test('a repeated parameter is checked like a single one', () => {
  expect(readQuery({ to: ['soon', '2020-01-05'] }, PERIOD)).toEqual({ to: TODAY });
});
