import { daysAgo, expect, expectAccessible, test } from './support';
import { button, byId, openTab, saveToday, shown } from './support/steps';

/** Ten of the last 28 days, four of them good, the oldest on the 28th day. */
const TEN_DAYS = [1, 2, 3, 2, 4, 3, 1, 5, 3, 4].map((score, index) => ({
  date: daysAgo(index * 3),
  score,
  note: 'A private note',
  products: ['Adapalene'],
  photos: index < 4 ? ['front'] : [],
}));
const seed = {
  entries: TEN_DAYS,
  products: [{ name: 'Adapalene', startDate: daysAgo(40) }],
  periods: [{ startDate: daysAgo(2) }],
  settings: { cycleEnabled: true },
};

const sizeOf = ({ buffer }) => [
  buffer.toString('ascii', 1, 4),
  buffer.readUInt32BE(16),
  buffer.readUInt32BE(20),
];

test('acceptance 8: ten entries with four good days show 40%, and no photo until asked', async ({
  app,
  page,
}) => {
  await app.open('/progress', { seed });
  await expect(
    page.getByRole('img', { name: 'last 28 days: 40%, 4 of 10 logged days' }),
  ).toBeVisible();
  await expect(shown(page, 'Days logged', { exact: true }).locator('..')).toHaveText(/^10Days/);
  await expectAccessible(page, 'Progress');

  const openEditor = () => button(page, 'Share').click();
  const card = byId(page, 'share-card');
  const toggle = page.getByRole('switch', { name: 'Add before/after photo' });
  const share = button(page, 'Share image');
  await openEditor();
  await expect(card).toContainText('10 days logged');
  await expect(card).toContainText('40%');
  await expect(toggle).not.toBeChecked();
  await app.rest();
  await expect(card.locator('img')).toHaveCount(0);
  const plain = await app.share(share);
  expect(sizeOf(plain)).toEqual(['PNG', 1080, 1920]);

  await toggle.click();
  await expect(toggle).toBeChecked();
  await app.rest();
  await expect(card.locator('img')).toHaveCount(0);
  await button(page, 'Choose before').click();
  await byId(page, `photo-${daysAgo(6)}`).click();
  await expect(share).toBeDisabled();
  await button(page, 'Choose after').click();
  await expect(byId(page, `photo-${daysAgo(9)}`)).toBeDisabled();
  await byId(page, `photo-${daysAgo(0)}`).click();
  await expect(card.locator('img')).toHaveCount(2);
  await expect(card).not.toContainText(/private|Adapalene|period|menstrual|cycle/i);
  const pictured = await app.share(share);
  expect(sizeOf(pictured)).toEqual(['PNG', 1080, 1920]);
  expect(pictured.buffer.length).toBeGreaterThan(1.5 * plain.buffer.length);
  await expect
    .poll(async () => (await app.disk()).filter(({ path }) => path.endsWith('.png')))
    .toEqual([]);

  await button(page, 'Back').click();
  await openEditor();
  await expect(toggle).not.toBeChecked();
  await app.rest();
  await expect(card.locator('img')).toHaveCount(0);
});

test('an empty Progress shows a dash, then it and the summary follow each save', async ({
  app,
  page,
}) => {
  await app.open('/progress');
  const gauge = page.getByRole('img', { name: 'Good days in the last 28 days' });
  await expect(gauge).toContainText('—');

  await button(page, 'Log today').click();
  await saveToday(page, 2);
  await openTab(page, 'Progress');
  await expect(gauge).toHaveAccessibleName(/100%, 1 of 1 logged day$/);
  await expect(
    page.getByRole('img', { name: /^Scores of the last 28 days.*none, 2$/ }),
  ).toBeVisible();

  await button(page, 'Reports').click();
  await expect(shown(page, '21 Jan, scored 2 (mild).')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Today');
  await button(page, 'Edit').click();
  await saveToday(page, 4);
  await openTab(page, 'Progress');
  await expect(gauge).toHaveAccessibleName(/ 0%, 0 of 1 logged day$/);
  await button(page, 'Reports').click();
  await expect(shown(page, '21 Jan, scored 4 (intense).')).toBeVisible();
});
