import { test } from '../support';
import { QUIET_DIARY, WEATHER_DIARY } from '../support/patterns';
import { button } from '../support/steps';

const centre = (locator) => locator.evaluate((node) => node.scrollIntoView({ block: 'center' }));

test('patterns found', async ({ app, page, shoot }) => {
  await app.open('/progress', { demo: 180, plan: 'paid' });
  const card = page.getByRole('button', { name: /^Patterns/ });
  await card.getByText('you tagged stress').waitFor();
  await centre(card);
  await shoot('patterns-card', { scrolls: 0 });
  await card.click();
  await shoot('patterns', { largeText: true, scrolls: 2 });
  await button(page, 'How patterns are found').click();
  await shoot('patterns-method');
});

test('patterns in a report', async ({ app, page, shoot }) => {
  await app.open('/reports', { seed: WEATHER_DIARY });
  await centre(page.getByText('humidity was above'));
  await shoot('patterns-report', { scrolls: 0 });
});

test('patterns with nothing standing out', async ({ app, shoot }) => {
  await app.open('/patterns', { seed: QUIET_DIARY });
  await shoot('patterns-nothing');
});

test('patterns too early', async ({ app, page, shoot }) => {
  await app.open('/progress', { demo: 12 });
  await centre(page.getByText('Too early to tell'));
  await shoot('patterns-card-early', { scrolls: 0 });
  await page.getByText('Too early to tell').click();
  await shoot('patterns-early', { largeText: true });
});

test('patterns of an empty diary', async ({ app, shoot }) => {
  await app.open('/patterns');
  await shoot('patterns-empty', { scrolls: 0 });
});
