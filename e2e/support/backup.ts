import { expect } from '@playwright/test';
import type { TestApp } from './app';
import { button, shown } from './steps';

const PASSWORD = 'skinlog2024';

const fieldOf = ({ page }: TestApp, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export async function typeNewPassword(app: TestApp, password = PASSWORD, repeated = password) {
  await fieldOf(app, 'Password').fill(password);
  await fieldOf(app, 'Repeat password').fill(repeated);
}

/** From Settings and back to it. Returns the file that went to the share sheet. */
export async function exportFromSettings(app: TestApp) {
  await button(app.page, 'Export backup').click();
  await typeNewPassword(app);
  const file = await app.share(button(app.page, 'Create backup'));
  await button(app.page, 'I’ve saved it').click();
  await expect(shown(app.page, 'Last backup')).toBeVisible();
  return file;
}

export function chooseBackup(app: TestApp, file: Parameters<TestApp['pick']>[1]) {
  return app.pick(button(app.page, 'Choose a file'), file);
}

export async function enterPassword(app: TestApp, password = PASSWORD) {
  await fieldOf(app, 'Password').fill(password);
  await button(app.page, 'Open backup').click();
}

/** Holds the page's cipher after that many calls, so that a job stays running. Returns its release. */
export async function holdCipher({ page }: TestApp, after: number) {
  const release = await page.evaluateHandle((count) => {
    const encrypt = crypto.subtle.encrypt.bind(crypto.subtle);
    const { promise, resolve } = Promise.withResolvers<void>();
    crypto.subtle.encrypt = async (...input) => {
      // A pause just before, for the job to report its progress.
      if (--count === 4) await new Promise((resume) => setTimeout(resume, 150));
      if (count < 0) await promise;
      return encrypt(...input);
    };
    return resolve;
  }, after);
  return () => release.evaluate((resolve) => resolve());
}
