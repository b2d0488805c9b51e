import { expect, expectAccessible, test } from './support';
import { diaryOf, QUIET_DIARY, WEATHER_DIARY } from './support/patterns';
import { lightSample } from './support/sample';
import { button, openTab, saveToday, shown } from './support/steps';

const card = (page) => page.getByRole('button', { name: /^Patterns/ });

test('a finding shows on Progress and in full, free and offline', async ({ app, page }) => {
  await app.open('/progress', { seed: lightSample(180), controls: { airplaneMode: true } });
  const sentence =
    /The day after you tagged stress, your score averaged \d\.\d \(\d+ days\); otherwise \d\.\d \(\d+ days\)\./;
  await expect(card(page)).toContainText(sentence);
  await card(page).click();

  await expect(page.getByRole('heading', { name: 'Stress' })).toBeVisible();
  await expect(page.getByRole('main')).toContainText(sentence);
  await expect(page.getByRole('img', { name: /^Day after: average/ }).first()).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/trigger|cause/i);
  await expectAccessible(page);

  await button(page, 'How patterns are found').click();
  await expect(page.getByRole('dialog')).toContainText('Flares last for days');
  expect(app.requests()).toEqual([]);
});

test('too early to tell, until the missing day is logged', async ({ app, page }) => {
  const seed = diaryOf(20, (ago) =>
    [2, 3, 7, 11, 12, 15, 20].includes(ago) ? { score: 4, tags: ['stress'] } : { score: 2 },
  );
  await app.open('/patterns', { seed });
  await expect(page.getByRole('heading', { name: 'Too early to tell' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: '20 of 21 days logged' })).toBeVisible();

  await button(page, 'Log today').click();
  await saveToday(page, 2);
  await openTab(page, 'Progress');
  await expect(card(page)).toContainText(
    'On days when you tagged stress, your score averaged 4.0 (7 days); otherwise 2.0 (14 days).',
  );
});

test('nothing stands out, and the screen says what is missing', async ({ app, page }) => {
  await app.open('/reports', { seed: QUIET_DIARY });
  await card(page).click();
  await expect(page.getByRole('heading', { name: 'Nothing stands out' })).toBeVisible();
  await expect(shown(page, '15 days tagged')).toBeVisible();
  await expect(shown(page, 'Tagged on 2 of the 6 days needed')).toBeVisible();
  await expect(button(page, 'Higher humidity')).toContainText('Weather is off in Settings');
  await button(page, 'Higher humidity').click();
  await expect(page.getByRole('switch', { name: 'Weather' })).toBeVisible();
});

test('findings join the short summary and its shared text', async ({ app, page }) => {
  await app.open('/reports', { seed: WEATHER_DIARY });
  const sentence =
    'On days when humidity was above 55%, your score averaged 1.0 (9 days); otherwise 3.0 (18 days).';
  await expect(shown(page, sentence)).toBeVisible();
  const { buffer } = await app.share(button(page, 'Share as text'));
  expect(buffer.toString()).toContain(`Patterns\n• ${sentence}\n\nA pattern shows`);
});
