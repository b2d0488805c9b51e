import { openTestSession } from '@skin-diary/stand-ins/testing';
import { setClock } from '@skin-diary/stand-ins/testing/clock';
import { isPaidOpen } from '@/domain/subscription/access';
import { readSettings } from '@/storage/queries/settings';
import { refreshEntitlement, restorePurchases } from './subscription';

const YES = { isPro: true, productType: 'monthly', expiresAt: '2027-05-10T12:00:00.000Z' };
const NO = { isPro: false, productType: 'none', expiresAt: null };

async function isOpenAt(session, moment) {
  setClock(moment);
  await refreshEntitlement(session);
  return isPaidOpen((await session.diary.read(readSettings)).entitlement, new Date());
}

/** Like StoreKit, this store never fails: offline it drops a subscription once its date has passed. */
async function offlineSubscriber(yes = YES) {
  const session = await openTestSession({ controls: { airplaneMode: true } });
  const answer = async () => (Date.now() < Date.parse(YES.expiresAt) ? yes : NO);
  Object.assign(session.device.billing, { getEntitlement: answer, restore: answer });
  expect(await isOpenAt(session, '2027-05-01T12:00Z')).toBe(true);
  return session;
}

test('a store’s no doesn’t cut the three offline days short', async () => {
  const session = await offlineSubscriber();
  expect(await isOpenAt(session, '2027-05-10T12:01Z')).toBe(true);
  await expect(restorePurchases(session)).rejects.toThrow('The store can’t be reached');
  expect(await isOpenAt(session, '2027-05-13T11:59Z')).toBe(true);
  expect(await isOpenAt(session, '2027-05-13T12:01Z')).toBe(false);
});

test('the same no locks at once when the phone is back online', async () => {
  const session = await offlineSubscriber();
  session.controls.set({ airplaneMode: false });
  expect(await isOpenAt(session, '2027-05-10T12:01Z')).toBe(false);
});

test('without a cached date, as on Play, the store’s no counts offline too', async () => {
  const session = await offlineSubscriber({ ...YES, expiresAt: null });
  expect(await isOpenAt(session, '2027-05-10T12:01Z')).toBe(false);
});
