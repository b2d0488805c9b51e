import type { Browser, BrowserContextOptions } from '@playwright/test';

export type Profile = Awaited<ReturnType<typeof openProfile>>;

/**
 * A browser context that tests take turns in. An idle page keeps its renderer alive, and with it
 * the compiled app: compiling is more than half of a launch in a new context.
 */
export async function openProfile(
  browser: Browser,
  origin: string,
  options: BrowserContextOptions,
) {
  const noApp = `${origin}/_host/api-url`;
  const context = await browser.newContext(options);
  const idle = await context.newPage();
  await idle.goto(noApp);
  const devtools = await context.newCDPSession(idle);

  return {
    context,
    /** Closes the test's pages, and removes all that they stored. */
    async wipe() {
      await context.setOffline(false);
      for (const page of context.pages().filter((other) => other !== idle)) {
        // A page that is only closed may go on writing for a moment.
        await page.goto(noApp);
        await page.close();
      }
      await idle.evaluate(() => localStorage.clear());
      await devtools.send('Storage.clearDataForOrigin', {
        origin,
        storageTypes: 'indexeddb,file_systems',
      });
    },
  };
}
