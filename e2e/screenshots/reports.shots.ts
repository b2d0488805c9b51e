import { daysAgo, expect, test } from '../support';
import { button } from '../support/steps';

test('the short summary', async ({ app, page, shoot }) => {
  await app.open('/reports');
  await expect(page.getByText('No days were logged')).toBeVisible();
  await shoot('reports-empty');

  await app.open('/reports', { demo: 90 });
  await expect(page.getByText('In short')).toBeVisible();
  await shoot('reports', { largeText: true, scrolls: 3 });
  await page.getByRole('radio', { name: '7 days' }).click();
  await shoot('reports-week', { scrolls: 0 });
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('radio', { name: '90 days' }).click();
  await shoot('reports-period-sheet', { largeText: true });
});

test('a long report', async ({ app, page, shoot }) => {
  await app.open(`/reports?from=${daysAgo(364)}`, { demo: 400, plan: 'paid' });
  await expect(page.getByText('In short')).toBeVisible();
  await shoot('reports-year');
  await page.getByRole('img', { name: 'Chart of daily scores' }).hover();
  await page.mouse.down();
  await page.screenshot({ path: 'screenshots/reports-readout.png' });
});

test('one entry and a long product name', async ({ app, page, shoot }) => {
  const name = 'Very rich overnight barrier repair cream with ceramides, oat and shea, unscented';
  await app.open(`/reports?from=${daysAgo(13)}`, {
    seed: {
      products: [{ name, startDate: daysAgo(13), endDate: daysAgo(1) }],
      entries: [{ date: daysAgo(2), score: 5, products: [name] }],
    },
  });
  await expect(page.getByText('In short')).toBeVisible();
  await shoot('reports-one-entry', { scrolls: 2 });
});

test('saved reports', async ({ app, page, shoot }) => {
  await app.open('/saved-reports', { demo: 60 });
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await shoot('saved-reports-empty');
  await button(page, 'See a summary').click();
  await button(page, 'Save summary').click();
  await expect(page.getByText('This summary is now under Saved.')).toBeVisible();
  await button(page, 'Saved').click();
  await expect(page.getByText('This summary is now under Saved.')).toBeHidden();
  await shoot('saved-reports');
  await page.getByText('Short summary, saved').filter({ visible: true }).click();
  await shoot('saved-report', { largeText: true });
  await button(page, 'Delete report').click();
  await shoot('saved-report-delete');
});
