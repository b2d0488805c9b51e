import { expect, test } from './support';
import { chooseBackup, enterPassword, exportFromSettings } from './support/backup';
import {
  addPhoto,
  button,
  byId,
  noteField,
  openTab,
  passWelcome,
  saveToday,
  shown,
  startDiary,
  toggle,
} from './support/steps';

test('half a year: late nights, missed weeks, a new routine, a flight, a lapse and a new phone', async ({
  app,
  page,
}) => {
  test.slow();
  const chip = (name) => page.getByRole('checkbox', { name });
  const scores = async () =>
    Object.fromEntries((await app.stored()).days.map(({ date, score }) => [date, score]));

  /** The app stays in memory, as it does on a phone that is never restarted. */
  async function returnAt(now, zone?) {
    await app.background();
    if (zone) await app.setZone(zone);
    await app.setClock(now);
    await app.foreground();
  }
  async function addProduct(name) {
    await openTab(page, 'Routine');
    await button(page, 'Add product').click();
    await openTab(page, 'Type');
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
    await button(page, 'Opened today').click();
    await page.getByRole('textbox', { name: 'Months after opening' }).fill('6');
    await button(page, 'Save product').click();
    await expect(button(page, new RegExp(`^${name},`))).toBeVisible();
  }

  await test.step('January, in Auckland', async () => {
    await app.open('/', { fresh: true, zone: 'Pacific/Auckland', now: '2027-01-04T08:00' });
    await passWelcome(page);
    await toggle(page, 'App lock').click();
    await expect(toggle(page, 'App lock')).toBeChecked();
    await startDiary(page);
    await addProduct('Foaming wash');
    await openTab(page, 'Today');
    await addPhoto(page);
    await noteField(page).fill('Sore along the jaw');
    await saveToday(page, 4);
  });

  await test.step('a log after midnight goes to the day that has just ended', async () => {
    await returnAt('2027-01-06T00:40');
    await button(page, 'Log yesterday instead').click();
    await expect(shown(page, /^Yesterday/)).toBeVisible();
    await saveToday(page, 5);
  });

  await test.step('after missed weeks, one of the days is filled in', async () => {
    await returnAt('2027-02-10T21:00');
    await saveToday(page, 3);
    await openTab(page, 'Calendar');
    await byId(page, 'day-2027-02-01').click();
    await page.getByRole('radio', { name: 'Score 4' }).click();
    await button(page, 'Save').click();
    await expect(byId(page, 'day-2027-02-01')).toHaveAccessibleName(/score 4/);
  });

  await test.step('in March one product replaces another', async () => {
    await returnAt('2027-03-01T19:00');
    await openTab(page, 'Routine');
    await button(page, /^Foaming wash,/).click();
    await button(page, 'Mark as stopped').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Stop product' }).click();
    await button(page, 'Back').click();
    await addProduct('Milk cleanser');

    await returnAt('2027-03-02T19:00');
    await openTab(page, 'Today');
    await expect(shown(page, /2 March/)).toBeVisible();
    await expect(chip('Milk cleanser')).toBeChecked();
    await expect(chip('Foaming wash')).toBeHidden();
    await addPhoto(page);
    await saveToday(page, 2);
  });

  await test.step('a trial opens Compare, and its lapse locks only that', async () => {
    await openTab(page, 'Progress');
    await button(page, 'Compare').click();
    await button(page, 'Start free trial').click();
    await expect(page.getByRole('heading', { name: 'Compare' })).toBeVisible();

    await app.expireSubscription();
    await returnAt('2027-04-04T09:00');
    await expect(page.getByRole('heading', { name: 'Skin Diary Plus' })).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'Today');
    await saveToday(page, 2);
  });

  await test.step('a day logged before flying east across the date line keeps its date', async () => {
    await returnAt('2027-05-27T08:00');
    await expect(shown(page, /27 May/)).toBeVisible();
    await saveToday(page, 1);
    await returnAt('2027-05-26T22:00', 'America/Los_Angeles');
    await expect(shown(page, /26 May/)).toBeVisible();
    await saveToday(page, 3);
    await openTab(page, 'Calendar');
    await expect(byId(page, 'day-2027-05-27')).toHaveAccessibleName(/score 1/);
  });

  await test.step('in July the diary moves to a new phone', async () => {
    await returnAt('2027-07-04T10:00');
    await openTab(page, 'Settings');
    const backup = await exportFromSettings(app);
    await app.open('/', { fresh: true });
    await button(page, 'Restore a backup').click();
    await chooseBackup(app, backup);
    await enterPassword(app);
    await button(page, 'Replace my diary').click();

    await button(page, 'Add photo').click();
    await expect(shown(page, 'Line up with your photo from 2 Mar')).toBeVisible();
    await button(page, 'Back').click();
    await saveToday(page, 1);
  });

  expect(await scores()).toEqual({
    '2027-01-04': 4,
    '2027-01-05': 5,
    '2027-02-01': 4,
    '2027-02-10': 3,
    '2027-03-02': 2,
    '2027-04-04': 2,
    '2027-05-26': 3,
    '2027-05-27': 1,
    '2027-07-04': 1,
  });
  expect((await app.stored()).settings.lockEnabled).toBe(true);
  await expect
    .poll(async () => (await app.scheduled()).map(({ at }) => new Date(at)))
    .toEqual([new Date('2027-08-18T09:00-07:00'), new Date('2027-09-01T09:00-07:00')]);
  expect(app.requests()).toEqual([]);
});
