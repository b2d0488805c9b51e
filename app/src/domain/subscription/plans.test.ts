import { setTimeZone } from '@skin-diary/stand-ins/testing/clock';
import { createFormat } from '../format';
import { annualSaving, offerText, subscriptionText } from './plans';

const monthly = { type: 'monthly', displayPrice: '4,99 €', amount: 4.99, trialDays: null };
const annual = { type: 'annual', displayPrice: '35,99 €', amount: 35.99, trialDays: 7 };

test('the offer names a trial only when there is one', () => {
  expect(offerText(annual)).toBe('Free for 7 days, then 35,99 € a year. Renews until you cancel.');
  expect(offerText(monthly)).toBe('4,99 € a month. Renews until you cancel.');
});

test('a saving is rounded down, and claimed only when it is real', () => {
  expect(annualSaving([monthly, annual])).toBe(39);
  expect(annualSaving([monthly, { ...annual, amount: 60 }])).toBeNull();
  expect(annualSaving([annual])).toBeNull();
});

test.each([
  ['2027-06-10T12:00:00Z', 'Annual plan, renews or ends 10 Jun 2027'],
  ['2027-04-10T12:00:00Z', 'Annual plan'],
  [null, 'Annual plan'],
])('a subscription confirmed in May with the date %s reads "%s"', (expiresAt, text) => {
  setTimeZone('Europe/London');
  const entitlement = {
    isPro: true,
    productType: 'annual',
    expiresAt,
    checkedAt: '2027-05-01T12:00:00Z',
  };
  expect(subscriptionText(entitlement, createFormat({ tag: 'en-GB', uses24HourClock: true }))).toBe(
    text,
  );
});
