import { daysAgo, expect, expectAccessible, test, TODAY } from './support';
import { button, saveToday } from './support/steps';

const isFlipped = (locator) =>
  locator.evaluate((start) => {
    let sign = 1;
    for (let element = start; element; element = element.parentElement) {
      const { transform, scale } = getComputedStyle(element);
      sign *= new DOMMatrix(transform).a * (parseFloat(scale) || 1);
    }
    return sign < 0;
  });

test('acceptance 2: yesterday’s photo lies faintly over the camera', async ({ app, page }) => {
  await app.open('/', { seed: { entries: [{ date: daysAgo(1), score: 4, photos: ['front'] }] } });
  await button(page, 'Add photo').click();
  const overlay = page.getByRole('img', { name: 'Previous photo' });
  await expect(overlay.locator('img')).toBeVisible();
  await expect(overlay).toHaveCSS('opacity', '0.3');
  await expectAccessible(page);

  const flips = () => Promise.all([overlay, page.locator('img.device-viewfinder')].map(isFlipped));
  await expect.poll(flips).toEqual([true, true]);
  await button(page, 'Switch to the back camera').click();
  await expect.poll(flips).toEqual([false, false]);
});

test('a first photo has a guide, a timer and a retake', async ({ app, page }) => {
  await app.open('/');
  await button(page, 'Add photo').click();
  await expect(page.getByRole('img', { name: 'Framing guide' })).toBeVisible();
  await button(page, 'Take photo').click();
  await button(page, 'Retake').click();

  await page.getByRole('switch', { name: '3-second timer' }).click();
  await button(page, 'Take photo').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await button(page, 'Use photo').click();
  await saveToday(page, 2);

  expect((await app.stored()).days).toMatchObject([
    { date: TODAY, photos: [{ angle: 'front', width: 900, height: 1200 }] },
  ]);
});

test('side angles meet the paywall, then all three are taken in one flow', async ({
  app,
  page,
}) => {
  await app.open('/');
  await button(page, 'Add photo').click();
  await page.getByRole('tab', { name: 'Left' }).click();
  await button(page, 'Start free trial').click();

  for (const keep of [/take the front/, /take the right/, 'Use photo']) {
    await button(page, 'Take photo').click();
    await button(page, keep).click();
  }
  await saveToday(page, 3);
  const [day] = (await app.stored()).days;
  expect(day.photos.map(({ angle }) => angle)).toEqual(['front', 'left', 'right']);
});

test('a denied camera explains itself, and works on return from the settings', async ({
  app,
  page,
}) => {
  await app.open('/', { controls: { answers: { camera: 'denied' } } });
  await button(page, 'Add photo').click();
  await button(page, 'Open settings').click();
  await expect.poll(app.controls).toMatchObject({ settingsOpened: 1 });

  await app.background();
  await app.set({ permissions: { camera: 'granted' } });
  await app.foreground();
  await expect(button(page, 'Take photo')).toBeEnabled();
});
