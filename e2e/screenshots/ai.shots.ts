import { daysAgo, expect, test, TODAY } from '../support';
import { shown } from '../support/steps';

const summaryOf = (days) => `/ai-summary/${daysAgo(days - 1)}/${TODAY}`;
const BOTH = {
  aiConsentAt: '2027-01-10T09:00:00.000Z',
  photoAiConsentAt: '2027-01-11T10:30:00.000Z',
};
const LARGE = { largeText: true };

const tap = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).click();
const bringUp = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

/** Leaves matching requests unanswered, and stops the app's 10-second timeout from running. */
async function stall(page, route) {
  await page.route(route, () => {});
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (work, ms, ...rest) => (ms === 10_000 ? 0 : setTimeout(work, ms, ...rest));
  });
}

test('AI summary', async ({ app, page, shoot }) => {
  await app.open(summaryOf(21), { demo: 45, plan: 'paid' });
  await shoot('ai-summary', { ...LARGE, scrolls: 2 });
  await tap(page, 'First and latest photos', 'switch');
  await shoot('ai-consent-general', LARGE);
  await tap(page, 'Allow');
  await expect(page.getByText('Allow photo analysis?')).toBeVisible();
  await tap(page, 'Allow');
  await tap(page, 'Cycle data', 'switch');
  await bringUp(page.getByText('Exactly what will be sent'));
  await shoot('ai-summary-photos', LARGE);

  await stall(page, '**/ai/photo-analysis');
  await tap(page, 'Create summary');
  await expect(page.getByRole('progressbar', { name: 'Describing the first photo' })).toBeVisible();
  await shoot('ai-summary-progress', LARGE);
  await tap(page, 'Cancel');
  await page.unrouteAll();
  await tap(page, 'Create summary');
  await expect(page.getByText('This is a sample summary')).toBeVisible();
  await shoot('ai-summary-result', { ...LARGE, scrolls: 2 });
});

test('AI summary, when it can’t be written', async ({ app, page, shoot }) => {
  await app.open(summaryOf(365), { plan: 'paid', seed: { settings: BOTH } });
  await shoot('ai-summary-empty');

  const name = 'Ultra Rich Overnight Barrier Repair Cream with Ceramides and Colloidal Oats 50ml';
  const entries = Array.from({ length: 120 }, (_, index) => ({
    date: daysAgo(3 * index),
    score: 1 + (index % 5),
    note: 'Dry round the nose after the walk to work, and a little tight by the evening.',
  }));
  await app.open(summaryOf(365), { server: 'unsafe', seed: { entries, products: [{ name }] } });
  await page.getByRole('checkbox').nth(1).click();
  await bringUp(page.getByText(/notes fit in one summary/));
  await shoot('ai-summary-year', { ...LARGE, scrolls: 0 });
  await tap(page, 'Create summary');
  await expect(page.getByRole('alert')).toBeVisible();
  await shoot('ai-summary-withheld', { ...LARGE, scrolls: 0 });
  await app.set({ airplaneMode: true });
  await shoot('ai-summary-offline', { scrolls: 0 });
});

test('photo description', async ({ app, page, shoot }) => {
  const entries = [{ date: TODAY, score: 3, photos: ['front', 'left'] }];
  await app.open(`/day/${TODAY}`, { server: 'limit', seed: { settings: BOTH, entries } });
  await bringUp(page.getByRole('button', { name: 'Describe this photo' }));
  await shoot('ai-describe');
  await tap(page, 'Describe this photo');
  await expect(page.getByRole('alert')).toBeVisible();
  await shoot('ai-describe-limit');
  await app.setServer('ok');
  await stall(page, '**/ai/photo-analysis');
  await tap(page, 'Try again');
  await shoot('ai-describe-progress');
  await tap(page, 'Cancel');
  await page.unrouteAll();
  await tap(page, 'Describe this photo');
  await expect(shown(page, 'This is a sample description')).toBeVisible();
  await shoot('ai-describe-result', LARGE);
  await tap(page, 'Close');
  await app.set({ airplaneMode: true });
  await shoot('ai-describe-offline');
});

test('label reading', async ({ app, page, shoot }) => {
  await app.open('/routine', {
    server: 'empty',
    seed: { settings: { ...BOTH, photoAiConsentAt: null } },
  });
  await tap(page, 'Add product');
  await tap(page, 'Label', 'tab');
  await shoot('ai-label-camera', LARGE);
  await tap(page, 'Take photo');
  await tap(page, 'Read this label');
  await shoot('ai-consent-photo', LARGE);
  await tap(page, 'Allow');
  await expect(page.getByRole('alert')).toBeVisible();
  await shoot('ai-label-unreadable');
  await stall(page, '**/ai/label');
  await tap(page, 'Read this label');
  await shoot('ai-label-progress');
  await tap(page, 'Cancel');
  await app.set({ airplaneMode: true, permissions: { camera: 'denied' } });
  await tap(page, 'Retake');
  await shoot('ai-label-unavailable');
});

test('AI, weather and sleep in Settings', async ({ app, page, shoot }) => {
  await app.open('/sent', {
    seed: { settings: BOTH },
    controls: { answers: { location: 'denied' } },
  });
  await shoot('ai-sent-empty');
  const sent = [
    ['weather', 'position'],
    ['summary', 'photo'],
    ['summary', 'text'],
    ['weather', 'position'],
    ['label', 'photo'],
    ['photo-analysis', 'photo'],
  ];
  for (const [index, row] of sent.entries()) {
    const sentAt = `${daysAgo(index)}T08:1${index}:00.000Z`;
    await app.sql('INSERT INTO disclosures VALUES (?, ?, ?, ?)', [String(index), sentAt, ...row]);
  }

  await app.open('/settings');
  await tap(page, 'Weather', 'switch');
  await shoot('weather-denied');
  await tap(page, 'Not now');
  await bringUp(page.getByRole('switch', { name: 'Photo analysis' }));
  await shoot('ai-settings', { scrolls: 0 });
  await tap(page, 'What has left this phone');
  await shoot('ai-sent', LARGE);
});
