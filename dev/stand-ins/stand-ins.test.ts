import { explain } from '@/domain/problem';
import { findDay } from '@/storage/queries/entries';
import { openVault } from '@/storage/vault';
import { createNodeDevice, openTestSession } from './testing';

test('a seeded diary is there after a relaunch, and a wrong key does not open it', async () => {
  const { device, quit, seeded } = await openTestSession({
    seed: {
      products: [{ name: 'Balm' }],
      entries: [{ date: '2027-01-03', score: 4, photos: ['front'], products: ['Balm'] }],
    },
  });
  quit();
  const diary = await openVault(device);
  const day = await diary.read((db) => findDay(db, '2027-01-03'));
  expect(day).toEqual({ ...seeded.entries[0], photos: seeded.photos });
  expect(day.productIds).toEqual([seeded.products[0].id]);
  expect([...(await diary.files.read(day.photos[0].filePath)).slice(0, 2)]).toEqual([0xff, 0xd8]);

  quit();
  const keys = JSON.parse(await device.keychain.read());
  await device.keychain.write(JSON.stringify({ ...keys, databaseKey: '0'.repeat(64) }));
  await expect(openVault(device)).rejects.toMatchObject({ fault: 'unreadable' });
});

test('a full disk fails writes in words that the app recognises', async () => {
  const { controls, seed } = await openTestSession();
  controls.set({ diskFull: true });
  const error = await seed({ entries: [{ date: '2027-01-03', score: 1 }] }).catch((cause) => cause);
  expect(explain(error)).toMatch(/out of storage/);
});

test('a pending purchase unlocks on approval, uses up the trial and can expire', async () => {
  const { device, controls } = createNodeDevice({ controls: { purchaseOutcome: 'pending' } });
  const isPro = async () => (await device.billing.getEntitlement()).isPro;
  const changed = jest.fn();
  device.billing.onChange(changed);

  expect(await device.billing.purchase('monthly')).toBe('pending');
  expect(await isPro()).toBe(false);
  controls.approvePurchase();
  expect(await isPro()).toBe(true);
  controls.expireSubscription();
  expect(await isPro()).toBe(false);
  expect(changed).toHaveBeenCalledTimes(2);
  expect((await device.billing.getPlans()).map((plan) => plan.trialDays)).toEqual([null, null]);
});
