import type { Page } from '@playwright/test';
import type { Seed } from '@skin-diary/stand-ins/seed';
import { daysAgo, expect, expectAccessible, test } from './support';
import { button, byId, shown } from './support/steps';
import { pinchOpen, swipe } from './support/touch';

const seed: Seed = {
  products: [
    { name: 'Old wash', startDate: daysAgo(60), endDate: daysAgo(12) },
    { name: 'Night gel', startDate: daysAgo(5) },
    { name: 'Balm', startDate: daysAgo(60) },
  ],
  entries: [
    { date: daysAgo(20), score: 5, photos: ['front', 'left'], note: 'Sore chin' },
    { date: daysAgo(10), score: 3, photos: ['front'] },
    { date: daysAgo(8), score: 3 },
    { date: daysAgo(1), score: 1, photos: ['front', 'left'] },
  ],
};
const photo = (page: Page, name: string) => page.getByRole('img', { name }).locator('img');

test('acceptance 5: Compare shows the paywall, and opens after a purchase', async ({
  app,
  page,
}) => {
  await app.open('/progress', { seed });
  await page.getByRole('button', { name: 'Compare' }).click();
  await expect(page.getByRole('heading', { name: 'Skin Diary Plus' })).toBeVisible();
  await expect(photo(page, 'Front photo')).toHaveCount(0);

  await button(page, 'Start free trial').click();
  await expect(photo(page, 'Front photo, 1 Jan 2027')).toBeVisible();
  await expect(photo(page, 'Front photo, 20 Jan 2027')).toBeVisible();
  await expect(button(page, 'Before: 1 Jan 2027, score 5')).toBeVisible();
  await expect(button(page, 'After: 20 Jan 2027, score 1')).toBeVisible();
  await expectAccessible(page);
});

test('picking another day changes the days and products between', async ({ app, page }) => {
  await app.open('/compare', { seed, plan: 'paid' });
  const between = byId(page, 'between');
  await expect(between).toContainText(/^19 days apart.*4Loggedof 20 days3\.0Average.*25%/);
  await expect(button(page, 'Old wash')).toContainText('Stopped 9 Jan');
  await expect(button(page, 'Balm')).toHaveCount(0);
  await expect(shown(page, 'Sore chin')).toBeVisible();

  await button(page, /^Before/).click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(3);
  await expect(byId(page, `photo-${daysAgo(1)}`)).toBeDisabled();
  await byId(page, `photo-${daysAgo(10)}`).click();
  await expect(between).toContainText(/^9 days apart/);
  await expect(button(page, 'Night gel')).toContainText('Started 16 Jan');
  await expect(button(page, 'Old wash')).toHaveCount(0);
});

test('a missing photo is explained, with the nearest one on offer', async ({ app, page }) => {
  await app.open(`/day/${daysAgo(8)}`, { seed, plan: 'paid' });
  await button(page, 'Compare with…').click();
  await expect(shown(page, 'No front photo on 13 Jan 2027')).toBeVisible();
  await button(page, 'Use 11 Jan 2027').click();
  await expect(photo(page, 'Front photo, 11 Jan 2027')).toBeVisible();

  await button(page, 'Front angle').click();
  await page.getByRole('radio', { name: 'Left 2 photos' }).click();
  await expect(shown(page, 'No left photo on 11 Jan 2027')).toBeVisible();
  await expect(photo(page, 'Left photo, 20 Jan 2027')).toBeVisible();

  await button(page, 'Left angle').click();
  await page.getByRole('radio', { name: 'Right' }).click();
  await expect(page.getByRole('heading', { name: '2 more photos needed' })).toBeVisible();
});

test('both photos zoom as one, and the divider moves over them', async ({ app, page }) => {
  await app.open('/compare', { seed, plan: 'paid' });
  const [before, after] = [photo(page, 'photo, 1 Jan'), photo(page, 'photo, 20 Jan')];
  await expect(before).toBeVisible();
  await app.rest();
  const { width } = (await before.boundingBox())!;
  await button(page, 'Zoom in').click();
  for (const one of [before, after])
    await expect.poll(async () => (await one.boundingBox())?.width).toBeCloseTo(width * 1.6);

  await page.getByRole('radio', { name: 'Slider' }).click();
  const divider = page.getByRole('slider', { name: 'Divider' });
  await divider.hover();
  await swipe(byId(page, 'wipe'), 'left');
  await expect
    .poll(async () => Number(await divider.getAttribute('aria-valuenow')))
    .toBeLessThan(25);
  const unpinched = (await after.boundingBox())!;
  await pinchOpen(byId(page, 'wipe'));
  await expect
    .poll(async () => (await after.boundingBox())?.width)
    .toBeGreaterThan(unpinched.width * 2);

  await divider.hover();
  await page.mouse.down();
  await page.mouse.move(0, (await divider.boundingBox())!.y + 32, { steps: 30 });
  await page.mouse.up();
  await expect(divider).toHaveAttribute('aria-valuenow', '0');
  await divider.press('ArrowRight');
  await expect(divider).toHaveAttribute('aria-valuetext', '10% before, 90% after');
  await app.rest();
  const [handle, opening] = [
    (await divider.boundingBox())!,
    (await byId(page, 'wipe-window').boundingBox())!,
  ];
  expect(opening.x + opening.width).toBeCloseTo(handle.x + handle.width / 2, 0);
  expect((await before.boundingBox())!.x).toBeCloseTo((await after.boundingBox())!.x, 0);
});
