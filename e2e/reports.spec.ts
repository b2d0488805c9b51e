import { daysAgo, expect, expectAccessible, test, TODAY } from './support';
import { button, shown } from './support/steps';

const seed = {
  entries: [
    { date: daysAgo(30), score: 5 },
    { date: daysAgo(29), score: 4 },
    { date: daysAgo(8), score: 4 },
    { date: daysAgo(2), score: 3, tags: ['stress'], note: 'A private note' },
    { date: TODAY, score: 1, products: ['Azelaic acid'] },
  ],
  products: [{ name: 'Azelaic acid', startDate: daysAgo(3) }],
};

async function startPeriodOn(page, day) {
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('textbox', { name: 'First day' }).fill(day);
}

test('a summary is made offline, shared as text, saved, reopened and deleted', async ({
  app,
  page,
}) => {
  await app.open('/progress', { seed, controls: { airplaneMode: true } });
  await button(page, 'Reports').click();
  await expect(
    shown(page, '4 of 30 days were logged, with an average score of 3.0.'),
  ).toBeVisible();

  const week = '2 of 7 days were logged, with an average score of 2.0.';
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(shown(page, week)).toBeVisible();
  await expect(shown(page, '2.0 lower than in the 7 days before')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Stress: 1 of 2 logged days' })).toBeVisible();
  await expect(shown(page, 'Listed on 1 of 2 logged days')).toBeVisible();
  await expect(shown(page, 'not a medical device')).toBeVisible();
  await expectAccessible(page, 'Reports');

  const chart = page.getByRole('img', { name: 'Chart of daily scores' });
  await chart.hover();
  await page.mouse.down();
  await expect(chart.getByText('18 Jan · Not logged')).toBeVisible();
  await page.mouse.move(350, 400);
  await expect(chart.getByText('21 Jan · 1 Calm')).toBeVisible();
  await page.mouse.up();

  const shared = async () => (await app.share(button(page, 'Share as text'))).buffer.toString();
  const text = await shared();
  expect(text).toContain(week);
  expect(text).toContain('not a medical device');
  expect(text).not.toContain('A private note');

  await button(page, 'Save summary').click();
  await expect(shown(page, 'This summary is now under Saved.')).toBeVisible();
  await app.sql('UPDATE entries SET score = 5');
  await app.relaunch();
  await button(page, 'Saved').click();
  await button(page, '15 Jan – 21 Jan 2027').click();
  await expect(shown(page, week)).toBeVisible();
  expect(await shared()).toBe(text);

  await button(page, 'Delete report').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Nothing saved yet')).toBeVisible();
  expect(app.requests()).toEqual([]);
});

test('a 31-day report meets the paywall, and opens after a purchase', async ({ app, page }) => {
  const paywall = page.getByRole('heading', { name: 'Look back further than 30 days' });
  const longReport = shown(page, '5 of 31 days were logged');
  async function askFor31Days() {
    await startPeriodOn(page, daysAgo(30));
    await button(page, 'Show period').click();
    await expect(paywall).toBeVisible();
  }

  await app.open('/reports', { seed });
  await askFor31Days();
  await expect(longReport).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(shown(page, '4 of 30 days were logged')).toBeVisible();

  await askFor31Days();
  await button(page, 'Start free trial').click();
  await expect(longReport).toBeVisible();

  await app.expireSubscription();
  await expect(paywall).toBeVisible();
});

test('a paid report of 366 days is refused with the limit, by link too', async ({ app, page }) => {
  const refusal = shown(page, 'This period has 366 days. The limit is 365.');
  await app.open('/reports', { seed, plan: 'paid' });
  await startPeriodOn(page, daysAgo(365));
  await expect(refusal).toBeVisible();
  await expect(button(page, 'Show period')).toBeDisabled();
  await page.getByRole('textbox', { name: 'First day' }).fill(daysAgo(364));
  await button(page, 'Show period').click();
  await expect(shown(page, '5 of 365 days were logged')).toBeVisible();

  await app.open(`/reports?from=${daysAgo(365)}`);
  await expect(refusal).toBeVisible();
  await app.open('/reports?from=soon&to=2027-02-30');
  await expect(shown(page, 'This day was scored 1 (calm).')).toBeVisible();
  await app.open('/reports/unknown');
  await expect(shown(page, 'This report isn’t here')).toBeVisible();
});
