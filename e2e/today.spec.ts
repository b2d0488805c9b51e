import { daysAgo, expect, expectAccessible, test, TODAY } from './support';
import {
  addPhoto,
  button,
  byId,
  noteField,
  openTab,
  passWelcome,
  saveToday,
  scoreTile,
  shown,
  startDiary,
} from './support/steps';

test('acceptance 1: a first day is logged and shows in the calendar', async ({ app, page }) => {
  await app.open('/', { fresh: true });
  await expectAccessible(page);
  await passWelcome(page);
  await expect(button(page, 'Start my diary')).toBeDisabled();
  await startDiary(page);
  await app.rest();
  expect(new Set(Object.values((await app.controls()).permissions))).toEqual(new Set(['unasked']));

  await page.getByRole('checkbox', { name: 'Stress' }).click();
  await expectAccessible(page);
  await saveToday(page, 3);

  await openTab(page, 'Calendar');
  const cell = byId(page, `day-${TODAY}`);
  await expect(cell).toHaveAccessibleName(/score 3/);
  const fills = await cell.evaluate((element) =>
    [element, ...element.querySelectorAll('*')].map(
      (part) => getComputedStyle(part).backgroundColor,
    ),
  );
  expect(fills).toContain('rgb(220, 145, 42)');
  await cell.click();
  await expect(button(page, 'Delete')).toBeVisible();
  await expect(shown(page, 'Stress')).toHaveCount(1);
});

test('acceptance 3: Save waits for a score, and both fit the smallest phone', async ({
  app,
  page,
}) => {
  await app.open('/', { screen: 320, demo: 10 });
  await expect(scoreTile(page, 5)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await noteField(page).fill('No score yet');
  await expect(button(page, 'Save')).toBeDisabled();

  await scoreTile(page, 2).click();
  await button(page, 'Save').dblclick();
  await expect(button(page, 'Edit')).toBeVisible();
  expect((await app.stored()).days.filter(({ date }) => date === TODAY)).toHaveLength(1);
});

test('a draft survives a kill, and nothing of it is readable on disk', async ({ app, page }) => {
  await app.open('/');
  await scoreTile(page, 4).click();
  await noteField(page).pressSequentially('marmalade on the cheek');
  await addPhoto(page);
  await app.relaunch();

  await expect(scoreTile(page, 4)).toBeChecked();
  await expect(noteField(page)).toHaveValue('marmalade on the cheek');
  expect((await app.stored()).days).toEqual([]);
  await saveToday(page, 4);
  await app.relaunch();

  const uri = await page
    .getByRole('img', { name: 'Front photo' })
    .locator('img')
    .getAttribute('src');
  const base64 = uri.split(',')[1];
  const secrets = [
    'marmalade',
    base64.slice(2000, 2044),
    Buffer.from(base64, 'base64').subarray(1500, 1532),
  ];
  const files = await app.disk();
  expect(files.length).toBeGreaterThanOrEqual(3);
  expect(files.filter(({ bytes }) => secrets.some((secret) => bytes.includes(secret)))).toEqual([]);
});

test('a long note and a full disk are explained, and nothing typed is lost', async ({
  app,
  page,
}) => {
  const alert = page.getByRole('alert').last();
  const note = '🙂'.repeat(500);
  await app.open('/');
  await scoreTile(page, 1).click();
  await noteField(page).fill('a'.repeat(501));
  await button(page, 'Save').click();
  await expect(alert).toHaveText(/^Not saved\s*This note has 501 characters/);
  await expect(noteField(page)).toHaveValue('a'.repeat(501));

  // The draft meets the full disk first, so only the title tells that a Save has failed.
  await app.set({ diskFull: true });
  await noteField(page).fill(note);
  await expect(alert).toHaveText(/^Your phone is out of storage/);
  for (const title of ['Not saved', 'Still not saved']) {
    await button(page, 'Save').click();
    await expect(alert).toHaveText(new RegExp(`^${title}\\s*Your phone is out of storage`));
  }
  expect((await app.stored()).days).toEqual([]);
  await expect(scoreTile(page, 1)).toBeChecked();
  await expect(noteField(page)).toHaveValue(note);

  await app.set({ diskFull: false });
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  expect(await app.stored()).toMatchObject({ days: [{ score: 1, note }], drafts: [] });
});

test('a missed day is one tap away, an edit can be abandoned, and tomorrow is refused', async ({
  app,
  page,
}) => {
  await app.open('/');
  await button(page, /19 January, not logged/).click();
  await expect(page.getByRole('heading', { name: 'How was your skin?' })).toBeVisible();
  await saveToday(page, 5);

  await button(page, 'Edit').click();
  await scoreTile(page, 1).click();
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Edit')).toBeVisible();
  expect(await app.stored()).toMatchObject({ days: [{ date: daysAgo(2), score: 5 }], drafts: [] });

  await app.leaveFor(3600);
  await expect(page.getByRole('heading', { name: 'How is your skin today?' })).toBeVisible();
  await button(page, /18 January, not logged/).click();
  const monday = shown(page, /Monday,? 18 January/);
  await expect(monday).toBeVisible();
  await app.leaveFor(30);
  await app.rest();
  await expect(monday).toBeVisible();
  await openTab(page, 'Today');
  await expect(page.getByRole('heading', { name: 'How is your skin today?' })).toBeVisible();

  await app.open(`/log/${daysAgo(-1)}`);
  await expect(shown(page, 'That day hasn’t come yet')).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
});

test('the reminder to log and “Log today” open today, whichever day was left open', async ({
  app,
  page,
}) => {
  await app.open('/', {
    seed: { settings: { logReminderTime: '21:00' } },
    controls: { permissions: { notifications: 'granted' } },
  });
  await expect.poll(app.scheduled).not.toEqual([]);
  const ways = [
    async () => app.tapNotification((await app.scheduled())[0].id),
    () => openTab(page, 'Progress').then(() => button(page, 'Log today').click()),
  ];
  for (const goToToday of ways) {
    await button(page, /18 January, not logged/).click();
    await expect(page.getByRole('heading', { name: 'How was your skin?' })).toBeVisible();
    await goToToday();
    await expect(page.getByRole('heading', { name: 'How is your skin today?' })).toBeVisible();
  }
});

test('a draft left before midnight is offered the next morning', async ({ app, page }) => {
  await app.open('/', { now: '2027-01-21T23:30' });
  await scoreTile(page, 4).click();
  await expect(button(page, 'Discard draft')).toBeAttached();
  await app.open('/', { now: '2027-01-22T08:00' });
  await button(page, 'Open the draft').click();
  await expect(shown(page, /Yesterday, Thursday/)).toBeVisible();
  await expect(scoreTile(page, 4)).toBeChecked();
});

test('yesterday is offered until 04:00', async ({ app, page }) => {
  await app.open('/', { now: '2027-01-22T03:55' });
  await expect(button(page, 'Log yesterday instead')).toBeVisible();
  await page.clock.fastForward('05:00');
  await expect(button(page, 'Log yesterday instead')).toBeHidden();
});

test('after midnight, yesterday is still offered once today is logged', async ({ app, page }) => {
  await app.open('/', { now: '2027-01-21T00:30' });
  await saveToday(page, 2);
  await button(page, 'Log yesterday too').click();
  await expect(shown(page, /Yesterday, Wednesday/)).toBeVisible();
});

test('at midnight an untouched form moves on, and a started one stays on its day', async ({
  app,
  page,
}) => {
  await app.open('/', { now: '2027-01-21T23:50' });
  await expect(shown(page, /Thursday,? 21 January/)).toBeVisible();
  await page.clock.fastForward('40:00');
  await expect(shown(page, /Friday,? 22 January/)).toBeVisible();

  await button(page, 'Log yesterday instead').click();
  await expect(shown(page, /Yesterday, Thursday/)).toBeVisible();
  await saveToday(page, 2);

  await button(page, /22 January, not logged/).click();
  await scoreTile(page, 4).click();
  await expect(button(page, 'Discard draft')).toBeAttached();
  await page.clock.fastForward('24:00:00');
  await expect(shown(page, /Yesterday, Friday/)).toBeVisible();
  await saveToday(page, 4);
  expect((await app.stored()).days).toMatchObject([
    { date: '2027-01-21', score: 2 },
    { date: '2027-01-22', score: 4 },
  ]);
});

test('the chosen appearance lasts, and the privacy page opens', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await app.relaunch();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(6, 8, 7)');
  await button(page, 'Privacy').click();
  await expect(shown(page, 'Your diary stays on this phone.')).toBeVisible();
});
