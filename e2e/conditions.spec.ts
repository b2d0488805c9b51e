import { daysAgo, expect, test, TODAY } from './support';
import { button, byId, passWelcome, saveToday, shown, startDiary, toggle } from './support/steps';

const today = async (app) => (await app.stored()).days.find(({ date }) => date === TODAY);

const WEATHER_ON = {
  seed: { settings: { weatherEnabled: true } },
  controls: { permissions: { location: 'granted' } },
};

/** The page hears of it a moment later. */
async function setAirplaneMode(app, airplaneMode) {
  await app.rest();
  await app.page.context().setOffline(airplaneMode);
  await expect.poll(app.controls).toMatchObject({ airplaneMode });
}

test('acceptance 7: in airplane mode the entry saves, and its weather stays empty', async ({
  app,
  page,
}) => {
  await app.open('/', WEATHER_ON);
  await setAirplaneMode(app, true);
  await saveToday(page, 3);
  await page.getByRole('button', { name: 'Day detail' }).click();
  await expect(button(page, 'Delete')).toBeVisible();
  await expect(shown(page, /Humidity|UV/)).toHaveCount(0);

  // Coming back online brings no retry, and no prompt for one.
  await setAirplaneMode(app, false);
  await app.leaveFor(30);
  await app.rest();
  expect(await today(app)).toMatchObject({ score: 3, humidityPct: null, uvIndex: null });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(app.requests()).toEqual([]);
  expect((await app.stored()).settings.weatherEnabled).toBe(true);
});

test('weather and sleep, switched on in onboarding, reach today’s entry', async ({ app, page }) => {
  await app.open('/', { fresh: true });
  await passWelcome(page);
  expect((await app.controls()).prompts).toMatchObject({ location: 0, sleep: 0 });
  for (const name of ['Weather', 'Sleep']) {
    await toggle(page, name).click();
    await expect(toggle(page, name)).toBeChecked();
  }
  expect((await app.controls()).prompts).toMatchObject({ location: 1, sleep: 1 });
  await startDiary(page);

  const until = (time) => ({
    start: Date.parse(`${daysAgo(1)}T23:00Z`),
    end: Date.parse(`${TODAY}T${time}Z`),
  });
  await app.set({ sleepIntervals: [until('03:40')] });
  await saveToday(page, 3);
  await expect.poll(() => today(app)).toMatchObject({ humidityPct: 58, sleepMinutes: 280 });
  await button(page, 'Edit').click();
  await saveToday(page, 2);
  await page.getByRole('button', { name: 'Day detail' }).click();
  await expect(byId(page, 'conditions')).toContainText(/58%.*Humidity.*4\.2.*Peak UV/);

  // The watch syncs later.
  await app.set({ sleepIntervals: [until('03:40'), until('06:05')] });
  await app.leaveFor(3600);
  await expect.poll(() => today(app)).toMatchObject({ score: 2, sleepMinutes: 425 });
  expect(app.requests()).toMatchObject([{ path: '/weather', query: { lat: '52.5', lon: '13.4' } }]);
});

test('a failed weather look-up is silent', async ({ app, page }) => {
  await app.open('/', { ...WEATHER_ON, server: '500' });
  await Promise.all([page.waitForResponse(/\/weather/), saveToday(page, 3)]);
  await app.rest();
  expect(await today(app)).toMatchObject({ humidityPct: null, uvIndex: null });
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('without their permissions, weather and sleep stay off and say why', async ({ app, page }) => {
  await app.open('/settings', WEATHER_ON);
  await expect(toggle(page, 'Weather')).toBeChecked();
  await app.set({ permissions: { location: 'denied' }, answers: { sleep: 'denied' } });
  await app.leaveFor(5);
  await expect(toggle(page, 'Weather')).not.toBeChecked();

  await toggle(page, 'Weather').click();
  await button(page, 'Open settings').click();
  await expect.poll(async () => (await app.controls()).settingsOpened).toBe(1);
  await toggle(page, 'Sleep').click();
  await expect(shown(page, 'Sleep access is off')).toBeVisible();
  await button(page, 'OK').click();
  expect((await app.stored()).settings).toMatchObject({
    weatherEnabled: false,
    sleepEnabled: false,
  });
});
