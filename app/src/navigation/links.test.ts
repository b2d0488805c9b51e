import { setClock } from '@skin-diary/stand-ins/testing/clock';
import { parseDay } from './links';

test.each(['1970-01-01', '2028-02-29', '2199-12-31'])('a link to %s opens that day', (day) => {
  expect(parseDay(day)).toBe(day);
});

test.each(['', 'soon', '2027-02-29', '0000-01-01', '1969-12-31', '9999-12-31'])(
  'a link to “%s”, which the calendar can’t show, opens today',
  (text) => {
    setClock('2027-01-21T09:41');
    expect(parseDay(text)).toBe('2027-01-21');
  },
);
