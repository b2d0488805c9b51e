import { test as base, expect } from '@playwright/test';
import { addDays, type Day } from '@/domain/day';
import { serveExport } from '../../dev/browser/host/serve';
import { createTestApp, TODAY, type TestApp } from './app';
import { watchConsole } from './console';
import { createShooter } from './shoot';

export { expect, TODAY, type TestApp };
export { expectAccessible } from './axe';

export const daysAgo = (count: number): Day => addDays(TODAY, -count);

interface Fixtures {
  app: TestApp;
  shoot: ReturnType<typeof createShooter>;
  /** Lets matching console errors and warnings pass. Any other fails the test. */
  allowConsole(pattern: RegExp): void;
}

const apiUrl = () => String(process.env.TEST_API_URL);

export const test = base.extend<Fixtures, { appUrl: string }>({
  appUrl: [
    async ({ browser }, use) => {
      const host = await serveExport({ apiUrl: apiUrl(), printer: browser });
      await use(host.url);
      host.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, use) => use(appUrl),
  allowConsole: [
    async ({ context }, use) => {
      const { allow, complaints } = watchConsole(context, apiUrl());
      await use(allow);
      expect(complaints(), 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
  app: async ({ page }, use) => use(await createTestApp(page, apiUrl())),
  shoot: ({ app, browser }, use) => use(createShooter(app, browser)),
});
