import { makeJpeg } from '@skin-diary/stand-ins/node/images';
import { daysAgo, expect, test, TODAY } from './support';
import { answer, button, byId, shown, toggle } from './support/steps';

const SUMMARY = `/ai-summary/${daysAgo(29)}/${TODAY}`;
const GENERAL = { aiConsentAt: '2027-01-10T09:00:00.000Z' };
const BOTH = { ...GENERAL, photoAiConsentAt: '2027-01-11T10:30:00.000Z' };
const DISCLAIMER = /Written by AI.*not a medical device/;

const diary = (settings = {}) => ({
  plan: 'paid',
  seed: {
    settings: { cycleEnabled: true, ...settings },
    periods: [{ startDate: daysAgo(10) }],
    products: [{ name: 'Adapalene gel', category: 'treatment', startDate: daysAgo(9) }],
    entries: [
      { date: daysAgo(9), score: 4, photos: ['front'], note: 'Stinging after the pool' },
      { date: daysAgo(5), score: 3, photos: ['front'], note: 'Something private' },
      { date: daysAgo(1), score: 2, photos: ['front', 'left'], products: ['Adapalene gel'] },
    ],
  },
});

const paths = (app) => app.requests().map(({ path }) => path);

test('acceptance 11: with photo consent declined, the summary is written from text alone', async ({
  app,
  page,
}) => {
  await app.open('/reports', diary());
  await button(page, 'AI summary').click();
  await toggle(page, 'First and latest photos').click();
  await answer(page, 'Allow AI features?', 'Allow');
  await answer(page, 'Allow photo analysis?', 'Decline');
  await expect(toggle(page, 'First and latest photos')).not.toBeChecked();
  expect(app.requests()).toEqual([]);

  await button(page, 'Create summary').click();
  await expect(shown(page, 'This is a sample summary')).toBeVisible();
  await expect(shown(page, DISCLAIMER)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Your figures' })).toBeVisible();

  const [{ body, headers }] = app.requests();
  expect(paths(app)).toEqual(['/ai/summary']);
  expect(Object.keys(JSON.parse(body))).toEqual(['stats', 'notes']);
  expect(body).not.toMatch(/[\w+/]{40}|menstrual/i);
  expect(headers.authorization).toMatch(/^Bearer [\da-f-]{36}$/);
  expect(await app.stored()).toMatchObject({
    reports: [{ kind: 'ai', sources: ['notes'] }],
    settings: { photoAiConsentAt: null },
  });
});

test('a summary sends exactly what its preview shows, and Settings lists it', async ({
  app,
  page,
}) => {
  await app.open(SUMMARY, diary(BOTH));
  await expect(toggle(page, 'First and latest photos')).not.toBeChecked();
  await toggle(page, 'Cycle data').click();
  await toggle(page, 'First and latest photos').click();
  await page.getByRole('checkbox', { name: 'Something private' }).click();
  await expect(shown(page, '1 note, cycle data and 2 photos')).toBeVisible();
  const stats = await byId(page, 'outgoing-stats').innerText();
  const notes = await page.getByRole('checkbox', { checked: true }).innerText();
  expect(stats).toContain('Menstrual period days: 11 Jan to 15 Jan');

  await button(page, 'Create summary').dblclick({ delay: 60 });
  await expect(page.getByRole('heading', { name: 'Latest photo, 20 Jan 2027' })).toBeVisible();
  const photo = { image: expect.stringMatching(/^\/9j\//), photoConsentAt: BOTH.photoAiConsentAt };
  expect(app.requests().map(({ body }) => JSON.parse(body))).toEqual([
    { stats, notes },
    photo,
    photo,
  ]);

  await app.open('/settings');
  await button(page, 'What has left this phone').click();
  const rows = byId(page, 'sent-request');
  await expect(rows).toHaveText([/Photo/, /Photo/, /AI summary.*Text.*21 Jan 2027/]);
  await page.getByRole('radio', { name: 'Text' }).click();
  await expect(rows).toHaveCount(1);
});

test('each failure has its own message, and saves nothing', async ({ app, page }) => {
  await app.open(SUMMARY, diary(GENERAL));
  const create = button(page, 'Create summary');
  for (const [mode, message] of [
    ['drop', 'The connection was lost'],
    ['500', 'The server had a problem'],
    ['limit', 'You’ve reached the limit for now'],
    ['unsafe', 'The answer was withheld'],
    ['cut-off', 'The answer was incomplete'],
  ]) {
    await app.setServer(mode);
    await create.click();
    await expect(page.getByRole('alert')).toContainText(message);
  }

  await app.setServer('delay');
  await Promise.all([page.waitForRequest('**/ai/summary'), create.click()]);
  await page.clock.fastForward(10_000);
  await expect(page.getByRole('alert')).toContainText('That took too long');

  await app.set({ airplaneMode: true });
  await expect(shown(page, 'You’re offline')).toBeVisible();
  await expect(create).toBeDisabled();
  expect((await app.stored()).reports).toEqual([]);

  await app.set({ airplaneMode: false });
  await app.setServer('ok');
  await create.click();
  await expect(shown(page, 'This is a sample summary')).toBeVisible();
});

test('Cancel and Back both end a run before its photos leave', async ({ app, page }) => {
  await app.open(SUMMARY, { ...diary(BOTH), server: 'delay' });
  await toggle(page, 'First and latest photos').click();
  for (const way of ['Cancel', 'Back']) {
    await Promise.all([
      page.waitForRequest('**/ai/summary'),
      button(page, 'Create summary').click(),
    ]);
    await expect(page.getByRole('progressbar', { name: 'Reading your record' })).toBeVisible();
    await Promise.all([page.waitForEvent('requestfailed'), button(page, way).click()]);
    await expect(page.getByRole('progressbar', { name: 'Reading your record' })).toBeHidden();
    await app.rest();
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
  expect((await app.stored()).reports).toEqual([]);
  expect(paths(app)).toEqual(['/ai/summary', '/ai/summary']);
});

test('a link, an image or HTML in a reply is inert text', async ({ app, page, baseURL }) => {
  const bait = `${baseURL}/bait`;
  const lines = [`[More](${bait})`, `![Skin](${bait}.png)`, `<img src="${bait}.gif">`, `<${bait}>`];
  const pagesBefore = page.context().pages().length;
  const fetched = [];
  page.on('request', (request) => request.url().startsWith(bait) && fetched.push(request.url()));
  await page.route('**/ai/summary', (route) =>
    route.fulfill({ json: { text: lines.join('\n\n') } }),
  );

  await app.open(SUMMARY, diary(GENERAL));
  await button(page, 'Create summary').click();
  for (const line of lines) await shown(page, line, { exact: true }).click();
  await app.rest();
  await expect(page.getByRole('link')).toHaveCount(0);
  expect(page.context().pages()).toHaveLength(pagesBefore);
  expect(fetched).toEqual([]);
});

test('a photo is described only after both consents, and can be tried again', async ({
  app,
  page,
}) => {
  await app.open(`/day/${daysAgo(1)}`, { ...diary(), plan: 'free', server: '500' });
  const describe = button(page, 'Describe this photo');
  await describe.click();
  await answer(page, 'Allow AI features?', 'Decline');
  await describe.click();
  await answer(page, 'Allow AI features?', 'Allow');
  await answer(page, 'Allow photo analysis?', 'Decline');
  await describe.click();
  await expect(shown(page, 'Allow photo analysis?')).toBeVisible();
  expect(app.requests()).toEqual([]);
  await answer(page, 'Allow photo analysis?', 'Allow');
  await expect(page.getByRole('alert')).toContainText('The server had a problem');

  await app.setServer('ok');
  await button(page, 'Try again').click();
  await expect(shown(page, 'This is a sample description')).toBeVisible();
  await expect(shown(page, DISCLAIMER)).toBeVisible();
  await button(page, 'Close').click();
  await expect(shown(page, 'This is a sample description')).toBeHidden();
  await app.set({ airplaneMode: true });
  await expect(describe).toBeDisabled();
  expect(paths(app)).toEqual(['/ai/photo-analysis', '/ai/photo-analysis']);
});

test('a label from the camera or the library fills the form for the person to confirm', async ({
  app,
  page,
}) => {
  await app.open('/routine', { seed: { settings: GENERAL }, server: 'empty' });
  await button(page, 'Add product').click();
  await page.getByRole('tab', { name: 'Label' }).click();
  await button(page, 'Take photo').click();
  await button(page, 'Read this label').click();
  await answer(page, 'Allow photo analysis?', 'Decline');
  await button(page, 'Read this label').click();
  await expect(shown(page, 'Allow photo analysis?')).toBeVisible();
  expect(app.requests()).toEqual([]);
  await answer(page, 'Allow photo analysis?', 'Allow');
  await expect(page.getByRole('alert')).toContainText('The label couldn’t be read');

  // A JPEG comment, standing for the place and time that a library photo carries.
  const jpeg = makeJpeg({ width: 80, height: 40 }, (x) => [3 * x, 200, 200]);
  const comment = Buffer.from('\xff\xfe\x00\x0bMY STREET', 'latin1');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), comment, jpeg.subarray(2)]);
  await app.setServer('ok');
  await button(page, 'Retake').click();
  await app.pick(button(page, 'Library'), { name: 'label.jpg', mimeType: 'image/jpeg', buffer });
  await button(page, 'Read this label').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Sample Gentle Cleanser');
  await expect(page.getByRole('textbox', { name: 'Brand' })).toHaveValue('Sample Brand');
  expect(paths(app)).toEqual(['/ai/label', '/ai/label']);
  expect(atob(JSON.parse(app.requests()[1].body).image)).not.toContain('MY STREET');
  expect((await app.stored()).products).toEqual([]);
});

test('Settings shows when each consent was given, and revoking the general one revokes both', async ({
  app,
  page,
}) => {
  await app.open('/settings', diary(BOTH));
  const [general, photo] = [toggle(page, 'AI features'), toggle(page, 'Photo analysis')];
  await expect(general).toContainText('Allowed on 10 Jan 2027, 09:00');
  await expect(photo).toContainText('Allowed on 11 Jan 2027, 10:30');

  await general.click();
  await expect(general).not.toBeChecked();
  await expect(photo).not.toBeChecked();

  // The second half of a double tap lands on Allow just as the next question appears.
  await photo.click();
  const doubleTap = page.waitForFunction(() => {
    if (!document.body.innerText.includes('Allow photo analysis?')) return false;
    const allow = [...document.querySelectorAll('[aria-label="Allow"]')].at(-1);
    const { x, y, width, height } = allow.getBoundingClientRect();
    document.elementFromPoint(x + width / 2, y + height / 2).click();
    return true;
  });
  await Promise.all([doubleTap, answer(page, 'Allow AI features?', 'Allow')]);
  await app.rest();
  expect((await app.stored()).settings.photoAiConsentAt).toBeNull();
  await answer(page, 'Allow photo analysis?', 'Allow');
  await expect(photo).toContainText('Allowed on 21 Jan 2027');
  await photo.click();
  await expect(photo).not.toBeChecked();
  await expect(general).toBeChecked();
  expect(app.requests()).toEqual([]);
});
