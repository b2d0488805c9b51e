import type { Page } from '@playwright/test';
import { daysAgo, expect, test, TODAY, type TestApp } from './support';
import { answer, button, shown, textbox } from './support/steps';

const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const row = (page: Page, name: string) => button(page, new RegExp(`^${name},`));
const repeats = async (app: TestApp) =>
  (await app.scheduled()).map(({ repeat }) => `${repeat?.weekday ?? 'daily'} ${repeat?.time}`);
const alerts = async (app: TestApp) => (await app.scheduled()).map(({ at }) => new Date(at));

test('acceptance 4: a typed product opened today with 6 months shows its expiry and schedules the alert', async ({
  app,
  page,
}) => {
  await app.open('/routine');
  await button(page, 'Add product').click();
  await tab(page, 'Type').click();
  await textbox(page, 'Months after opening').fill('37');
  await button(page, 'Save product').click();
  await expect(shown(page, 'Enter a name.')).toBeInViewport();
  await expect(shown(page, 'Enter a whole number of months from 1 to 36.')).toBeVisible();

  await textbox(page, 'Name').fill('Barrier cream');
  await page.getByRole('radio', { name: 'Moisturiser' }).click();
  await button(page, 'Opened today').click();
  await textbox(page, 'Months after opening').fill('6');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await app.set({ diskFull: true });
  await button(page, 'Save product').click();
  await expect(shown(page, 'Your phone is out of storage')).toBeVisible();
  await app.set({ diskFull: false });
  await expect(button(page, 'Save product')).toBeEnabled();
  await button(page, 'Save product').evaluate((save: HTMLElement) => [save.click(), save.click()]);

  await expect(page.getByRole('heading', { name: 'Moisturisers' })).toBeVisible();
  await expect(row(page, 'Barrier cream')).toContainText(/181 days left.*Expires 21 Jul 2027/);
  await expect
    .poll(() => alerts(app))
    .toEqual([new Date('2027-07-07T09:00+01:00'), new Date('2027-07-21T09:00+01:00')]);
  await expect.poll(app.controls).toMatchObject({ prompts: { notifications: 1 } });

  await tab(page, 'Today').click();
  await expect(page.getByRole('checkbox', { name: 'Barrier cream' })).toBeChecked();
});

test('a new barcode is kept, and scanning it again fills in the same product', async ({
  app,
  page,
}) => {
  await app.open('/routine');
  await button(page, 'Add product').click();
  await tab(page, 'Scan').click();
  await app.scanBarcode('212345678909');
  await expect(shown(page, '212345678909')).toBeVisible();
  await button(page, 'Type the details').click();
  await textbox(page, 'Name').fill('Gentle cleanser');
  await textbox(page, 'Brand').fill('Fernway');
  await page.getByRole('radio', { name: '12 months' }).click();
  await button(page, 'Save product').click();
  await expect(row(page, 'Gentle cleanser')).toBeVisible();

  await button(page, 'Add product').click();
  await tab(page, 'Scan').click();
  await app.scanBarcode('0212345678909');
  await expect(textbox(page, 'Name')).toHaveValue('Gentle cleanser');
  await expect(textbox(page, 'Brand')).toHaveValue('Fernway');
  await button(page, 'Opened today').click();
  await button(page, 'Save product').click();
  await expect(row(page, 'Gentle cleanser')).toContainText('21 Jan 2028');

  await button(page, 'Add product').click();
  await tab(page, 'Scan').click();
  await app.scanBarcode('212345678909');
  await expect(textbox(page, 'Name')).toHaveValue('Gentle cleanser');
  await tab(page, 'Scan').click();
  await app.scanBarcode('2001234567893');
  await button(page, 'Type the details').click();
  await expect(textbox(page, 'Name')).toBeEmpty();
  await textbox(page, 'Name').fill('Lip balm');
  await button(page, 'Save product').click();
  await expect(row(page, 'Lip balm')).toBeVisible();
  expect((await app.stored()).products).toMatchObject([
    { name: 'Gentle cleanser', barcode: '212345678909' },
    { name: 'Lip balm', barcode: '2001234567893', brand: null },
  ]);
});

test('a label is read behind both consents, and a failure keeps what was entered', async ({
  app,
  page,
}) => {
  await app.open('/routine', { server: '500' });
  await button(page, 'Add product').click();
  await textbox(page, 'Name').fill('Half a na');
  await tab(page, 'Scan').click();
  await app.scanBarcode('2001234567893');
  await button(page, 'Read the label').click();
  await button(page, 'Take photo').click();
  await button(page, 'Read this label').click();
  await answer(page, 'Allow AI features?', 'Allow');
  await expect(shown(page, 'Allow photo analysis?')).toBeVisible();
  expect(app.requests()).toEqual([]);
  await answer(page, 'Allow photo analysis?', 'Allow');
  await expect(page.getByRole('alert')).toBeVisible();
  await tab(page, 'Type').click();
  await expect(textbox(page, 'Name')).toHaveValue('Half a na');

  await app.setServer('ok');
  await tab(page, 'Label').click();
  await button(page, 'Take photo').click();
  await button(page, 'Read this label').click();
  await expect(textbox(page, 'Name')).toHaveValue('Sample Gentle Cleanser');
  expect((await app.stored()).products).toEqual([]);
  await button(page, 'Save product').click();
  await expect(row(page, 'Sample Gentle Cleanser')).toContainText('Sample Brand');
  expect((await app.stored()).products).toMatchObject([{ barcode: '2001234567893' }]);
});

test('expiring and expired products stand out, and a new pack moves the alerts', async ({
  app,
  page,
}) => {
  const products = [
    { name: 'Serum', openedDate: '2026-07-26', paoMonths: 6 },
    { name: 'Sunscreen', openedDate: '2026-07-18', paoMonths: 6 },
  ];
  await app.open('/routine', { seed: { products } });
  await expect(row(page, 'Serum')).toContainText('5 days left');
  await expect(row(page, 'Sunscreen')).toContainText('Expired 3 days ago');
  await expect.poll(() => alerts(app)).toEqual([new Date('2027-01-26T09:00Z')]);

  await row(page, 'Sunscreen').click();
  await button(page, 'Open a new pack').click();
  await page.getByRole('radio', { name: '3 months' }).click();
  await button(page, 'Save pack').click();
  await expect(shown(page, 'Alerts at 09:00 on 7 Apr and 21 Apr.')).toBeVisible();
  await expect.poll(() => alerts(app)).toContainEqual(new Date('2027-04-07T09:00+01:00'));

  await button(page, 'Edit').click();
  await textbox(page, 'Name').fill('Mineral sunscreen');
  await button(page, 'Save product').click();
  await button(page, 'Back').click();
  await expect(row(page, 'Mineral sunscreen')).toContainText('90 days left');
});

test('a product is stopped, started again and deleted, and past days keep its name', async ({
  app,
  page,
}) => {
  await app.open('/routine', {
    seed: {
      products: [{ name: 'Night gel', startDate: daysAgo(10) }],
      reminders: [{ product: 'Night gel', times: ['21:00'] }],
      entries: [
        { date: daysAgo(12), score: 4 },
        { date: daysAgo(10), score: 3, products: ['Night gel'] },
        { date: daysAgo(8), score: 2 },
      ],
    },
  });
  await row(page, 'Night gel').click();
  const detail = page.getByRole('main');
  await expect(detail).toContainText(/1\s*Listed\s*of 2 logged days/);
  await expect(detail).toContainText(/4\.0.*1 of 28 days logged.*2\.5.*2 of 11 days logged/);
  await expect.poll(() => repeats(app)).toEqual(['daily 21:00']);

  await button(page, 'Delete product').click();
  await button(page, 'Stop instead').click();
  await textbox(page, 'End date').fill(daysAgo(5));
  await button(page, 'Stop product').click();
  await expect.poll(() => repeats(app)).toEqual([]);
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Stopped' })).toBeVisible();

  await row(page, 'Night gel').click();
  await button(page, 'Start again').click();
  await button(page, 'Start new course').click();
  await expect(button(page, '11 Jan – 16 Jan 2027')).toBeVisible();
  await expect.poll(() => repeats(app)).toEqual(['daily 21:00']);
  expect((await app.stored()).products).toMatchObject([
    { startDate: daysAgo(10), endDate: daysAgo(5) },
    { startDate: TODAY, endDate: null },
  ]);

  await button(page, 'Delete product').click();
  await button(page, 'Delete every course').click();
  await expect(shown(page, 'No products yet')).toBeVisible();
  await expect.poll(() => repeats(app)).toEqual([]);
  await app.open(`/day/${daysAgo(10)}`);
  await expect(shown(page, 'Night gel').first()).toBeVisible();
});

test('a reminder is added, changed, switched off and deleted', async ({ app, page }) => {
  await app.open('/routine', { seed: { products: [{ name: 'Cream' }, { name: 'Gel' }] } });
  await button(page, 'Reminders').click();
  await button(page, 'Add reminder').click();
  await button(page, 'Save reminder').click();
  await expect(shown(page, 'Choose a product or medication.')).toBeVisible();
  await page.getByRole('radio', { name: 'Gel' }).click();
  await textbox(page, 'Time').fill('16:00');
  await button(page, 'Save reminder').click();
  await expect.poll(() => repeats(app)).toEqual(['daily 16:00']);

  await button(page, /^Edit reminder for Gel/).click();
  await textbox(page, 'Time').fill('17:50');
  for (const day of await page.getByRole('checkbox').all()) await day.click();
  await expect(shown(page, 'Choose at least one day.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await button(page, 'Add a time').click();
  await button(page, 'Save reminder').click();
  await expect.poll(() => repeats(app)).toEqual(['1 08:00', '1 17:50']);

  await button(page, 'Back').click();
  await expect(shown(page, 'Next on Monday at 08:00')).toBeVisible();
  await tab(page, 'Today').click();
  await expect(page.getByRole('checkbox', { name: 'Cream' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Gel' })).not.toBeChecked();

  await app.tapNotification((await app.scheduled())[0]!.id);
  await expect(page.getByRole('heading', { name: 'Gel' })).toBeVisible();
  await page.getByRole('switch', { name: 'Reminder at 08:00, 17:50, Mon' }).click();
  await expect.poll(() => repeats(app)).toEqual([]);
  await button(page, /^Edit reminder/).click();
  await button(page, 'Delete reminder').click();
  await button(page, 'Delete').click();
  await expect.poll(async () => (await app.stored()).reminders).toEqual([]);
});

test('the editor says when notifications are denied, and when a reminder won’t fit', async ({
  app,
  page,
}) => {
  const times = Array.from({ length: 11 }, (_, index) => `${10 + index}:00`);
  await app.open('/reminders', {
    controls: { permissions: { notifications: 'denied' } },
    seed: {
      products: [{ name: 'Drops' }],
      reminders: [{ product: 'Drops', times, weekdays: [1, 2, 3, 4] }],
    },
  });
  await button(page, /^Edit reminder/).click();
  const editor = page.getByRole('dialog');
  await editor.getByRole('button', { name: 'Open settings' }).click();
  await expect.poll(app.controls).toMatchObject({ settingsOpened: 1 });
  await app.set({ permissions: { notifications: 'granted' } });
  await app.leaveFor(10);
  // In the editor, and on the screen under it.
  await expect(page.getByText('Notifications are off').visible()).toHaveCount(0);

  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await expect(editor.getByText('This reminder won’t fit')).toBeInViewport();
  await expect(button(page, 'Save reminder')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await button(page, 'Save reminder').click();
  await expect.poll(() => repeats(app)).toEqual(times.map((time) => `daily ${time}`));
});

test('Settings names medication only on request, and the reminder to log follows the phone', async ({
  app,
  page,
}) => {
  await app.open('/settings', {
    seed: {
      products: [{ name: 'Doxycycline', category: 'medication' }],
      reminders: [{ product: 'Doxycycline', times: ['08:00'] }],
    },
  });
  await expect.poll(app.scheduled).toMatchObject([{ body: 'You set a reminder for 1 item.' }]);
  await page.getByRole('switch', { name: 'Show medication names' }).click();
  await expect.poll(app.scheduled).toMatchObject([{ body: 'Doxycycline' }]);

  await page.getByRole('switch', { name: 'Daily reminder to log' }).click();
  await textbox(page, 'Remind me at').fill('21:00');
  await expect.poll(() => repeats(app)).toEqual(['daily 21:00', 'daily 08:00']);
  await app.setZone('America/New_York');
  await app.leaveFor(30);
  await expect.poll(() => alerts(app)).toContainEqual(new Date(`${TODAY}T21:00-05:00`));

  await app.set({ scheduled: [] });
  await app.relaunch();
  await expect.poll(app.scheduled).toHaveLength(2);
  await app.tapNotification('log');
  await expect(page.getByRole('radio', { name: 'Score 3, Moderate' })).toBeVisible();
});

test('300 products can be searched and filtered, and only some are drawn', async ({
  app,
  page,
}) => {
  const products = [
    ...Array.from({ length: 298 }, (_, index) => ({ name: `Lotion ${index}` })),
    { name: 'Crème légère', brand: 'Fernway', openedDate: '2026-01-01', paoMonths: 6 },
    { name: 'Old toner', startDate: daysAgo(30), endDate: daysAgo(3) },
  ];
  await app.open('/routine', { seed: { products } });
  const rows = button(page, /, .* 202\d/);
  await expect(row(page, 'Lotion 0')).toBeVisible();
  await app.rest();
  expect(await rows.count()).toBeLessThan(60);

  await button(page, 'Search products').click();
  await textbox(page, 'Name or brand').fill('fernway creme');
  await expect(rows).toHaveText([/Crème légère/]);
  await page.getByRole('radio', { name: 'Stopped' }).click();
  await button(page, 'Show all products').click();
  await page.getByRole('radio', { name: 'Stopped' }).click();
  await expect(rows).toHaveText([/Old toner/]);
  await page.getByRole('radio', { name: 'Expiring' }).click();
  await expect(rows).toHaveText([/Crème légère/]);

  await tab(page, 'Today').click();
  await button(page, '289 more, 289 ticked').click();
  await expect(page.getByRole('checkbox', { name: /^Lotion/ })).toHaveCount(298);
});
