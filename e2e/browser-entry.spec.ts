import { makeJpeg } from '@skin-diary/stand-ins/node/images';
import { daysAgo, expect, test, TODAY } from './support';
import { LAUNCH_TIMEOUT_MS } from './support/driver';

/** For a launch that the driver doesn't make, and so doesn't wait for. */
const LAUNCH = { timeout: LAUNCH_TIMEOUT_MS };

test('?demo and ?plan fill an empty diary once, on a deep link', async ({ app, page }) => {
  await app.open('/calendar?demo=20&plan=paid', { fresh: true });
  await expect(page.getByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();
  const { days, settings } = await app.stored();
  expect([days[0].date, days.at(-1).date]).toEqual([daysAgo(20), daysAgo(1)]);
  expect(settings.entitlement.isPro).toBe(true);

  await app.open('/?demo=60');
  expect((await app.stored()).days).toEqual(days);
});

test('a second tab explains itself, then opens the diary when the first closes', async ({
  app,
  page,
  context,
}) => {
  await app.open('/', { seed: { entries: [{ date: daysAgo(1), score: 4 }] } });
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Skin Diary is open in another tab')).toBeVisible(LAUNCH);

  await page.close();
  await expect(second.getByRole('tab', { name: 'Today' })).toBeVisible(LAUNCH);
  const { days } = await second.evaluate(() => window.skinDiary.stored());
  expect(days).toMatchObject([{ score: 4 }]);
});

test('on a wide window the panel fills the diary and taps a notification', async ({ page }) => {
  await page.clock.setSystemTime(`${TODAY}T12:00Z`);
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  await expect(phone.getByRole('button', { name: 'Next' })).toBeVisible(LAUNCH);

  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: '30 days' }).click();
  await page
    .getByRole('button', { name: /Barrier cream/ })
    .first()
    .click(LAUNCH);
  await expect(phone.getByRole('heading', { name: 'Barrier cream' })).toBeVisible();

  await expect(page).toHaveURL(/\/product\//);
  await page.reload();
  await expect(phone.getByRole('heading', { name: 'Barrier cream' })).toBeVisible(LAUNCH);
});

/** Big-endian EXIF: turn a quarter clockwise, and a pointer to the time it was taken. */
const EXIF = Buffer.concat([
  Buffer.from('ffe10054', 'hex'),
  Buffer.from('Exif\0\0MM\0*'),
  Buffer.from(
    '00000008' + '0002' + '011200030000000100060000' + '876900040000000100000026' + '00000000',
    'hex',
  ),
  Buffer.from('0001' + '900300020000001400000038' + '00000000', 'hex'),
  Buffer.from('2026:03:01 19:30:00\0'),
]);

test('a picked photo is upright, keeps its time and is redrawn without its metadata', async ({
  app,
  page,
}) => {
  await app.open();
  const jpeg = makeJpeg({ width: 40, height: 30 }, () => [200, 120, 90]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF, jpeg.subarray(2)]);
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer }),
  );
  await page.getByRole('tab', { name: 'Today' }).click();

  const { picture, redrawn } = await page.evaluate(async () => {
    const { images } = window.skinDiary.device;
    const [picked] = await images.pick(1);
    const bytes = await images.toJpeg(picked.uri, { size: picked, quality: 0.8 });
    return { picture: picked, redrawn: String.fromCharCode(...bytes) };
  });
  expect(picture).toMatchObject({ width: 30, height: 40, exifTime: '2026:03:01 19:30:00' });
  expect(redrawn).toContain('JFIF');
  expect(redrawn).not.toContain('2026:03:01');
});

test('a sheet stays on the bottom edge when a control in it is scrolled to', async ({
  app,
  page,
}) => {
  await app.open('/reports');
  await page.getByRole('radio', { name: 'Custom' }).click();
  const action = page.getByRole('button', { name: 'Show period' });
  const roomBelow = () =>
    action.evaluate((element) => {
      element.scrollIntoView();
      return innerHeight - element.getBoundingClientRect().bottom;
    });
  await expect(action).toBeInViewport({ ratio: 1 });
  await expect.poll(roomBelow).toBeLessThan(60);
});
