import { daysAgo, expect, test } from '../support';
import { button, byId } from '../support/steps';

test('calendar, month and year', async ({ app, page, shoot }) => {
  await app.open('/calendar', { demo: 400 });
  await shoot('calendar-month', { largeText: true });
  await button(page, /choose a month/).click();
  await shoot('calendar-jump', { largeText: true });
  await page.getByRole('radio', { name: '2026' }).click();
  await button(page, /^November 2026/).click();
  await shoot('calendar-six-rows');
  await page.getByRole('radio', { name: 'Year' }).click();
  await shoot('calendar-year', { largeText: true });
});

test('calendar, searching', async ({ app, page, shoot }) => {
  await app.open('/calendar', { demo: 120 });
  await button(page, 'Search').click();
  const field = page.getByRole('textbox', { name: 'Search notes' });
  await field.fill('spot');
  await shoot('calendar-search', { largeText: true });
  await page.getByRole('radio', { name: 'List' }).click();
  await shoot('calendar-list', { largeText: true, scrolls: 0 });
  await field.fill('sunburn');
  await shoot('calendar-no-matches');
  await button(page, 'Clear text').click();
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Stress' }).click();
  await page.getByRole('checkbox', { name: 'Has a photo' }).click();
  await shoot('calendar-filters', { largeText: true });
  await button(page, /^Show \d+ days/).click();
  await page.getByRole('radio', { name: 'Year' }).click();
  await shoot('calendar-filtered-year');
});

test('calendar, empty', async ({ app, shoot }) => {
  await app.open('/calendar');
  await shoot('calendar-empty');
  await app.open(`/day/${daysAgo(3)}`);
  await shoot('day-empty');
});

test('day detail', async ({ app, page, shoot }) => {
  await app.open(`/day/${daysAgo(1)}`, { demo: 30 });
  await shoot('day-three-photos', { largeText: true });
  await button(page, 'Delete').click();
  await shoot('day-delete');
  await button(page, 'Cancel').click();
  await button(page, 'Open the front photo').click();
  await shoot('day-photo', { largeText: true });
});

test('day detail, sparse and long', async ({ app, page, shoot }) => {
  const name = 'Ultra-gentle overnight barrier repair cream with ceramides and oat, for dry skin';
  await app.open(`/day/${daysAgo(2)}`, {
    seed: {
      products: [{ name, startDate: daysAgo(4) }],
      entries: [
        { date: daysAgo(2), score: 3, tags: ['stress'], photos: ['front'], sleepMinutes: 645 },
        {
          date: daysAgo(4),
          score: 5,
          tags: ['stress', 'poor_sleep', 'new_product'],
          products: [name],
          note: 'Hot and sore across both cheeks.\nAsk about this at the next appointment.',
          filledInOn: daysAgo(2),
        },
        { date: daysAgo(5), score: 1, photos: ['front', 'left'] },
      ],
    },
  });
  await app.sql(`UPDATE photos SET filePath = 'lost' WHERE angle = 'left'`);
  await shoot('day-one-photo');
  await button(page, 'Previous logged day').click();
  await shoot('day-no-photo', { largeText: true });
  await button(page, 'Previous logged day').click();
  await expect(page.getByText('This photo can’t be opened.')).toBeVisible();
  await shoot('day-damaged-photo');
});

test('a screen that fails to draw', async ({ app, page, shoot, allowConsole }) => {
  allowConsole(/Cannot read properties of null/);
  await app.open('/calendar', { seed: { entries: [{ date: daysAgo(1), score: 2 }] } });
  await app.sql(`UPDATE entries SET tags = 'null'`);
  await byId(page, `day-${daysAgo(1)}`).click();
  await expect(button(page, 'Go back')).toBeVisible();
  await shoot('screen-failed');
});
