import { test } from '../support';
import {
  button,
  noteField,
  passWelcome,
  saveToday,
  scoreTile,
  startDiary,
  toggle,
} from '../support/steps';

test('onboarding', async ({ app, page, shoot }) => {
  await app.open('/', { fresh: true });
  for (const slide of [1, 2, 3]) {
    await shoot(`welcome-${slide}`, { largeText: slide === 3 });
    await button(page, 'Next').click();
  }
  await shoot('welcome-setup', { largeText: true });
  await button(page, 'Back').click();
  await passWelcome(page);
  await startDiary(page);
  await shoot('today-empty', { largeText: true });
});

test('logging a day', async ({ app, page, shoot }) => {
  await app.open('/', { demo: 60, plan: 'paid' });
  await shoot('today');
  await button(page, 'Add photo').click();
  await shoot('capture', { largeText: true });
  await button(page, 'Take photo').click();
  await shoot('capture-review', { largeText: true });
  await button(page, 'Use photo').click();
  await noteField(page).fill('Less tight this morning. A little dry around the chin.');
  await page.getByRole('checkbox', { name: 'Poor sleep' }).click();
  await scoreTile(page, 2).click();
  await shoot('today-draft');
  await button(page, 'Discard draft').click();
  await shoot('today-discard', { largeText: true });
  await button(page, 'Keep editing').click();
  await saveToday(page, 2);
  await shoot('today-logged', { largeText: true });
});

test('the camera without a photo or a permission', async ({ app, page, shoot }) => {
  await app.open('/', { now: '2027-01-21T00:30' });
  await shoot('today-after-midnight');
  await button(page, 'Add photo').click();
  await shoot('capture-guide');
  await app.set({ permissions: { camera: 'denied' } });
  await app.leaveFor(1);
  await shoot('capture-denied');
});

test('settings', async ({ app, page, shoot }) => {
  await app.open('/settings', { demo: 60 });
  await shoot('settings', { scrolls: 3, largeText: true });
  for (const title of ['Privacy', 'Not a medical device', 'Terms of use', 'Attributions']) {
    await button(page, title).click();
    await shoot(`settings-${title.toLowerCase().replaceAll(' ', '-')}`);
    await button(page, 'Back').click();
  }
  await app.set({ answers: { sleep: 'denied' } });
  await toggle(page, 'Sleep').click();
  await shoot('settings-sleep-refused');
});
