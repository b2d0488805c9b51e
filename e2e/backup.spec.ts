import { createDecipheriv } from 'node:crypto';
import { daysAgo, expect, test } from './support';
import {
  chooseBackup,
  enterPassword,
  exportFromSettings,
  holdCipher,
  typeNewPassword,
} from './support/backup';
import { button, shown } from './support/steps';

const days = (count, photos = []) =>
  Array.from({ length: count }, (_, index) => ({ date: daysAgo(index + 1), score: 2, photos }));
const generations = async (app) =>
  new Set((await app.disk()).flatMap(({ path }) => /vault\/([^/]+)/.exec(path)?.[1] ?? []));
const scratch = async (app) => (await app.disk()).filter(({ path }) => path.includes('scratch'));

/** The records, with each photo decrypted from the disk in the place of its file name. */
async function contentsOf(app) {
  const { days: logged, products, periods, reminders } = await app.stored();
  const disk = await app.disk();
  const key = Buffer.from(JSON.parse(await app.keychain()).fileKey, 'hex');
  function unseal(name) {
    const { bytes } = disk.find(({ path }) => path.endsWith(name));
    const cipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(1, 13));
    cipher.setAAD(Buffer.from(name)).setAuthTag(bytes.subarray(-16));
    return Buffer.concat([cipher.update(bytes.subarray(13, -16)), cipher.final()]).toString(
      'base64',
    );
  }
  const opened = ({ filePath, ...photo }) => ({
    ...photo,
    jpeg: unseal(filePath),
    thumbnail: unseal(`${filePath}.thumb`),
  });
  return {
    days: logged.map((day) => ({ ...day, photos: day.photos.map(opened) })),
    reminders: reminders.map((reminder) => ({ ...reminder, notificationIds: null })),
    products,
    periods,
  };
}

test('acceptance 9: a backup survives deleting all data, and opens only with its password', async ({
  app,
  page,
}) => {
  await app.open('/settings', { demo: 8, controls: { permissions: { notifications: 'granted' } } });
  await expect.poll(app.scheduled).not.toEqual([]);
  const before = await contentsOf(app);
  expect(before.days.flatMap((day) => day.photos).length).toBeGreaterThan(3);
  const file = await exportFromSettings(app);
  expect(file.name).toBe('skin-diary-2027-01-21.skindiary');
  await expect(shown(page, 'Last backup 21 Jan 2027')).toBeVisible();
  const [scheduled, keys] = [await app.scheduled(), await app.keychain()];

  await button(page, 'Delete all data').click();
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Restore a backup')).toBeVisible();
  expect(await app.stored()).toMatchObject({
    days: [],
    products: [],
    settings: { installToken: null },
  });
  expect(await app.scheduled()).toEqual([]);
  expect(await app.keychain()).not.toContain(JSON.parse(keys).fileKey);
  expect((await app.disk()).filter(({ path }) => /\/files\/|scratch/.test(path))).toEqual([]);

  await button(page, 'Restore a backup').click();
  await chooseBackup(app, file);
  await enterPassword(app, 'skinlog2025');
  await expect(shown(page, 'Wrong password')).toBeVisible();
  expect((await app.stored()).days).toEqual([]);

  await enterPassword(app);
  await button(page, 'Replace my diary').click();
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  await expect.poll(app.scheduled).toEqual(scheduled);
  await app.relaunch();
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  expect(await contentsOf(app)).toEqual(before);
});

test('a backup needs a long enough password, typed twice, and room on the phone', async ({
  app,
  page,
}) => {
  await app.open('/backup/export');
  await typeNewPassword(app, 'seven77');
  await button(page, 'Create backup').click();
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await typeNewPassword(app, 'skinlog2024', 'skinlog2025');
  await expect(shown(page, 'The two passwords don’t match.')).toBeVisible();

  await typeNewPassword(app);
  await app.set({ diskFull: true });
  await button(page, 'Create backup').click();
  await expect(shown(page, 'Free about 20 MB')).toBeVisible();
  await app.set({ diskFull: false });
  expect((await app.share(button(page, 'Create backup'))).buffer.toString('utf8', 0, 8)).toBe(
    'SKINDIRY',
  );
});

test('the reminder comes at 30 days, and goes only for a backup that was saved', async ({
  app,
  page,
}) => {
  const reminder = shown(page, 'days aren’t in a backup');
  await app.open('/settings', { seed: { entries: days(29) } });
  await expect(shown(page, 'No backup yet')).toBeVisible();
  await app.rest();
  await expect(reminder).toBeHidden();
  await app.open('/settings', { seed: { entries: [{ date: daysAgo(40), score: 1 }] } });
  await expect(reminder).toHaveText('30 days aren’t in a backup');

  await button(page, 'Export backup').click();
  await typeNewPassword(app);
  await app.share(button(page, 'Create backup'));
  await button(page, 'Back').click();
  await button(page, 'No, discard it').click();
  await expect.poll(() => scratch(app)).toEqual([]);
  await app.rest();
  await expect(shown(page, 'No backup yet')).toBeVisible();

  await exportFromSettings(app);
  await expect(shown(page, 'Last backup 21 Jan 2027')).toBeVisible();
  await expect(reminder).toBeHidden();
});

test('another file, a damaged backup and a cancelled import each change nothing', async ({
  app,
  page,
}) => {
  await app.open('/settings', { seed: { entries: days(2, ['front']) } });
  const file = await exportFromSettings(app);
  await app.open('/settings', { seed: { entries: [{ date: daysAgo(0), score: 5 }] } });
  await button(page, 'Import backup').click();
  const before = await contentsOf(app);

  await chooseBackup(app, { ...file, name: 'days.csv', buffer: Buffer.from('date,score') });
  await expect(shown(page, 'not a backup from Skin Diary')).toBeVisible();
  await chooseBackup(app, { ...file, buffer: file.buffer.subarray(0, -1) });
  await enterPassword(app);
  await expect(shown(page, 'damaged or incomplete')).toBeVisible();

  await button(page, 'Choose another file').click();
  await chooseBackup(app, { ...file, name: 'renamed (1).bin' });
  await enterPassword(app);
  await expect(
    page.getByRole('group', { name: 'Days: 3 on this phone, 2 in the backup' }),
  ).toBeVisible();
  await expect(shown(page, 'including 1 logged day that the backup doesn’t have')).toBeVisible();
  expect((await generations(app)).size).toBe(2);
  await button(page, 'Cancel').click();

  await button(page, 'Delete all data').click();
  await button(page, 'Cancel').click();
  await expect.poll(async () => (await generations(app)).size).toBe(1);
  await expect.poll(() => scratch(app)).toEqual([]);
  expect(await contentsOf(app)).toEqual(before);
});

test('a running export shows its progress and can be cancelled', async ({ app, page }) => {
  await app.open('/backup/export', { seed: { entries: days(3, ['front']) } });
  await typeNewPassword(app);
  const release = await holdCipher(app, 0);
  await button(page, 'Create backup').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await button(page, 'Cancel').click();
  await release();
  await expect(button(page, 'Create backup')).toBeVisible();
  expect(await scratch(app)).toEqual([]);
});

test('an export and an import go on behind the lock, and the share sheet waits for it', async ({
  app,
  page,
}) => {
  async function lockWhile(work) {
    await app.set({ biometrics: 'wait' });
    await app.leaveFor(120);
    await expect(page.getByRole('heading', { name: 'Skin Diary is locked' })).toBeVisible();
    await work();
    await app.set({ biometrics: 'match' });
  }
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await app.open('/settings', {
    seed: { entries: days(6, ['front']), settings: { lockEnabled: true } },
  });

  await button(page, 'Export backup').click();
  await typeNewPassword(app);
  const finishExport = await holdCipher(app, 1);
  await button(page, 'Create backup').click();
  await lockWhile(async () => {
    await finishExport();
    await expect(page.getByText('Your backup is ready')).toBeAttached();
    await app.rest();
    expect(downloads).toEqual([]);
  });
  await expect.poll(() => downloads.length).toBe(1);
  await button(page, 'I’ve saved it').click();

  await button(page, 'Import backup').click();
  const [picker] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await lockWhile(async () => picker.setFiles(await downloads[0].path()));
  const finishImport = await holdCipher(app, 8);
  await enterPassword(app);
  await expect(page.getByRole('progressbar', { name: 'Checking' })).toBeVisible();
  await lockWhile(finishImport);
  await button(page, 'Replace my diary').click();
  await expect(shown(page, 'Your diary has been restored.')).toBeVisible();
  expect((await app.stored()).days).toHaveLength(6);
});

test('a diary without its key gets no new one, and a backup brings it back', async ({
  app,
  page,
}) => {
  await app.open('/settings', { seed: { entries: days(2, ['front']) } });
  const file = await exportFromSettings(app);
  const before = await contentsOf(app);
  await app.setKeychain(null);
  await app.relaunch();
  await expect(page.getByRole('heading', { name: 'Your diary’s key is missing' })).toBeVisible();
  expect(await app.keychain()).toBeFalsy();

  await button(page, 'Restore a backup').click();
  await chooseBackup(app, file);
  await enterPassword(app);
  await button(page, 'Replace my diary').click();
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  expect(await contentsOf(app)).toEqual(before);
});

test('a keychain error offers only a retry; a lost key offers a fresh start, once confirmed', async ({
  app,
  page,
}) => {
  await app.open('/', { seed: { entries: days(2) }, controls: { keychainFails: true } });
  await button(page, 'Try again').click();
  await expect(shown(page, 'Your diary still won’t open.')).toBeVisible();
  await expect(button(page, 'Start fresh')).toBeHidden();
  await app.set({ keychainFails: false });
  await button(page, 'Try again').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  expect((await app.stored()).days).toHaveLength(2);

  await app.setKeychain(null);
  await app.relaunch();
  await button(page, 'Start fresh').click();
  await button(page, 'Erase and start fresh').click();
  await expect(button(page, 'Next')).toBeVisible();
  await button(page, 'Restore a backup').click();
  expect((await app.stored()).days).toEqual([]);

  await expect(page).toHaveURL(/backup\/import/);
  await app.relaunch();
  await button(page, 'Back').click();
  await expect(button(page, 'Next')).toBeVisible();
});
