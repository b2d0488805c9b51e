import { test as base, expect } from '@playwright/test';
import { addDays, type Day } from '@/domain/day';
import { serveExport } from '../../dev/browser/host/serve';
import { createTestApp, TODAY, type TestApp } from './app';
import { watchConsole } from './console';
import { openProfile, type Profile } from './profile';
import { createShooter } from './shoot';

export { expect, TODAY, type TestApp };
export { expectAccessible } from './axe';

export const daysAgo = (count: number): Day => addDays(TODAY, -count);

interface Fixtures {
  app: TestApp;
  shoot: ReturnType<typeof createShooter>;
  /** Lets matching console errors and warnings pass. Any other fails the test. */
  allowConsole(pattern: RegExp): void;
  sheetShadows: boolean;
}

interface WorkerFixtures {
  appUrl: string;
  /** By whether they have a touch screen, which a context can't change. */
  profiles: Map<boolean, Profile>;
}

const apiUrl = () => String(process.env.TEST_API_URL);

/** Each blurs the whole screen in every frame. `will-change` keeps a filter's effect on layout. */
function removeSheetShadows() {
  const styles = new CSSStyleSheet();
  styles.replaceSync("[style*='drop-shadow'] { filter: none !important; will-change: filter }");
  document.adoptedStyleSheets.push(styles);
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  appUrl: [
    async ({ browser }, use) => {
      const host = await serveExport({ apiUrl: apiUrl(), printer: browser });
      await use(host.url);
      host.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, use) => use(appUrl),
  profiles: [
    async ({ browser: _closesLater }, use) => {
      const profiles = new Map<boolean, Profile>();
      await use(profiles);
      for (const { context } of profiles.values()) await context.close();
    },
    { scope: 'worker' },
  ],
  context: async ({ browser, profiles, appUrl, hasTouch }, use) => {
    const profile = profiles.get(hasTouch) ?? (await openProfile(browser, appUrl, { hasTouch }));
    profiles.set(hasTouch, profile);
    await use(profile.context);
    await profile.wipe();
  },
  allowConsole: [
    async ({ context }, use) => {
      const { allow, complaints, stop } = watchConsole(context, apiUrl());
      await use(allow);
      stop();
      expect(complaints(), 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
  sheetShadows: [true, { option: true }],
  app: async ({ page, sheetShadows }, use) => {
    if (!sheetShadows) await page.addInitScript(removeSheetShadows);
    await use(await createTestApp(page, apiUrl()));
  },
  shoot: ({ app, browser }, use) => use(createShooter(app, browser)),
});
