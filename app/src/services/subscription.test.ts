import { openTestSession } from '@skin-diary/stand-ins/testing';
import { setClock } from '@skin-diary/stand-ins/testing/clock';
import { isPaidOpen } from '@/domain/subscription/access';
import { readSettings } from '@/storage/queries/settings';
import { loadPlans, purchasePlan, refreshEntitlement, restorePurchases } from './subscription';

const isOpen = async ({ diary }) =>
  isPaidOpen((await diary.read(readSettings)).entitlement, new Date());

async function isOpenAt(session, moment) {
  setClock(moment);
  await refreshEntitlement(session);
  return isOpen(session);
}

const UNTIL_10_MAY = { plan: 'monthly', expiresAt: '2027-05-10T12:00:00.000Z' };

async function subscriber() {
  const session = await openTestSession({ controls: { subscription: UNTIL_10_MAY } });
  expect(await isOpenAt(session, '2027-05-01T12:00Z')).toBe(true);
  return session;
}

test.each([
  ['succeed', 'purchased', true],
  ['cancel', 'cancelled', false],
  ['pending', 'pending', false],
])('a purchase set to %s is %s', async (purchaseOutcome, result, open) => {
  const session = await openTestSession({ controls: { purchaseOutcome } });
  expect(await purchasePlan(session, 'annual')).toBe(result);
  expect(await isOpen(session)).toBe(open);
});

test('a failed purchase says so and grants nothing', async () => {
  const session = await openTestSession({ controls: { purchaseOutcome: 'fail' } });
  await expect(purchasePlan(session, 'annual')).rejects.toThrow('couldn’t complete the purchase');
  expect(await isOpen(session)).toBe(false);
});

test('a purchase that the store can’t confirm at once opens at the next check', async () => {
  const session = await openTestSession();
  jest.spyOn(session.device.billing, 'getEntitlement').mockRejectedValueOnce(new Error('Dropped'));
  expect(await purchasePlan(session, 'annual')).toBe('unconfirmed');
  expect(await isOpen(session)).toBe(false);
  await refreshEntitlement(session);
  expect(await isOpen(session)).toBe(true);
});

test('an unreachable store sells and restores nothing', async () => {
  const session = await openTestSession({ controls: { storeReachable: false } });
  await expect(loadPlans(session)).rejects.toThrow('The store can’t be reached');
  await expect(restorePurchases(session)).rejects.toThrow('The store can’t be reached');
  expect(await isOpen(session)).toBe(false);
});

test('restoring opens the paid features only if the account has a subscription', async () => {
  const session = await openTestSession();
  setClock('2027-05-01T12:00Z');
  expect([await restorePurchases(session), await isOpen(session)]).toEqual([false, false]);
  session.controls.set({ restorable: UNTIL_10_MAY });
  expect([await restorePurchases(session), await isOpen(session)]).toEqual([true, true]);
});

test('online, a subscription locks as soon as the store says it has ended', async () => {
  expect(await isOpenAt(await subscriber(), '2027-05-10T12:01Z')).toBe(false);
});

test('a refund locks it before its date', async () => {
  const session = await subscriber();
  session.controls.set({ subscription: null });
  expect(await isOpenAt(session, '2027-05-02T12:00Z')).toBe(false);
});

test('offline, the cache holds until three days past the date', async () => {
  const session = await subscriber();
  session.controls.set({ airplaneMode: true });
  expect(await isOpenAt(session, '2027-05-13T11:59Z')).toBe(true);
  expect(await isOpenAt(session, '2027-05-13T12:01Z')).toBe(false);
});

test.each([
  ['in a grace period', UNTIL_10_MAY.expiresAt],
  ['without a date', null],
])('the store’s yes holds %s', async (_, expiresAt) => {
  const session = await subscriber();
  session.device.billing.getEntitlement = async () => ({
    isPro: true,
    productType: 'monthly',
    expiresAt,
  });
  expect(await isOpenAt(session, '2027-05-24T12:00Z')).toBe(true);
});

test('a slow answer from before a purchase doesn’t undo it', async () => {
  const session = await openTestSession();
  let answer;
  jest
    .spyOn(session.device.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const slow = refreshEntitlement(session);
  await purchasePlan(session, 'annual');
  answer({ isPro: false, productType: 'none', expiresAt: null });
  await slow;
  expect(await isOpen(session)).toBe(true);
});
