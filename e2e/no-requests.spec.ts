import { daysAgo, expect, test, TODAY } from './support';
import { pdfReady } from './support/pdf';
import { shown } from './support/steps';

const RANGE = `${daysAgo(29)}/${TODAY}`;
const CONSENTED_AT = '2027-01-10T09:00:00.000Z';

const SCREENS = [
  `/day/${daysAgo(1)}`,
  `/day/${TODAY}/photo/front`,
  `/log/${daysAgo(2)}`,
  '/reminders',
  '/share',
  '/patterns',
  '/compare',
  '/timelapse',
  '/cycle',
  '/cycle-analysis',
  '/reports',
  '/saved-reports',
  '/reports/missing',
  '/visit-summary',
  `/pdf/${RANGE}`,
  `/ai-summary/${RANGE}`,
  '/backup/export',
  '/backup/import',
  '/import',
  '/subscribe',
  '/privacy',
  '/terms',
  '/disclaimer',
  '/attributions',
  '/sent',
];

test('a tour of the whole app, with weather off and no AI action, sends nothing', async ({
  app,
  page,
  baseURL,
}) => {
  test.slow();
  const elsewhere = [];
  function record(request) {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(`${baseURL}/`)) elsewhere.push(url);
  }
  page.context().on('request', record);
  page.once('close', () => page.context().off('request', record));
  const tap = (name, role = 'button') => page.getByRole(role, { name, exact: true }).click();
  /** Whatever the screen has put off for later gets its turn before the next launch. */
  async function linger() {
    await page.clock.fastForward('01:00');
    await app.rest();
  }

  // With every consent and permission given, so that only the lack of an action holds data back.
  await app.open('/', {
    demo: 14,
    plan: 'paid',
    controls: { permissions: { location: 'granted', sleep: 'granted' } },
    seed: {
      settings: {
        aiConsentAt: CONSENTED_AT,
        photoAiConsentAt: CONSENTED_AT,
        weatherEnabled: false,
        sleepEnabled: true,
        cycleEnabled: true,
      },
    },
  });
  await tap('Score 3, Moderate', 'radio');
  for (const name of ['Add photo', 'Take photo', 'Use photo', 'Save']) await tap(name);
  await expect(page.getByRole('button', { name: 'Edit' })).toBeVisible();
  for (const name of ['Calendar', 'Progress', 'Settings', 'Routine']) await tap(name, 'tab');
  await tap('Add product');
  await tap('Scan', 'tab');
  await app.scanBarcode('4006381333931');
  await expect(shown(page, '4006381333931')).toBeVisible();
  await tap('Label', 'tab');
  await tap('Take photo');
  await expect(page.getByRole('button', { name: 'Read this label' })).toBeVisible();
  await linger();

  await app.open('/settings');
  await tap('Add photos');
  await expect(page.getByRole('button', { name: 'Choose photos' })).toBeVisible();
  await linger();

  const { products } = await app.stored();
  for (const path of [`/product/${products[0].id}`, ...SCREENS]) {
    await app.open(path);
    await expect(page.getByRole('heading', { level: 1 }).last()).toBeVisible();
    if (path.startsWith('/pdf')) await pdfReady(page);
    await linger();
    expect(new URL(page.url()).pathname).toBe(path);
  }
  await expect(shown(page, 'Nothing has been sent')).toBeVisible();
  expect(app.requests()).toEqual([]);
  expect(elsewhere).toEqual([]);
});
