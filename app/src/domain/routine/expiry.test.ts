import { countdownText, expiryOf } from './expiry';

test.each([
  ['2027-01-07', 6, '2027-07-07'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2026-08-31', 6, '2027-02-28'],
  ['2028-02-29', 36, '2031-02-28'],
])('opened on %s with %i months expires on %s', (openedDate, paoMonths, date) => {
  expect(expiryOf({ openedDate, paoMonths }, openedDate)).toMatchObject({ date, elapsed: 0 });
});

test.each([
  ['2027-06-22', 'fresh', '15 days left'],
  ['2027-06-23', 'expiring', '14 days left'],
  ['2027-07-06', 'expiring', '1 day left'],
  ['2027-07-07', 'expiring', 'Expires today'],
  ['2027-07-08', 'expired', 'Expired yesterday'],
  ['2027-07-12', 'expired', 'Expired 5 days ago'],
])('on %s it is %s: %s', (today, state, text) => {
  const expiry = expiryOf({ openedDate: '2027-01-07', paoMonths: 6 }, today)!;
  expect([expiry.state, countdownText(expiry)]).toEqual([state, text]);
});
