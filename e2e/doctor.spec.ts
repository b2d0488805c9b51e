import { DISCLAIMER } from '@/domain/disclaimer';
import { daysAgo, expect, expectAccessible, test, TODAY } from './support';
import { LONG_NAME, MANY_PRODUCTS } from './support/doctor';
import { WEATHER_DIARY } from './support/patterns';
import { pdfReady, sharedPdf } from './support/pdf';
import { lightSample } from './support/sample';
import { button, byId, shown, toggle } from './support/steps';

const MONTH = `${daysAgo(29)}/${TODAY}`;

/** Eight days inside the last 90, averaging 3.0, and one just outside. */
const DIARY = {
  products: [{ name: 'Tablets', category: 'medication', startDate: daysAgo(44) }],
  entries: [
    { date: daysAgo(90), score: 5, photos: ['front'], note: 'Too early' },
    { date: daysAgo(89), score: 4, photos: ['front'], tags: ['stress'] },
    { date: daysAgo(60), score: 5, photos: ['front'], tags: ['stress', 'poor_sleep'] },
    ...[4, 3, 3, 2, 2].map((score, index) => ({
      date: daysAgo(20 - index),
      score,
      products: ['Tablets'],
    })),
    { date: TODAY, score: 1, photos: ['front'], note: 'Clear at last' },
  ],
};

async function expectOneScreen({ page, rest }) {
  const summary = byId(page, 'visit-summary');
  await expect(summary.locator('img')).toHaveCount(3);
  await rest();
  await expect(summary).toBeInViewport({ ratio: 1 });
  const hidden = await summary.evaluate((view) => {
    const scroller = view.closest('[tabindex="0"]');
    return scroller.scrollHeight - scroller.clientHeight;
  });
  expect(hidden).toBe(0);
}

function expectFooters({ pages }) {
  pages.forEach(({ text }, index) => {
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(text).toContain(DISCLAIMER);
  });
}

const squeezed = (text) => text.replace(/\s/g, '');

test('acceptance 12: the last 90 days fit one screen, and their PDF can be shared', async ({
  app,
  page,
}) => {
  await app.open('/reports', { plan: 'paid', seed: DIARY });
  await app.set({ airplaneMode: true });
  await button(page, 'Visit summary').click();
  await expectOneScreen(app);
  await expectAccessible(page);

  const summary = byId(page, 'visit-summary');
  const chart = await summary.getByRole('img', { name: /8 of 90 days logged$/ }).boundingBox();
  const course = await byId(page, `course-${daysAgo(44)}`).boundingBox();
  expect(course.x).toBeCloseTo(chart.x + chart.width / 2, 0);
  expect(course.width).toBeCloseTo(chart.width / 2, 0);
  const onScreen = squeezed(await summary.textContent());

  await button(page, 'Create PDF').click();
  const pdf = await sharedPdf(app);
  await expect(page.getByRole('img', { name: 'Page 1 of 2' })).toBeVisible();
  await expectAccessible(page);
  expect(pdf.name).toBe(`skin-diary-${daysAgo(89)}-to-${TODAY}.pdf`);
  expect(pdf.pages.map(({ images }) => images)).toEqual([3, 0]);
  expect(pdf.pages[0].size.map(Math.round)).toEqual([595, 842]);
  expectFooters(pdf);

  const first = squeezed(pdf.pages[0].text);
  for (const [label, value, basis] of [
    ['Logged', '8', 'of 90 days'],
    ['Average', '3.0', 'of 8 scores'],
    ['Good days', '38%', '3 of 8'],
  ]) {
    expect(onScreen).toContain(squeezed(value + label + basis));
    expect(first).toContain(squeezed(label + value + basis));
  }
  for (const fact of [
    'Stress 2 days',
    'Poor sleep 1 day',
    'New product 0 days',
    'Tablets Since 8 Dec',
    'First 24 Oct 2026',
    'Most intense 22 Nov 2026',
    'Latest 21 Jan 2027',
  ]) {
    expect(onScreen).toContain(squeezed(fact));
    expect(first).toContain(squeezed(fact));
  }
  expect(pdf.pages[1].text).toContain('Listed on 5 of 6 logged days');
  expect(pdf.pages[1].text).toContain('Clear at last');
  expect(pdf.text).not.toContain('Too early');
  expect(app.requests()).toEqual([]);
});

test('a visit summary that is still being read doesn’t open after Back', async ({ app, page }) => {
  await app.open('/progress', { plan: 'paid', seed: { entries: [{ date: TODAY, score: 2 }] } });
  await button(page, 'Reports').click();
  await expect(button(page, 'Visit summary')).toBeVisible();
  await button(page, 'Back')
    .or(button(page, 'Visit summary'))
    .evaluateAll(([back, tile]: HTMLElement[]) => [tile, back].forEach((one) => one.click()));
  await app.rest();
  await expect(button(page, 'Reports')).toBeVisible();
});

test('20 products still fit one screen, and all are a tap away', async ({ app, page }) => {
  const seed = lightSample(90, { withPhotos: 16 });
  seed.products.push(...MANY_PRODUCTS);
  await app.open('/visit-summary', { plan: 'paid', seed });
  await expectOneScreen(app);
  await button(page, /Show \d+ more products/).click();
  for (const { name } of MANY_PRODUCTS) {
    await expect(shown(page.getByRole('dialog'), name, { exact: true })).toBeVisible();
  }
  await button(page, 'Close').click();
  await button(page, /^Latest/).click();
  await expect(page).toHaveURL(`/day/${daysAgo(1)}/photo/front`);
});

test('a pattern of the period is on the screen and in the PDF, in the same words', async ({
  app,
  page,
}) => {
  const entries = WEATHER_DIARY.entries.map((entry, index) => ({
    ...entry,
    photos: index < 3 ? ['front'] : [],
  }));
  await app.open('/visit-summary', { plan: 'paid', seed: { entries, products: MANY_PRODUCTS } });
  await expectOneScreen(app);
  await button(page, /^Pattern: Higher humidity/).click();
  const finding = shown(page, /your score averaged 1\.0 \(9 days\)/);
  await expect(finding).toHaveCount(1);
  const sentence = await finding.textContent();
  await button(page, 'Close').click();
  await button(page, 'Create PDF').click();
  expect((await sharedPdf(app)).text).toContain(sentence);
});

test('text comes out as typed, on numbered Letter pages that none of it overruns', async ({
  app,
  page,
}) => {
  const typed = [
    '<script>alert("x")</script> & &amp; <b>not bold</b>',
    '<img src="photo.png"> </section> [link](page.html)',
    'Itchy 😣🧴 crème, stiff and flaky',
    '今日は頬が赤くて、かゆい。',
  ];
  const long = ['W', '肌', '😣', 'mm ', 'a\n'].map((unit) =>
    [...unit.repeat(500)].slice(0, 500).join(''),
  );
  const entries = [...typed, ...long].map((note, index) => ({
    date: daysAgo(index),
    score: 3,
    note,
  }));
  await app.open(`/pdf/${MONTH}`, {
    plan: 'paid',
    locale: 'en-US',
    seed: { entries, products: MANY_PRODUCTS },
  });

  const pdf = await sharedPdf(app);
  await expect(shown(page, `${pdf.pages.length} pages · Letter`)).toBeVisible();
  expectFooters(pdf);
  for (const text of [...typed, LONG_NAME]) expect(pdf.text).toContain(text);
  for (const note of long.slice(0, 3)) {
    const [character] = note;
    expect(pdf.text.split(character).length - 1).toBeGreaterThanOrEqual(500);
  }
  for (const { size, rightEdge, images, links } of pdf.pages) {
    expect({ size, images, links }).toEqual({ size: [612, 792], images: 0, links: 0 });
    expect(rightEdge).toBeLessThan(612 - 36);
  }
});

test('the switches choose what goes in, and a narrative leaves with its sources', async ({
  app,
  page,
}) => {
  test.slow();
  const settings = { cycleEnabled: true, aiConsentAt: '2027-01-10T09:00:00.000Z' };
  await app.open(`/ai-summary/${MONTH}`, {
    plan: 'paid',
    seed: { ...DIARY, settings, periods: [{ startDate: daysAgo(20) }] },
  });
  await button(page, 'Create summary').click();
  await expect(button(page, 'Delete report')).toBeVisible();

  const marks = {
    notes: 'Clear at last',
    cycle: 'Menstrual',
    ai: 'This is a sample summary',
    mark: 'Written by AI',
  };
  async function parts() {
    const { text, pages } = await sharedPdf(app);
    const found = Object.keys(marks).filter((part) => text.includes(marks[part]));
    return pages[0].images > 0 ? ['photos', ...found] : found;
  }

  await app.open(`/pdf/${daysAgo(28)}/${TODAY}`);
  expect(await parts()).toEqual(['photos', 'notes']);

  for (const name of ['Cycle data', 'AI summary', 'Photos']) await toggle(page, name).click();
  await button(page, 'Use those dates').click();
  expect(await parts()).toEqual(['notes', 'cycle', 'ai', 'mark']);

  await toggle(page, 'Notes').click();
  await expect(shown(page, 'left out too, as it was written from your notes')).toBeVisible();
  expect(await parts()).toEqual(['cycle']);
});

test('an outdated PDF can’t be shared, and a failed one can be tried again', async ({
  app,
  page,
  allowConsole,
}) => {
  allowConsole(/500/);
  await app.open(`/pdf/${MONTH}`, { plan: 'paid', seed: DIARY });
  await pdfReady(page);
  await expect(toggle(page, 'Cycle data')).toBeHidden();
  await expect(toggle(page, 'AI summary')).toBeDisabled();

  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  await page.route('**/_host/pdf', (route) => failing.then(() => route.fulfill({ status: 500 })), {
    times: 1,
  });
  await toggle(page, 'Notes').click();
  await expect(shown(page, 'Making the PDF…')).toBeVisible();
  await expect(button(page, 'Share PDF')).toBeDisabled();
  fail();
  await expect(shown(page, 'The PDF couldn’t be made')).toBeVisible();
  await expect(button(page, 'Share PDF')).toBeDisabled();

  await button(page, 'Try again').click();
  expect((await sharedPdf(app)).text).not.toContain('Clear at last');
});

test('questions go on page one, and a kept PDF is sealed, reopened and deleted', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open(`/pdf/${MONTH}`, { plan: 'paid', seed: DIARY });
  await button(page, 'Questions').click();
  const field = page.getByRole('textbox', { name: 'Your questions' });
  await field.fill('?'.repeat(401));
  await expect(page.getByRole('alert')).toHaveText('This has 401 characters. The limit is 400.');
  await expect(button(page, 'Save questions')).toBeDisabled();
  await field.fill('Is <this> usual?\n\nWhen do we meet again?');
  await button(page, 'Save questions').click();
  await expect(shown(page, '2 on page one')).toBeVisible();
  const pdf = await sharedPdf(app);
  expect(pdf.pages[0].text).toContain('1. Is <this> usual? 2. When do we meet again?');

  await button(page, 'Save PDF').click();
  await expect(button(page, 'PDF saved')).toBeDisabled();
  const [{ pdfPath }] = (await app.stored()).reports;
  const kept = async () => (await app.disk()).filter(({ path }) => path.endsWith(pdfPath));
  expect(await kept()).toHaveLength(1);
  expect((await app.disk()).filter(({ bytes }) => Buffer.from(bytes).includes('%PDF-'))).toEqual(
    [],
  );

  await app.open('/saved-reports');
  await button(page, '23 Dec 2026 – 21 Jan 2027').click();
  expect((await sharedPdf(app)).buffer.equals(pdf.buffer)).toBe(true);
  await button(page, 'Delete report').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Nothing saved yet')).toBeVisible();
  await expect.poll(kept).toEqual([]);
});

test('a period that is too long or empty says so, and other dates can be chosen', async ({
  app,
  page,
}) => {
  await app.open(`/pdf/${daysAgo(10)}/${daysAgo(5)}`, { plan: 'paid', seed: DIARY });
  await expect(shown(page, 'No days were logged in this period.')).toBeVisible();
  await app.open(`/pdf/${daysAgo(365)}/${TODAY}`);
  await expect(shown(page, 'This period has 366 days. The limit is 365.')).toBeVisible();

  await button(page, 'Choose other dates').click();
  await page.getByRole('radio', { name: '1 year' }).click();
  await button(page, 'Show period').click();
  expect((await sharedPdf(app)).pages[0].text).toContain('9 of 365 days');
});
