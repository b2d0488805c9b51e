import { daysAgo, expect, expectAccessible, test, TODAY } from './support';
import { button, saveToday, shown } from './support/steps';

const LONG_REPORT = `/reports?from=${daysAgo(89)}`;
const seed = { entries: [{ date: daysAgo(1), score: 3, note: 'Kept', photos: ['front', 'left'] }] };

const paywall = (page) => shown(page, 'Included in Plus');
const longReport = (page) => page.getByRole('heading', { name: 'In short' });

test('a purchase that is cancelled, fails or waits opens nothing until the store confirms it', async ({
  app,
  page,
}) => {
  await app.open(LONG_REPORT, { seed, controls: { purchaseOutcome: 'fail' } });
  const buy = button(page, 'Start free trial');
  const failure = shown(page, 'The store couldn’t complete the purchase.');
  await expect(
    page.getByRole('radio', { name: 'Annual, £29.99 a year, save 37%, 7-day free trial' }),
  ).toBeChecked();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(shown(page, 'Free for 7 days, then £3.99 a month.')).toBeVisible();
  await expectAccessible(page, 'Paywall');

  await buy.click();
  await expect(failure).toBeVisible();

  await app.set({ purchaseOutcome: 'cancel' });
  await buy.click();
  await app.rest();
  await expect(buy).toBeEnabled();
  await expect(failure).toBeHidden();

  await app.set({ purchaseOutcome: 'pending' });
  await buy.click();
  await expect(shown(page, 'Your purchase is waiting for approval.')).toBeVisible();
  await expect(longReport(page)).toHaveCount(0);

  await app.approvePurchase();
  await expect(longReport(page)).toBeVisible();
  expect((await app.controls()).subscription.plan).toBe('monthly');
});

test('Settings sells a plan without a trial to a past subscriber, then shows and manages it', async ({
  app,
  page,
}) => {
  await app.open('/settings', { controls: { trialEligible: false } });
  await button(page, 'Skin Diary Plus').click();
  await expect(
    shown(page, '£29.99 a year. Renews until you cancel.', { exact: true }),
  ).toBeVisible();
  await expect(shown(page, '7-day free trial')).toHaveCount(0);

  for (const name of ['Terms', 'Privacy']) {
    await button(page, name).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await button(page, 'Back').click();
  }

  await button(page, 'Subscribe').click();
  await button(page, 'Done').click();
  await expect(shown(page, 'Annual plan, renews or ends 21 Jan 2028')).toBeVisible();
  await button(page, 'Manage subscription').click();
  await expect.poll(async () => (await app.controls()).manageOpened).toBe(1);
});

test('an unreachable store is named and grants nothing; Restore works once it is back', async ({
  app,
  page,
}) => {
  await app.open(LONG_REPORT, { seed, controls: { storeReachable: false } });
  await expect(shown(page, 'The store can’t be reached.')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);

  await app.set({ storeReachable: true });
  await button(page, 'Try again').click();
  await expect(page.getByRole('radio')).toHaveCount(2);

  const restore = button(page, 'Restore purchases');
  await restore.click();
  await expect(shown(page, 'no subscription to restore')).toBeVisible();
  await app.set({ restorable: { plan: 'annual', expiresAt: '2027-12-01T00:00:00.000Z' } });
  await restore.click();
  await expect(longReport(page)).toBeVisible();
});

test('offline, the cached subscription holds until three days past its date', async ({
  app,
  page,
}) => {
  const subscription = { plan: 'monthly', expiresAt: '2027-01-25T12:00:00.000Z' };
  await app.open(LONG_REPORT, { seed, controls: { subscription } });
  await expect(longReport(page)).toBeVisible();

  await app.set({ airplaneMode: true });
  await app.open(LONG_REPORT, { now: '2027-01-28T11:00' });
  await expect(longReport(page)).toBeVisible();
  await app.leaveFor(2 * 3600);
  await expect(paywall(page)).toBeVisible();
});

test('expiry locks the paid views, and leaves the diary whole and open', async ({ app, page }) => {
  const records = async () => ({ ...(await app.stored()), settings: null });
  await app.open(LONG_REPORT, { seed, plan: 'paid' });
  await button(page, 'Save summary').click();
  await expect(shown(page, 'This summary is now under Saved.')).toBeVisible();
  const before = await records();

  await app.expireSubscription();
  await expect(paywall(page)).toBeVisible();
  expect(await records()).toEqual(before);

  await app.open('/saved-reports');
  await shown(page, 'Short summary, saved').click();
  await expect(shown(page, '1 of 90 days was logged')).toBeVisible();

  await app.open(`/day/${daysAgo(1)}`);
  await expect(shown(page, 'Kept', { exact: true })).toBeVisible();
  await expect(button(page, 'Open the left photo').locator('img').first()).toBeVisible();

  await app.open('/');
  await saveToday(page, 2);
  await expect.poll(async () => (await app.stored()).days).toHaveLength(2);
  await expect(paywall(page)).toHaveCount(0);
});

test('a link straight to any paid screen meets the gate', async ({ app, page }) => {
  const week = `${daysAgo(6)}/${TODAY}`;
  for (const path of [
    LONG_REPORT,
    '/compare',
    '/timelapse',
    '/cycle-analysis',
    '/visit-summary',
    `/pdf/${week}`,
    `/ai-summary/${week}`,
    `/capture/${TODAY}/left`,
  ]) {
    await app.open(path);
    await expect(paywall(page), path).toBeVisible();
  }
});
