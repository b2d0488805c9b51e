import type { Page } from '@playwright/test';
import { daysAgo, expect, expectAccessible, test, TODAY } from './support';
import { button, byId, openTab, saveToday, scoreTile, shown } from './support/steps';
import { swipe } from './support/touch';

test.use({ hasTouch: true });

const cell = (page: Page, date: string) => byId(page, `day-${date}`);
const title = (page: Page) => byId(page, 'calendar-title');

/** Their row is hidden from screen readers, so `byId` wouldn't find them. */
const weekdays = (page: Page) => page.getByRole('main').getByTestId('calendar-weekday');

/** After a swipe the grid is still easing back, so this looks until both are measured at rest. */
async function expectUnder(page: Page, date: string, weekday: string) {
  async function offset() {
    const heading = (await weekdays(page).getByText(weekday).boundingBox())!;
    const day = (await cell(page, date).boundingBox())!;
    return Math.abs(day.x + day.width / 2 - heading.x - heading.width / 2);
  }
  await expect.poll(offset).toBeLessThan(1);
}

test('a month speaks each day’s score and marks, and stands beside the month before', async ({
  app,
  page,
}) => {
  await app.open('/calendar', {
    screen: 320,
    seed: {
      entries: [
        { date: '2026-12-31', score: 5 },
        { date: '2027-01-01', score: 1 },
        { date: '2027-01-07', score: 3, photos: ['front'] },
        { date: '2027-01-20', score: 1 },
      ],
      products: [{ name: 'Barrier cream', startDate: '2027-01-07' }],
      periods: [{ startDate: '2027-01-06', endDate: '2027-01-08' }],
      settings: { cycleEnabled: true },
    },
  });
  await expect(cell(page, '2027-01-07')).toHaveAccessibleName(
    /^Thursday,? 7 January 2027, score 3, photo, product started, period day$/,
  );
  await expect(cell(page, '2027-01-08')).toHaveAccessibleName(/2027, no entry, period day$/);
  await expect(cell(page, TODAY)).toHaveAccessibleName(/2027, no entry, today$/);
  await expect(cell(page, '2027-01-22')).toBeDisabled();
  expect((await cell(page, '2027-01-07').boundingBox())!.width).toBeGreaterThanOrEqual(44);

  const figures = byId(page, 'calendar-figures');
  await expect(figures).toContainText(/3\s*Days logged\s*1 in Dec/);
  await expect(figures).toContainText(/1\.7\s*Average\s*5\.0 in Dec/);
  await expect(figures).toContainText(/2\s*Good days\s*0 in Dec/);
  await expect(figures).toContainText('67% good, of 3 logged days');
  await expectAccessible(page);

  await app.open('/calendar', { seed: { settings: { cycleEnabled: false } } });
  await app.rest();
  await expect(cell(page, '2027-01-08')).toHaveAccessibleName(/no entry$/);
  await expect(page.getByRole('group', { name: 'Legend' })).not.toContainText('Period');
});

test('arrows, swipes, the jump and the year view reach a leap February and a six-row month', async ({
  app,
  page,
}) => {
  await app.open('/calendar', { seed: { entries: [{ date: '2024-02-29', score: 4 }] } });
  await button(page, 'Previous month').click();
  await expect(title(page)).toHaveText('December 2026');
  await swipe(cell(page, '2026-12-17'), 'right');
  await expect(title(page)).toHaveText('November 2026');
  await expect(byId(page, /^day-/)).toHaveCount(30);
  const tops = await byId(page, /^day-/).evaluateAll((days) =>
    days.map((day) => day.getBoundingClientRect().top),
  );
  expect(new Set(tops).size).toBe(6);
  await expectUnder(page, '2026-11-30', 'Mon');
  await swipe(cell(page, '2026-11-19'), 'left');
  await expect(title(page)).toHaveText('December 2026');
  await button(page, 'Next month').click();

  await button(page, 'January 2027, choose a month').click();
  await page.getByRole('radio', { name: '2024' }).click();
  await expectAccessible(page, 'the month jump');
  await button(page, 'February 2024, 1 day logged').click();
  await expect(byId(page, /^day-2024-02/)).toHaveCount(29);
  await expect(cell(page, '2024-02-29')).toHaveAccessibleName(/29 February 2024, score 4$/);
  await expectUnder(page, '2024-02-29', 'Thu');

  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(button(page, 'February 2024, 1 day logged, average score 4.0')).toBeVisible();
  await expectAccessible(page, 'the year');
  await button(page, 'Next year').click();
  await byId(page, 'month-2025-02').click();
  await expect(byId(page, /^day-2025-02/)).toHaveCount(28);
  await button(page, 'Go to today').click();
  await expect(title(page)).toHaveText('January 2027');
});

test('weeks and dates follow the locale', async ({ app, page }) => {
  await app.open('/calendar', { locale: 'en-GB' });
  await expect(weekdays(page)).toHaveText(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']);
  await expectUnder(page, '2027-01-03', 'Sun');
  await expect(cell(page, '2027-01-03')).toHaveAccessibleName(/^Sunday,? 3 January 2027/);

  await app.open('/calendar', { locale: 'en-US' });
  await expect(weekdays(page)).toHaveText(['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']);
  await expectUnder(page, '2027-01-03', 'Sun');
  await expectUnder(page, TODAY, 'Thu');
  await expect(cell(page, '2027-01-03')).toHaveAccessibleName(/^Sunday, January 3, 2027/);
});

test('a day logged at 08:00 at UTC+12 is that local day', async ({ app, page }) => {
  await app.open('/', { zone: 'Pacific/Auckland', now: '2027-06-03T08:00' });
  await saveToday(page, 2);
  await openTab(page, 'Calendar');
  await expect(cell(page, '2027-06-03')).toHaveAccessibleName(/score 2, today$/);
  await expect(cell(page, '2027-06-02')).toHaveAccessibleName(/no entry$/);
});

test('a day logged in Auckland stays visible and editable in Los Angeles the day before', async ({
  app,
  page,
}) => {
  await app.open('/', { zone: 'Pacific/Auckland', now: '2027-05-27T08:00' });
  await saveToday(page, 2);
  await app.open('/calendar', { zone: 'America/Los_Angeles', now: '2027-05-26T22:00' });
  await expect(cell(page, '2027-05-26')).toHaveAccessibleName(/no entry, today$/);
  await expect(cell(page, '2027-05-28')).toBeDisabled();

  await cell(page, '2027-05-27').click();
  await button(page, 'Edit').click();
  await scoreTile(page, 4).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Intense' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(cell(page, '2027-05-27')).toHaveAccessibleName(/27 May 2027, score 4$/);

  // Logged on its own evening, which in Auckland is already the next day.
  await cell(page, '2027-05-26').click();
  await scoreTile(page, 1).click();
  await button(page, 'Save').click();
  await expect(cell(page, '2027-05-26')).toHaveAccessibleName(/score 1/);
  await app.open('/day/2027-05-26', { zone: 'Pacific/Auckland', now: '2027-05-29T08:00' });
  await expect(page.getByRole('heading', { name: 'Calm' })).toBeVisible();
  await expect(shown(page, 'Filled in later')).toBeHidden();
});

test('left open past midnight, the calendar moves on to the new day and month', async ({
  app,
  page,
}) => {
  await app.open('/calendar', { now: '2027-01-31T23:50' });
  await expect(cell(page, '2027-01-31')).toHaveAccessibleName(/today$/);
  await page.clock.fastForward('11:00');
  await expect(cell(page, '2027-02-01')).toHaveAccessibleName(/today$/);
  await expect(cell(page, '2027-02-01')).toBeEnabled();
});

test('a search and its filters mark the grid and list the days', async ({ app, page }) => {
  await app.open('/calendar', {
    seed: {
      products: [{ name: 'Azelaic acid', startDate: '2026-01-01' }],
      entries: [
        { date: '2026-10-03', score: 2, note: 'Tried the 10% crème', products: ['Azelaic acid'] },
        { date: '2027-01-05', score: 4, note: 'CREME stung', tags: ['stress'], photos: ['front'] },
        { date: '2027-01-06', score: 4, note: 'Slept 10 hours, it’s "fine"', tags: ['stress'] },
      ],
    },
  });
  const field = page.getByRole('textbox', { name: 'Search notes' });
  // These are also read while the sheet of filters covers them.
  const rows = page.getByTestId(/^match-/);
  const choose = (name: string) => page.getByRole('checkbox', { name }).click();

  await button(page, 'Search').click();
  await field.fill('Crème');
  await expect(rows).toHaveText([/5 Jan 2027/, /3 Oct 2026/]);
  await expect(rows.first().locator('img')).toHaveJSProperty('complete', true);
  await expect(cell(page, '2027-01-05')).toHaveAccessibleName(/matches your search$/);
  await expect(cell(page, '2027-01-06')).toHaveAccessibleName(/score 4$/);
  await expectAccessible(page, 'a search');

  await field.fill(`'s "`);
  await expect(rows).toHaveText([/6 Jan 2027/]);
  await field.fill('_');
  await expect(shown(page, 'No days match')).toBeVisible();
  await field.fill('10%');
  await expect(title(page)).toHaveText('October 2026');
  await button(page, 'Next month').click();
  await button(page, 'Go to the nearest match, October 2026').click();
  await expect(cell(page, '2026-10-03')).toHaveAccessibleName(/matches your search$/);

  await button(page, 'Clear text').click();
  await button(page, 'Filters').click();
  await choose('Azelaic acid');
  await expect(rows).toHaveText([/3 Oct 2026/]);
  await button(page, 'Reset').click();
  await choose('4 · Intense');
  await choose('Stress');
  await choose('Has a photo');
  await expectAccessible(page, 'the filters');
  await button(page, 'Show 1 day').click();
  await expect(rows).toHaveText([/5 Jan 2027/]);
  await button(page, 'Remove filter Has a photo').click();
  await expect(rows).toHaveText([/6 Jan 2027/, /5 Jan 2027/]);

  await rows.first().click();
  await expect(page.getByRole('heading', { name: '6 Jan 2027' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Close search').click();
  await expect(rows).toHaveCount(0);
  await expect(byId(page, 'calendar-figures')).toBeVisible();

  await button(page, 'Search').click();
  await expect(field).toBeEmpty();
  await field.blur();
  await page.keyboard.press('Escape');
  await expect(field).toBeHidden();
  await expect(page).toHaveURL('/calendar');
});

test('a long list of matches scrolls to its end, with only a part of it drawn', async ({
  app,
  page,
}) => {
  const entries = Array.from({ length: 90 }, (_, ago) => ({
    date: daysAgo(ago),
    score: 2 as const,
    note: `dry ${ago}`,
  }));
  await app.open('/calendar', { seed: { entries } });
  await button(page, 'Search').click();
  await page.getByRole('textbox', { name: 'Search notes' }).fill('dry');
  await expect(shown(page, '90 matches')).toBeVisible();
  await page.getByRole('radio', { name: 'List' }).click();
  await expect(title(page)).toBeHidden();
  await expect(async () => {
    await byId(page, 'calendar-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(byId(page, `match-${daysAgo(89)}`)).toContainText('dry 89', {
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
  await app.rest();
  await expect.poll(() => page.getByTestId(/^match-/).count()).toBeLessThan(60);
});
