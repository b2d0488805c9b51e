import { expect, test, TODAY } from '../support';
import {
  chooseBackup,
  enterPassword,
  exportFromSettings,
  holdCipher,
  typeNewPassword,
} from '../support/backup';
import { button } from '../support/steps';

test('export', async ({ app, page, shoot }) => {
  await app.open('/settings', { demo: 45, plan: 'paid' });
  await page
    .getByText('aren’t in a backup')
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await shoot('backup-settings', { scrolls: 0 });
  await button(page, 'Delete all data').click();
  await shoot('delete-all');
  await button(page, 'Make a backup first').click();
  await shoot('backup-export', { largeText: true });
  await typeNewPassword(app, 'short', 'other');
  await button(page, 'Create backup').click();
  await shoot('backup-export-errors');

  await typeNewPassword(app);
  const release = await holdCipher(app, 1);
  await button(page, 'Create backup').click();
  await shoot('backup-creating');
  await release();
  await expect(page.getByText('Your backup is ready')).toBeVisible();
  await shoot('backup-ready', { largeText: true });
  await button(page, 'Back').click();
  await shoot('backup-leaving');
});

test('import', async ({ app, page, shoot }) => {
  await app.open('/settings', { demo: 45 });
  const file = await exportFromSettings(app);
  await app.open('/backup/import', { seed: { entries: [{ date: TODAY, score: 2 }] } });
  await shoot('backup-import', { largeText: true });
  await chooseBackup(app, { ...file, buffer: Buffer.from('date,score') });
  await shoot('backup-refused');
  await chooseBackup(app, file);
  await enterPassword(app, 'skinlog2025');
  await expect(page.getByText('Wrong password')).toBeVisible();
  await shoot('backup-password', { largeText: true });

  const release = await holdCipher(app, 50);
  await enterPassword(app);
  await expect(page.getByRole('progressbar', { name: 'Checking' })).toBeVisible();
  await shoot('backup-opening');
  await release();
  await expect(button(page, 'Replace my diary')).toBeVisible();
  await shoot('backup-review', { largeText: true });
});

test('recovery', async ({ app, page, shoot }) => {
  await app.open('/', { controls: { keychainFails: true } });
  await shoot('recovery-keychain');
  await app.set({ keychainFails: false });
  await app.setKeychain(null);
  await app.relaunch();
  await shoot('recovery-key', { largeText: true });
  await button(page, 'Start fresh').click();
  await shoot('recovery-start-fresh');
});
