import { decode } from 'jpeg-js';
import { daysAgo, expect, expectAccessible, test } from './support';
import { cameraFile, csvFile, daylioExport, redAndBlue } from './support/history';
import { button, byId, openTab, scoreTile, shown, toggle } from './support/steps';
import { pinchOpen, swipe } from './support/touch';

const choose = (app, content) =>
  app.pick(button(app.page, 'Choose a file'), csvFile('diary.csv', content));
const radio = (scope, name) => scope.getByRole('radio', { name });

async function goOn(page, ...headings) {
  for (const name of headings) {
    await button(page, 'Continue').click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
}

/** The front photo of the form: its colour at the top and at the bottom, and any metadata. */
async function draftPhoto(page) {
  const uri = await button(page, 'Replace front photo').locator('img').getAttribute('src');
  const jpeg = Buffer.from(uri.split(',')[1], 'base64');
  const { width, height, data } = decode(jpeg);
  const colourAt = (y) => (data[4 * (y * width + Math.floor(width * 0.7))] > 128 ? 'red' : 'blue');
  return {
    aspect: width / height,
    colours: [2, height - 3].map(colourAt),
    exif: jpeg.includes('Exif'),
  };
}

test('an export warns first, and imports unchanged on a new phone', async ({ app, page }) => {
  const entries = [
    {
      date: daysAgo(2),
      score: 4,
      tags: ['stress'],
      note: '=SUM(A1)',
      uvIndex: 0,
      sleepMinutes: 425,
    },
    { date: daysAgo(1), score: 1, tags: [], note: 'Crème, "rich"\n- twice 😀' },
  ];
  await app.open('/settings', { seed: { entries } });
  await button(page, 'Export CSV').click();
  await expect(shown(page, 'This file isn’t encrypted')).toBeVisible();
  const file = await app.share(button(page, 'Export'));
  expect(file.name).toBe('Skin Diary 2027-01-21.csv');
  expect(file.buffer.toString()).toContain(`${daysAgo(2)},4,stress,,'=SUM(A1),,0,425\r\n`);
  await expect
    .poll(async () => (await app.disk()).filter(({ path }) => path.includes('scratch')))
    .toEqual([]);

  await app.sql('DELETE FROM entries');
  await app.open('/import');
  await choose(app, file.buffer);
  await goOn(page, 'Match your scores', 'Match your tags', 'Preview');
  await button(page, 'Import 2 days').click();
  await expect(shown(page, '2 days imported')).toBeVisible();
  expect((await app.stored()).days).toMatchObject(entries);
});

test('a Daylio export: renamed moods, activities, kept days and undo', async ({ app, page }) => {
  await app.open('/settings', {
    seed: { entries: [{ date: daysAgo(2), score: 5, note: 'Mine' }] },
  });
  await button(page, 'Import CSV').click();
  await choose(app, daylioExport(12, daysAgo(1)).replace(',meh,', ',blotchy,'));
  await expect(shown(page, 'A Daylio export with 12 rows')).toBeVisible();
  await goOn(page, 'Match your scores');
  await expect(shown(page, '1 row without a score')).toBeVisible();
  await scoreTile(page.getByRole('radiogroup', { name: 'blotchy' }), 4).click();
  await goOn(page, 'Match your tags');
  await button(page, 'Choose words for Stress').click();
  await page.getByRole('checkbox', { name: 'deadline' }).click();
  await button(page, 'Done').click();
  await goOn(page, 'Preview');
  await expect(shown(page, '1 day already in your diary')).toBeVisible();
  await expect(shown(page, '1 day with several rows')).toBeVisible();
  await expectAccessible(page);
  expect((await app.stored()).days).toHaveLength(1);

  await button(page, 'Import 10 days').click();
  await button(page, 'Undo import').click();
  await expect(button(page, 'Import 10 days')).toBeVisible();
  expect((await app.stored()).days).toHaveLength(1);
  await button(page, 'Import 10 days').click();
  await button(page, 'Done').click();
  expect((await app.stored()).days.slice(-4)).toMatchObject([
    { tags: ['stress'], note: 'Cold wind, dry chin\nwork' },
    { tags: [] },
    { score: 5, note: 'Mine' },
    { score: 4, tags: ['poor_sleep'] },
  ]);
  await openTab(page, 'Calendar');
  await expect(byId(page, `day-${daysAgo(1)}`)).toHaveAccessibleName(/score 4/);
});

test('a spreadsheet: asks about dates and direction, and lists what it leaves out', async ({
  app,
  page,
}) => {
  await app.open('/import');
  const text = `My skin\n\nDate;Rating;Food;Sleep\n03/04/2026;10;Crêpes;7,5\n04/05/2026;1;;badly\nTotal;11;;`;
  await choose(app, Buffer.from(text, 'latin1'));
  await expect(button(page, 'Continue')).toBeDisabled();
  await radio(page, 'Month first').click();
  await button(page, 'Food: Not used').click();
  await page.getByRole('radio', { name: 'Note', exact: true }).click();
  await goOn(page, 'Match your scores');
  await expect(button(page, 'Continue')).toBeDisabled();
  await radio(page, 'Calmer skin').click();
  await button(page, 'Back').click();
  await expect(radio(page, 'Month first')).toBeChecked();
  await goOn(page, 'Match your scores', 'Preview');
  await expect(byId(page, 'line-5')).toContainText('“badly” isn’t a length of sleep');
  await expect(byId(page, 'line-6')).toContainText('“Total” isn’t a date');
  await toggle(page, 'Import 1 day in part').click();

  await app.set({ diskFull: true });
  await button(page, 'Import 2 days').click();
  await expect(shown(page, 'out of storage')).toBeVisible();
  await app.set({ diskFull: false });
  expect((await app.stored()).days).toEqual([]);
  await button(page, 'Import 2 days').click();
  await expect(shown(page, '2 days imported')).toBeVisible();
  expect((await app.stored()).days).toMatchObject([
    { date: '2026-03-04', score: 1, note: 'Food: Crêpes', sleepMinutes: 450 },
    { date: '2026-04-05', score: 5, sleepMinutes: null },
  ]);
});

test('one mistyped date settles nothing, and neither does a sleep of 7.30', async ({
  app,
  page,
}) => {
  await app.open('/import');
  await choose(
    app,
    'Date,Itch,Sleep\n03/01/2026,1,7.30\n30/02/2026,2,8\n13/03/2026,2,8\n03/04/2026,3,6.30',
  );
  await expect(shown(page, 'Choose how the dates are written.')).toBeVisible();
  await radio(page, 'Month first').click();
  await expect(shown(page, 'Choose how sleep is written.')).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();
  await expect(radio(page, 'Decimal hours')).toContainText('7 h 18 min');
  await radio(page, 'Hours and minutes').click();
  await goOn(page, 'Match your scores', 'Preview');
  await expect(byId(page, 'line-4')).toContainText('the other way round');
  await button(page, 'Import 2 days').click();
  await expect(shown(page, '2 days imported')).toBeVisible();
  expect((await app.stored()).days).toMatchObject([
    { date: '2026-03-01', sleepMinutes: 450 },
    { date: '2026-03-04', sleepMinutes: 390 },
  ]);
});

test('a library photo is cropped into the draft as the person frames it', async ({ app, page }) => {
  await app.open('/');
  await app.pick(button(page, 'Choose from library'), csvFile('broken.jpg', 'not a picture'));
  await expect(shown(page, 'couldn’t be opened as a photo')).toBeVisible();
  await app.pick(button(page, 'Choose a photo'), cameraFile(redAndBlue(), '2027:01:21 08:00:00'));
  await app.rest();
  await swipe(page.getByRole('img', { name: 'Photo to crop' }), 'right');
  await button(page, 'Use photo').click();
  expect(await draftPhoto(page)).toEqual({ aspect: 3 / 4, colours: ['red', 'red'], exif: false });
  expect((await app.stored()).days).toEqual([]);
});

test('a sideways photo from 1 March, 19:30 at UTC−8, is upright and offered for 1 March', async ({
  app,
  page,
}) => {
  await app.open('/', { now: '2027-03-05T10:00' });
  await app.pick(
    button(page, 'Choose from library'),
    cameraFile(redAndBlue(), '2027:03:01 19:30:00', 6),
  );
  await expect(shown(page, 'taken on 1 Mar 2027')).toBeVisible();
  await button(page, 'Add it to that day').click();
  expect(await draftPhoto(page)).toEqual({ aspect: 3 / 4, colours: ['red', 'blue'], exif: false });
  expect((await app.stored()).drafts).toMatchObject([{ date: '2027-03-01' }]);
});

test('several photos go on the days they were taken, with a score where there is none', async ({
  app,
  page,
}) => {
  const entries = [
    { date: '2027-01-10', score: 2, note: 'Mine' },
    { date: '2027-01-12', score: 3, photos: ['front'] },
  ];
  await app.open('/settings', { seed: { entries } });
  await button(page, 'Add photos').click();
  const times = ['2027:01:10 23:30:00', '2027:01:11 08:00:00', '2027:01:12 08:00:00', null];
  await app.pick(
    button(page, 'Choose photos'),
    times.map((time) => cameraFile(redAndBlue(), time)),
  );
  const card = (name) => page.getByRole('group', { name });
  await expect(shown(page, '1 of 4 ready')).toBeVisible();
  await scoreTile(card('11 Jan'), 4).click();
  await button(card('11 Jan'), 'Crop').click();
  await app.rest();
  await pinchOpen(page.getByRole('img', { name: 'Photo to crop' }));
  await button(page, 'Use this crop').click();
  await expectAccessible(page);

  await app.set({ diskFull: true });
  await button(page, 'Add 2 photos').click();
  await expect(shown(page, 'out of storage')).toBeVisible();
  await app.set({ diskFull: false });
  await button(page, 'Add 2 photos').click();
  await expect(shown(page, '2 photos added, 2 still to go')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Stay here').click();

  await page.getByRole('checkbox', { name: 'Replace it' }).click();
  await button(page, 'Choose day').click();
  await card('21 Jan').getByLabel('Day', { exact: true }).fill('2027-01-13');
  await scoreTile(card('13 Jan'), 1).click();
  await button(page, 'Add 2 photos').click();
  await expect(shown(page, '4 photos added')).toBeVisible();
  const { days } = await app.stored();
  expect(days).toMatchObject([
    { date: '2027-01-10', score: 2, note: 'Mine', photos: [{ width: 90, height: 120 }] },
    { date: '2027-01-11', score: 4 },
    { date: '2027-01-12', score: 3, photos: [{ width: 90 }] },
    { date: '2027-01-13', score: 1, photos: [{ width: 90 }] },
  ]);
  expect(days[1].photos[0].width).toBeLessThan(60);

  await page.getByRole('button', { name: /^Open .*10 January/ }).click();
  await expect(page.getByRole('main')).toContainText(/10 Jan 2027.*Mild.*Mine/);
});
