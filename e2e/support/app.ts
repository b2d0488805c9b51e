import type { Page, Request } from '@playwright/test';
import type { LaunchOptions } from '../../dev/browser/launch';
import { FAKE_MODE_HEADER, type FakeMode } from '../../dev/server/fake-modes';
import { createDriver } from './driver';
import { SCREENS, type ScreenWidth } from './phone';

/** A Thursday. */
export const TODAY = '2027-01-21';

export interface OpenOptions extends LaunchOptions {
  /** "2027-03-28T23:59" on the phone's wall clock, or with "Z" an instant. The clock runs on from it. */
  now?: string;
  zone?: string;
  locale?: string;
  screen?: ScreenWidth;
  server?: FakeMode;
  /** A new install, which begins with onboarding. */
  fresh?: boolean;
}

const FIRST_OPEN = {
  now: `${TODAY}T09:41`,
  zone: 'Europe/London',
  screen: 390,
  seed: {},
} satisfies OpenOptions;

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** The driver, with a clock, a place, a screen and a server that the test chooses. */
export async function createTestApp(page: Page, apiUrl: string) {
  const { launch, ...driver } = await createDriver(page);
  const devtools = await page.context().newCDPSession(page);
  const requests: Request[] = [];
  page.on('request', (request) => request.url().startsWith(apiUrl) && requests.push(request));
  let hasOpened = false;

  const setZone = (timezoneId: string) =>
    devtools.send('Emulation.setTimezoneOverride', { timezoneId });
  const setClock = async (now: string) =>
    page.clock.setSystemTime(await page.evaluate((text) => new Date(text).getTime(), now));
  const setServer = (mode: FakeMode) => page.setExtraHTTPHeaders({ [FAKE_MODE_HEADER]: mode });
  async function setScreen(width: ScreenWidth) {
    const { viewport, insets } = SCREENS[width];
    await page.setViewportSize(viewport);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  return {
    ...driver,
    setZone,
    setClock,
    setServer,
    setScreen,
    /** Opening again is a relaunch of the same phone: it changes only what it names. */
    async open(path = '/', given: OpenOptions = {}) {
      const { now, zone, locale, screen, server, fresh, ...options } = {
        ...(!hasOpened && FIRST_OPEN),
        ...given,
      };
      hasOpened = true;
      if (zone) await setZone(zone);
      if (now) await setClock(now);
      if (screen) await setScreen(screen);
      if (server) await setServer(server);
      if (locale) {
        await page.addInitScript((value) => {
          Object.defineProperty(navigator, 'language', { value, configurable: true });
        }, locale);
      }
      await launch(path, fresh ? { ...options, seed: undefined, erase: true } : options);
    },
    /** Leaves the app for that long, then returns to it. */
    async leaveFor(seconds: number) {
      await driver.background();
      await page.clock.fastForward(seconds * 1000);
      await driver.foreground();
    },
    /** What the app has sent to the API so far. */
    requests: () =>
      requests.map((request) => {
        const { pathname, searchParams } = new URL(request.url());
        return {
          path: pathname,
          query: Object.fromEntries(searchParams),
          headers: request.headers(),
          body: request.postData() ?? '',
        };
      }),
  };
}
