import { writeFile } from 'node:fs/promises';
import { expect, test } from '../support';
import { button } from '../support/steps';

test('Progress', async ({ app, page, shoot }) => {
  await app.open('/progress');
  await expect(button(page, 'Log today')).toBeVisible();
  await shoot('progress-empty');
  await button(page, 'Share').click();
  await expect(page.getByText('Needs front photos from two days')).toBeVisible();
  await shoot('share-card-empty');

  await app.open('/progress', { demo: 150 });
  await expect(page.getByText('Month by month')).toBeVisible();
  await shoot('progress', { largeText: true, scrolls: 2 });
});

test('the share card', async ({ app, page, shoot }) => {
  async function keepExport(name) {
    const { buffer } = await app.share(button(page, 'Share image'));
    await writeFile(`screenshots/${name}.png`, buffer);
  }

  await app.open('/share', { demo: 90 });
  await expect(page.getByTestId('share-card')).toBeVisible();
  await shoot('share-card', { largeText: true });
  await keepExport('share-card-export');

  await page.getByRole('radio', { name: 'Night' }).click();
  await page.getByRole('switch', { name: 'Add before/after photo' }).click();
  await shoot('share-card-unpicked');
  const days = page.getByRole('radiogroup', { name: 'Days with a photo' }).getByRole('radio');
  await button(page, 'Choose before').click();
  await days.first().click();
  await button(page, 'Choose after').click();
  await expect(days.first()).toBeVisible();
  await shoot('photo-day-picker', { largeText: true });
  await days.last().click();
  await shoot('share-card-photos');
  await keepExport('share-card-photos-export');
});
