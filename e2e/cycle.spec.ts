import type { Page } from '@playwright/test';
import { daysAgo, expect, expectAccessible, test, TODAY } from './support';
import { started } from './support/cycle';
import {
  answer,
  button,
  byId,
  heading,
  openTab,
  passWelcome,
  shown,
  startDiary,
  toggle,
} from './support/steps';

const dateField = (page: Page, name: string) => page.getByRole('textbox', { name });

async function savePeriod(page: Page, start?: string) {
  if (start) await dateField(page, 'Start date').fill(start);
  await button(page, 'Save period').click();
  await expect(button(page, 'Save period')).toHaveCount(0);
}

test('acceptance 6: the phase reads “estimated” and matches the formula', async ({ app, page }) => {
  await app.open('/', { fresh: true, now: '2027-01-07T09:41' });
  await passWelcome(page);
  await toggle(page, 'Cycle tracking').click();
  await startDiary(page);
  await openTab(page, 'Progress');
  await byId(page, 'cycle-card').click();
  for (const start of ['2026-11-01', '2026-11-29', '2026-12-27']) {
    await button(page, 'Log period').click();
    await savePeriod(page, start);
  }
  await expect(heading(page, 'Follicular (estimated)')).toBeVisible();
  await expect(byId(page, 'span-ovulation')).toContainText('8 Jan – 10 Jan');
  await expect(shown(page, 'not for contraception or planning a pregnancy')).toBeVisible();
  await expectAccessible(page);

  await app.open('/cycle', { now: '2027-01-08T09:41' });
  await expect(heading(page, 'Ovulation window (estimated)')).toBeVisible();
  await app.open('/cycle', { now: '2027-01-11T09:41' });
  await expect(heading(page, 'Luteal (estimated)')).toBeVisible();

  await button(page, 'Started 27 Dec 2026').click();
  await savePeriod(page, '2027-01-01');
  await button(page, 'Started 29 Nov 2026').click();
  await savePeriod(page, '2026-12-01');
  await expect(shown(page, 'Cycle day 11 of about 31')).toBeVisible();
  await expect(byId(page, 'span-ovulation')).toContainText('16 Jan – 18 Jan');
});

test('impossible dates are refused, and a period is ended and deleted', async ({ app, page }) => {
  await app.open('/cycle', { seed: started(3) });
  await button(page, 'Log an earlier period').click();
  await expect(dateField(page, 'Start date')).toHaveValue(daysAgo(31));
  await dateField(page, 'Start date').fill(TODAY);
  const reason = page.getByRole('dialog').getByRole('alert');
  await expect(reason).toContainText('overlaps the period that started on 18 Jan 2027');
  await dateField(page, 'Start date').fill(daysAgo(30));
  await toggle(page, 'It has ended').click();
  await expect(dateField(page, 'End date')).toHaveValue(daysAgo(26));
  await dateField(page, 'End date').fill(daysAgo(31));
  await expect(reason).toHaveText('The end can’t be before the start.');
  await expect(button(page, 'Save period')).toBeDisabled();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await button(page, 'End period today').click();
  await button(page, '18 Jan – 21 Jan 2027').click();
  expect((await app.stored()).periods).toMatchObject([{ startDate: daysAgo(3), endDate: TODAY }]);
  await button(page, 'Delete period').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'No periods logged yet')).toBeVisible();
  expect((await app.stored()).periods).toEqual([]);
});

test('a question over a sheet takes the focus, and gives it back', async ({ app, page }) => {
  await app.open('/cycle', { seed: started(10) });
  await button(page, 'Log period').click();
  await dateField(page, 'Start date').fill(daysAgo(40));
  await button(page, 'Close').click();
  await expect(heading(page, 'Discard your changes?')).toBeFocused();
  await expect(dateField(page, 'Start date')).toHaveCount(0);
  await expectAccessible(page);

  await answer(page, 'Discard your changes?', 'Keep editing');
  await expect(button(page, 'Close')).toBeFocused();
  await expect(dateField(page, 'Start date')).toHaveValue(daysAgo(40));
});

test('a late cycle stays luteal, and at twice its length has no phase', async ({ app, page }) => {
  await app.open('/cycle', { seed: started(55) });
  await expect(heading(page, 'Luteal (estimated)')).toBeVisible();
  await expect(shown(page, 'Cycle day 56, later than estimated')).toBeVisible();

  await app.open('/cycle', { now: `${daysAgo(-1)}T09:41` });
  await expect(heading(page, 'No phase estimated')).toBeVisible();
  await expect(shown(page, 'Log your latest one')).toBeVisible();
});

test('a long gap is pointed out, and the analysis leaves it out', async ({ app, page }) => {
  const entries = [
    { date: daysAgo(1), score: 2 as const },
    { date: daysAgo(29), score: 3 as const },
    { date: daysAgo(5), score: 4 as const, note: 'Chin' },
    { date: daysAgo(174), score: 5 as const },
  ];
  await app.open('/cycle', { seed: { ...started(2, 30, 58, 175, 203, 231), entries } });
  await expect(shown(page, '46 days', { exact: true })).toBeVisible();
  await expect(shown(page, '117 days between two periods')).toBeVisible();

  await button(page, 'Cycle analysis').click();
  await button(page, 'Start free trial').click();
  const bar = (name: string) => page.getByRole('radio', { name });
  await expect(bar('Menstrual')).toHaveAccessibleName(/average 2\.5 over 2 logged days/);
  await expect(bar('Follicular')).toContainText('—');
  await expect(shown(page, '1 long gap left out')).toBeVisible();
  await expectAccessible(page);
  await bar('Luteal').click();
  await button(page, /16 January 2027, score 4/).click();
  await expect(shown(page, 'Chin', { exact: true })).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Log a period in this gap').click();
  await expect(dateField(page, 'Start date')).toHaveValue(daysAgo(147));
  await savePeriod(page);
  await button(page, 'Cycle analysis').click();
  await expect(bar('Menstrual')).toHaveAccessibleName(/average 3\.3 over 3 logged days/);
});

test('turning the cycle off hides it everywhere and keeps the periods', async ({ app, page }) => {
  const traces = /menstrual|follicular|ovulation|luteal|period day|cycle da(y|ta)|button "Cycle/i;
  const screen = () => page.locator('body').ariaSnapshot();
  async function expectNoTrace(place: string, loaded: string) {
    await expect.poll(screen, place).toContain(loaded);
    await app.rest();
    expect(await screen(), place).not.toMatch(traces);
  }
  const periodDay = byId(page, `day-${daysAgo(9)}`);
  const entries = Array.from({ length: 60 }, (_, age) => ({
    date: daysAgo(age + 1),
    score: age % 28 < 10 ? (5 as const) : (1 as const),
  }));
  await app.open('/calendar', { seed: { ...started(10, 38), entries }, plan: 'paid' });
  await expect(periodDay).toHaveAccessibleName(/period day/);
  await openTab(page, 'Progress');
  await expect.poll(screen).toMatch(traces);
  const { periods } = await app.stored();

  await openTab(page, 'Settings');
  await toggle(page, 'Cycle tracking').click();
  await expect(button(page, 'Periods and phases')).toHaveCount(0);
  await openTab(page, 'Calendar');
  await expectNoTrace('Calendar', '12 January 2027, score 5');
  await openTab(page, 'Progress');
  await expectNoTrace('Progress', 'of 27 logged days');
  for (const [path, loaded] of [
    [`/day/${daysAgo(9)}`, 'Very intense'],
    ['/reports', '29 of 30 days'],
    [`/ai-summary/${daysAgo(29)}/${TODAY}`, '29 of 30 days'],
    ['/cycle-analysis', 'Cycle tracking is off'],
    ['/cycle', 'Cycle tracking is off'],
  ] as const) {
    await app.open(path);
    await expectNoTrace(path, loaded);
  }
  expect((await app.stored()).periods).toEqual(periods);

  await button(page, 'Turn on').click();
  await expect(shown(page, 'Cycle day 11 of about 28')).toBeVisible();
});
