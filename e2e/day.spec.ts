import { expect, expectAccessible, test } from './support';
import { answer, button, byId, heading, noteField, scoreTile, shown } from './support/steps';
import { pinchOpen, swipe } from './support/touch';

test.use({ hasTouch: true });

test('an empty past day is filled in, says so, and is edited', async ({ app, page }) => {
  await app.open('/calendar');
  const cell = byId(page, 'day-2027-01-12');
  await cell.click();
  await scoreTile(page, 4).click();
  await page.getByRole('checkbox', { name: 'Stress' }).click();
  await button(page, 'Save').click();
  await expect(cell).toHaveAccessibleName(/12 January 2027, score 4$/);
  await expect(cell.getByTestId('calendar-tile')).toHaveCSS('background-color', 'rgb(194, 73, 47)');

  await cell.click();
  const screen = page.getByRole('main');
  await expect(screen).toContainText(/Intense.*Stress.*Filled in later, on 21 Jan 2027/);
  await button(page, 'Edit').click();
  await scoreTile(page, 2).click();
  await noteField(page).fill('Calmer than I remembered');
  await button(page, 'Save').click();
  await expect(screen).toContainText(/Mild.*Filled in later.*Calmer than I remembered/);
  await button(page, 'Back').click();
  await expect(cell).toHaveAccessibleName(/score 2$/);
  expect((await app.stored()).days).toMatchObject([{ date: '2027-01-12', score: 2 }]);
});

test('a day shows what was recorded and no more, and steps over unlogged days', async ({
  app,
  page,
}) => {
  await app.open('/day/2027-01-11', {
    seed: {
      products: [
        { name: 'Old toner', startDate: '2026-01-01', deletedAt: '2027-01-15T10:00:00.000Z' },
      ],
      periods: [{ startDate: '2026-11-29' }, { startDate: '2026-12-27' }],
      settings: { cycleEnabled: true },
      entries: [
        { date: '2026-10-30', score: 1 },
        {
          date: '2027-01-11',
          score: 3,
          tags: ['poor_sleep'],
          products: ['Old toner'],
          note: '<b>Itchy</b>',
          humidityPct: 61,
          uvIndex: 0,
          sleepMinutes: 425,
          photos: ['front'],
        },
        { date: '2027-01-19', score: 5 },
      ],
    },
  });
  const screen = page.getByRole('main');
  for (const text of [
    'Moderate',
    'Poor sleep',
    'Old toner',
    '<b>Itchy</b>',
    'Luteal (estimated)',
  ]) {
    await expect(screen).toContainText(text);
  }
  await expect(screen).toContainText(/61%\s*Humidity\s*0\s*Peak UV\s*7 h 5 min\s*Sleep/);
  await expectAccessible(page);

  await swipe(button(page, 'Open the front photo'), 'right');
  await expect(heading(page, '30 Oct 2026')).toBeVisible();
  await expect(screen).not.toContainText(/Note|Products|Humidity|UV|Sleep|estimated|later|photo/);
  await expect(button(page, 'Previous logged day')).toBeDisabled();
  await swipe(screen, 'left');
  await expect(heading(page, '11 Jan 2027')).toBeVisible();
  const photo = button(page, 'Open the front photo');
  await photo.hover();
  await page.mouse.down();
  await page.mouse.move(80, await photo.boundingBox().then((box) => box!.y + box!.height / 2), {
    steps: 6,
  });
  await page.mouse.up();
  await expect(page).toHaveURL('/day/2027-01-19');
  await expect(heading(page, '19 Jan 2027')).toBeVisible();
  await button(page, 'Previous logged day').click();
  await expect(heading(page, '11 Jan 2027')).toBeVisible();
  await button(page, 'Next logged day').click();
  await expect(heading(page, '19 Jan 2027')).toBeVisible();
  await expect(button(page, 'Next logged day')).toBeDisabled();

  await button(page, 'Compare with…').click();
  await expect(page).toHaveURL(/compare\?date=2027-01-19/);
});

test('Delete asks first, then removes the day and its photo files', async ({ app, page }) => {
  await app.open('/calendar', {
    seed: {
      entries: [
        { date: '2027-01-11', score: 3, photos: ['front', 'left'] },
        { date: '2027-01-12', score: 2, photos: ['front'] },
      ],
    },
  });
  const { days } = await app.stored();
  async function filesPerDay() {
    const files = await app.disk();
    return days.map(
      ({ photos }) =>
        files.filter(({ path }) => photos.some(({ filePath }) => path.includes(filePath))).length,
    );
  }

  await byId(page, 'day-2027-01-11').click();
  await button(page, 'Delete').click();
  await expect(shown(page, '11 Jan 2027, with 2 photos, will be removed')).toBeVisible();
  await answer(page, 'Delete this day?', 'Cancel');
  await app.rest();
  expect(await filesPerDay()).toEqual([4, 2]);

  await button(page, 'Delete').click();
  await button(page, 'Delete day').click();
  await expect(byId(page, 'day-2027-01-11')).toHaveAccessibleName(/no entry$/);
  expect(await filesPerDay()).toEqual([0, 2]);
  expect((await app.stored()).days).toEqual([days[1]]);
});

test('a photo opens full screen, where it is pinched, dragged and double-tapped', async ({
  app,
  page,
}) => {
  await app.open('/day/2027-01-11', {
    seed: { entries: [{ date: '2027-01-11', score: 3, photos: ['front', 'left', 'right'] }] },
  });
  await button(page, 'Open the left photo').click();
  const screen = page.getByRole('main');
  const photo = screen.getByRole('img', { name: /photo$/ });
  const width = async () => Math.round((await photo.boundingBox())!.width);
  await expect(button(page, 'Zoom in')).toBeVisible();
  await expect(photo).toHaveAccessibleName('Left photo');
  await expectAccessible(page);

  await pinchOpen(screen);
  await expect.poll(width).toBeGreaterThan(700);
  await screen.dblclick();
  await expect.poll(width).toBe(390);

  await button(page, 'Zoom in').click();
  await expect.poll(width).toBe(780);
  await swipe(screen, 'right');
  await swipe(screen, 'right');
  await expect.poll(async () => (await photo.boundingBox())!.x).toBeCloseTo(0);

  await page.getByRole('radio', { name: 'Right' }).click();
  await expect(photo).toHaveAccessibleName('Right photo');
  await expect.poll(width).toBe(390);
  await button(page, 'Close').click();
  await expect(heading(page, 'Moderate')).toBeVisible();
});

test('a day arrives with its photo, from its cell and from a search', async ({ app, page }) => {
  const entries = ['2027-01-11', '2027-01-12'].map((date) => ({
    date,
    score: 3 as const,
    note: 'Dry',
    photos: ['front' as const],
  }));
  await app.open('/calendar', { seed: { entries } });

  async function photosOnArrival(control: string) {
    const watch = await page.evaluateHandle(() => ({
      photos: new Promise((resolve) => {
        new MutationObserver(() => {
          const screen = document.querySelector('main:has([aria-label="Back"])');
          if (screen) resolve(screen.querySelectorAll('[aria-label="Front photo"] > *').length);
        }).observe(document.body, { childList: true, subtree: true });
      }),
    }));
    await byId(page, control).click();
    const photo = button(page, 'Open the front photo').locator('img');
    await expect(photo).toHaveJSProperty('naturalHeight', 1000);
    await button(page, 'Back').click();
    return watch.evaluate(({ photos }) => photos);
  }

  expect(await photosOnArrival('day-2027-01-11')).toBe(1);
  await button(page, 'Search').click();
  await page.getByRole('textbox', { name: 'Search notes' }).fill('dry');
  expect(await photosOnArrival('match-2027-01-12')).toBe(1);
});

test('a day that is still being read doesn’t open over another tab', async ({ app, page }) => {
  await app.open('/calendar', { seed: { entries: [{ date: '2027-01-11', score: 3 }] } });
  await expect(byId(page, 'day-2027-01-11')).toBeVisible();
  await byId(page, 'day-2027-01-11')
    .or(page.getByRole('tab', { name: 'Settings' }))
    .evaluateAll((both: HTMLElement[]) => both.forEach((control) => control.click()));
  await app.rest();
  await expect(heading(page, 'Settings')).toBeVisible();
});

test('a photo that can’t be read leaves a placeholder, and the rest of the day', async ({
  app,
  page,
}) => {
  await app.open('/calendar', {
    seed: {
      entries: [{ date: '2027-01-11', score: 3, note: 'Still here', photos: ['front', 'left'] }],
    },
  });
  const { filePath } = (await app.stored()).days[0]!.photos[0]!;
  const { path } = (await app.disk()).find((file) => file.path.endsWith(filePath))!;
  await page.evaluate(
    (uri) => window.skinDiary.storage.files.write(uri, new Uint8Array(64).fill(1)),
    path,
  );

  await byId(page, 'day-2027-01-11').click();
  await expect(shown(page, 'This photo can’t be opened.')).toBeVisible();
  await expect(button(page, 'Open the left photo').locator('img')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(/Moderate.*Still here/);
});
