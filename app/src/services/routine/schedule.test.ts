import { blankFields, fieldsOf } from '@/domain/routine/product-form';
import { manyTimes } from '@/domain/routine/testing/routine';
import { listReminders } from '@/storage/queries/reminders';
import type { Seed } from '@skin-diary/stand-ins/seed';
import { openTestSession } from '@skin-diary/stand-ins/testing';
import { setClock, setTimeZone } from '@skin-diary/stand-ins/testing/clock';
import { saveProduct } from './products';
import { saveReminder } from './reminders';
import { reconcileSchedule } from './schedule';

const withReminder = (...times: string[]): Seed => ({
  products: [{ name: 'Cream' }],
  reminders: [{ product: 'Cream', times }],
});

async function open(seed: Seed) {
  const now = setClock('2027-01-07T12:00');
  const session = await openTestSession();
  const { products, reminders } = await session.seed(seed);
  const phone = session.device.notifications;
  async function scheduled() {
    await reconcileSchedule(session);
    const pending = await phone.pending();
    return pending.sort((one, other) => one.at - other.at).map(({ at }) => new Date(at));
  }
  return { session, phone, now, scheduled, product: products[0]!, reminder: reminders[0]! };
}

const local = (...times: string[]) => times.map((time) => new Date(time));

test('expiry alerts follow the pack’s dates', async () => {
  const { session, now, scheduled } = await open({});
  expect(await scheduled()).toEqual([]);

  const fields = { ...blankFields('2027-01-07'), name: 'Serum', openedDate: '2027-01-07' };
  const product = await saveProduct(session, { ...fields, paoMonths: '6' }, now);
  expect(await scheduled()).toEqual(local('2027-06-23T09:00', '2027-07-07T09:00'));

  await saveProduct(session, { ...fieldsOf(product), openedDate: '2026-07-12' }, now);
  expect(await scheduled()).toEqual(local('2027-01-12T09:00'));
});

test('a changed time replaces the old one, and stopping the product leaves none', async () => {
  const { session, phone, now, scheduled, product, reminder } = await open(withReminder('16:00'));
  const recorded = async () => (await session.diary.read(listReminders))[0]?.notificationIds;
  expect(await scheduled()).toEqual(local('2027-01-07T16:00'));

  await saveReminder(session, { ...reminder, times: ['17:50'] });
  expect(await scheduled()).toEqual(local('2027-01-07T17:50'));
  expect(await recorded()).toEqual((await phone.pending()).map(({ id }) => id));

  await saveProduct(session, { ...fieldsOf(product), endDate: '2027-01-07' }, now);
  expect(await scheduled()).toEqual([]);
  expect(await recorded()).toEqual([]);
});

test('after a flight, 21:00 is 21:00 where the phone is', async () => {
  setTimeZone('Europe/Berlin');
  const { scheduled } = await open(withReminder('21:00'));
  expect(await scheduled()).toEqual(local('2027-01-07T21:00+01:00'));
  setTimeZone('America/New_York');
  expect(await scheduled()).toEqual(local('2027-01-07T21:00-05:00'));
});

test('alerts that didn’t fit are scheduled as earlier ones are delivered', async () => {
  const { scheduled } = await open({
    products: Array.from({ length: 26 }, (_, index) => ({
      name: `Pack ${index}`,
      openedDate: '2027-01-07',
      paoMonths: index + 1,
    })),
  });
  expect((await scheduled()).slice(49)).toEqual(local('2029-02-07T09:00'));
  setClock('2027-02-08T12:00');
  expect((await scheduled()).slice(49)).toEqual(local('2029-03-07T09:00'));
});

test('what is already right is left alone, also when runs overlap', async () => {
  const { session, phone } = await open(withReminder('08:00', '21:00'));
  const schedule = jest.spyOn(phone, 'schedule');
  const cancel = jest.spyOn(phone, 'cancel');
  await Promise.all([reconcileSchedule(session), reconcileSchedule(session)]);
  setClock('2027-01-20T12:00');
  await reconcileSchedule(session);
  expect([schedule.mock.calls.length, cancel.mock.calls.length]).toEqual([2, 0]);
});

test('a time that passes during scheduling moves to the next day', async () => {
  const { phone, scheduled } = await open(withReminder('12:01'));
  jest.spyOn(phone, 'pending').mockImplementationOnce(async () => {
    setClock('2027-01-07T12:01');
    return [];
  });
  expect(await scheduled()).toEqual(local('2027-01-08T12:01'));
});

test('a refusal is reported, spares the others, and is made good by the next run', async () => {
  const { session, phone, scheduled } = await open(withReminder('08:00', '21:00'));
  await phone.permission.request();
  jest.spyOn(phone, 'schedule').mockRejectedValueOnce(new Error('Busy'));

  await expect(reconcileSchedule(session)).rejects.toThrow('didn’t accept every reminder');
  expect(await phone.pending()).toHaveLength(1);
  expect(await scheduled()).toHaveLength(2);
});

test('a reminder that won’t fit is refused, and can be kept switched off', async () => {
  const { session, reminder, scheduled } = await open(withReminder(...manyTimes(44)));
  const another = { ...reminder, id: null, times: ['21:00'] };
  await expect(saveReminder(session, another)).rejects.toThrow('This reminder won’t fit');
  await saveReminder(session, { ...another, enabled: false });
  expect(await scheduled()).toHaveLength(44);
});

test('an empty diary in its place clears the phone', async () => {
  const { session, phone, scheduled } = await open(withReminder('21:00'));
  await scheduled();
  await reconcileSchedule({ ...session, diary: (await openTestSession()).diary });
  expect(await phone.pending()).toEqual([]);
});
