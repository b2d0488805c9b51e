import { expect, test } from '../support';
import { button } from '../support/steps';

test('the paywall', async ({ app, page, shoot }) => {
  await app.open('/compare');
  await expect(button(page, 'Start free trial')).toBeVisible();
  await shoot('paywall', { largeText: true });

  await app.open('/subscribe', { controls: { storeReachable: false } });
  await expect(page.getByText('The store can’t be reached')).toBeVisible();
  await shoot('paywall-unreachable');

  await app.set({ storeReachable: true, trialEligible: false, purchaseOutcome: 'pending' });
  await button(page, 'Try again').click();
  await button(page, 'Subscribe').click();
  await expect(page.getByText('waiting for approval')).toBeVisible();
  await shoot('paywall-pending');

  await app.approvePurchase();
  await expect(page.getByText('You have Plus')).toBeVisible();
  await shoot('subscribed');
});
