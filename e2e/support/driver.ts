import type { FileChooser, Locator, Page } from '@playwright/test';
import type { ControlPatch } from '@skin-diary/stand-ins';
import { readFile } from 'node:fs/promises';
import type { SqlValue } from '@/ports/sql';
import type { LaunchOptions } from '../../dev/browser/launch';
import { settle } from './settle';

/** Long enough to fill ten years of diary on a busy computer. */
export const LAUNCH_TIMEOUT_MS = 100_000;

/** Launches the app in a page and works the stand-ins around it. */
export async function createDriver(page: Page) {
  const waiting: LaunchOptions[] = [];
  await page.exposeFunction('takeLaunchOptions', () => waiting.pop());

  async function launched(loading: Promise<unknown>) {
    const timeout = LAUNCH_TIMEOUT_MS;
    const outcome = await Promise.race([
      new Promise((crashed) => page.once('pageerror', (error) => crashed(error.stack))),
      loading.then(() =>
        page.locator('html[data-launch]').getAttribute('data-launch', { timeout }),
      ),
    ]);
    if (outcome !== 'done') throw new Error(`The app didn’t launch: ${outcome}`);
  }

  const stored = () => page.evaluate(() => window.skinDiary.stored());

  return {
    page,
    async launch(path: string, options: LaunchOptions = {}) {
      waiting.push(options);
      await launched(page.goto(path));
    },
    /** Quits and starts again on the same screen. The diary and the controls stay. */
    async relaunch() {
      // After going back, the address follows the screen a moment later.
      await settle(page);
      await launched(page.reload());
    },
    /**
     * Comes before a check that something has not happened, where no sign says that it is too late
     * for it. Reading the diary takes turns with the app's own reads, however slow the database is.
     */
    async rest() {
      await stored();
      await settle(page);
    },
    background: () => page.evaluate(() => window.skinDiary.setInForeground(false)),
    foreground: () => page.evaluate(() => window.skinDiary.setInForeground(true)),

    controls: () => page.evaluate(() => window.skinDiary.controls.get()),
    set: (patch: ControlPatch) =>
      page.evaluate((sent) => window.skinDiary.controls.set(sent), patch),
    approvePurchase: () => page.evaluate(() => window.skinDiary.controls.approvePurchase()),
    expireSubscription: () => page.evaluate(() => window.skinDiary.controls.expireSubscription()),
    /** Pending notifications, soonest first. */
    scheduled: () => page.evaluate(() => window.skinDiary.scheduled()),
    tapNotification: (id: string) =>
      page.evaluate((sent) => window.skinDiary.controls.tapNotification(sent), id),
    async scanBarcode(digits: string) {
      const field = page.getByRole('textbox', { name: 'Digits to hold up' });
      await field.fill(digits);
      await field.press('Enter');
    },

    /** Every record in the diary. */
    stored,
    /** Runs behind the app's back: screens show a change only after a relaunch. */
    sql: (statement: string, params: SqlValue[] = []) =>
      page.evaluate((sent) => window.skinDiary.sql(sent.statement, sent.params), {
        statement,
        params,
      }),
    /** Every stored file, the database included, as it lies on disk. */
    async disk() {
      const files = await page.evaluate(() => window.skinDiary.disk());
      return files.map(({ path, base64 }) => ({ path, bytes: Buffer.from(base64, 'base64') }));
    },
    keychain: () => page.evaluate(() => window.skinDiary.storage.keychain.read()),
    /** `null` removes the item. */
    setKeychain: (item: string | null) =>
      page.evaluate((sent) => window.skinDiary.storage.keychain.write(sent), item ?? ''),

    /** Taps the control, and returns what it hands to the share sheet. */
    async share(control: Locator) {
      const [download] = await Promise.all([
        page.waitForEvent('download', { timeout: 60_000 }),
        control.click(),
      ]);
      const buffer = await readFile(await download.path());
      return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
    },
    /** Taps the control, and answers the file or photo picker that it opens. */
    async pick(control: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
      await chooser.setFiles(files);
    },
  };
}
