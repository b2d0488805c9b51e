import type { Page } from '@playwright/test';
import { SCORES } from '@/domain/score';
import { daysAgo, expect, expectAccessible, test } from './support';
import { button, byId } from './support/steps';

const withPhotos = (ages: number[]) => ({
  plan: 'paid' as const,
  seed: {
    entries: ages.map((age) => ({
      date: daysAgo(age),
      score: SCORES[age % 5]!,
      photos: ['front' as const],
    })),
  },
});
const lastDays = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
const timeline = (page: Page) => page.getByRole('slider', { name: 'Timeline' });
const photo = (page: Page) => page.getByRole('img', { name: 'Front photo' });

test('the photos play to the end, past one that can’t be read', async ({ app, page }) => {
  await app.open('/progress', withPhotos(lastDays(6)));
  await app.sql(
    `UPDATE photos SET filePath = 'lost' WHERE entryId = (SELECT id FROM entries WHERE date = '${daysAgo(5)}')`,
  );
  await button(page, 'Timelapse').click();
  await expect(photo(page)).toHaveAccessibleName('Front photo, 15 Jan 2027');
  await expect(byId(page, 'stage').locator('img')).toHaveCount(3);
  await expectAccessible(page);

  await button(page, 'Play').click();
  await expect(button(page, 'Replay')).toBeVisible();
  const caption = byId(page, 'frame-caption');
  await expect(caption).toContainText('20 Jan 2027');
  await expect(caption.getByRole('img')).toHaveAccessibleName('Score 2, Mild');
  await expect(byId(page, 'stage').locator('img')).toHaveCount(1);
});

test('it scrubs, steps, and pauses when the app is left', async ({ app, page }) => {
  await app.open('/timelapse', withPhotos(lastDays(61)));
  await expect(photo(page)).toBeVisible();
  const { x, y, width } = (await timeline(page).boundingBox())!;
  await page.mouse.move(x + 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 20, { steps: 6 });
  await expect(photo(page)).toHaveAccessibleName('Front photo, 21 Dec 2026');
  await page.mouse.move(0, y + 20, { steps: 20 });
  await page.mouse.up();
  await button(page, 'Next photo').click();
  await timeline(page).press('ArrowRight');
  await expect(timeline(page)).toHaveAttribute(
    'aria-valuetext',
    '23 Nov 2026, score 5, photo 3 of 61',
  );

  await button(page, 'Play').click();
  await button(page, 'Pause').click();
  await button(page, 'Play').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await app.background();
  await app.foreground();
  await expect(button(page, 'Play')).toBeVisible();
});

test('with too few photos it says how many more are needed', async ({ app, page }) => {
  await app.open('/timelapse', withPhotos([1, 40, 400]));
  await expect(page.getByRole('heading', { name: '1 more photo needed' })).toBeVisible();
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByRole('heading', { name: '2 more photos needed' })).toBeVisible();
  await button(page, 'Use all 3 photos').click();
  await expect(timeline(page)).toContainText('1 of 3');

  await button(page, 'Front angle').click();
  await page.getByRole('radio', { name: 'Left' }).click();
  await expect(page.getByRole('heading', { name: '3 more photos needed' })).toBeVisible();
});
