import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../dev/browser/host/export';
import { daysAgo, expect, test, TODAY } from '../support';
import { MANY_PRODUCTS, QUESTIONS } from '../support/doctor';
import { WEATHER_DIARY } from '../support/patterns';
import { pdfReady, sharedPdf } from '../support/pdf';
import { button, toggle } from '../support/steps';

const FOLDER = join(ROOT, 'screenshots');
const settings = { visitQuestions: QUESTIONS };
const lastDays = (count) => `/pdf/${daysAgo(count - 1)}/${TODAY}`;

/** The file, each page, and a sheet with the pages in colour above the same in grey. */
async function shootPages(app, browser, name) {
  const { buffer, pages } = await sharedPdf(app, 2);
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(join(FOLDER, `${name}.pdf`), buffer);
  pages.forEach(({ png }, index) =>
    writeFileSync(join(FOLDER, `${name}-page-${index + 1}.png`), png.split(',')[1], 'base64'),
  );
  const row = pages
    .slice(0, 4)
    .map(({ png }) => `<img width="500" style="margin: 5px" src="${png}">`)
    .join('');
  const sheet = await browser.newPage({ deviceScaleFactor: 1 });
  await sheet.setContent(
    `<body style="width: max-content; background: #7d8683">${row}<div style="filter: grayscale(1)">${row}</div></body>`,
  );
  await sheet.screenshot({ path: join(FOLDER, 'sheets', `${name}.png`), fullPage: true });
  await sheet.close();
}

async function previewed(page) {
  await pdfReady(page);
  await expect(page.getByRole('img', { name: /^Page 1 of/ })).toBeVisible();
}

test('visit summary', async ({ app, page, shoot }) => {
  await app.open('/visit-summary', { demo: 120, plan: 'paid' });
  await expect(page.getByTestId('visit-summary')).toBeVisible();
  await shoot('visit-summary', { largeText: true });
  await button(page, /^Azelaic/).click();
  await shoot('visit-products', { largeText: true });
});

test('visit summary, empty and crowded', async ({ app, page, shoot }) => {
  await app.open('/visit-summary', { plan: 'paid' });
  await expect(page.getByText('Nothing to show yet')).toBeVisible();
  await shoot('visit-summary-empty');
  await app.open('/visit-summary', { seed: { entries: [{ date: daysAgo(9), score: 3 }] } });
  await expect(page.getByTestId('visit-summary')).toBeVisible();
  await shoot('visit-summary-one-entry');
  const entries = [40, 2].map((ago) => ({
    date: daysAgo(ago),
    score: ago > 9 ? 5 : 2,
    photos: ['front'],
  }));
  await app.open('/visit-summary', { seed: { entries, products: MANY_PRODUCTS } });
  await expect(page.getByTestId('visit-summary')).toBeVisible();
  await shoot('visit-summary-crowded');
});

test('visit summary with a pattern', async ({ app, page, shoot }) => {
  const entries = WEATHER_DIARY.entries.map((entry, index) => ({
    ...entry,
    photos: index < 3 ? ['front'] : [],
  }));
  await app.open('/visit-summary', { plan: 'paid', seed: { entries, products: MANY_PRODUCTS } });
  await expect(page.getByTestId('visit-summary')).toBeVisible();
  await shoot('visit-summary-pattern');
  await button(page, /^Pattern/).click();
  await shoot('visit-patterns');
});

test('pdf screen', async ({ app, page, shoot, browser }) => {
  test.slow();
  await app.open(lastDays(90), { demo: 200, plan: 'paid', seed: { settings } });
  await previewed(page);
  await shootPages(app, browser, 'pdf-90-days');
  await shoot('pdf', { largeText: true, scrolls: 0 });
  await button(page, 'Questions').click();
  await shoot('pdf-questions', { largeText: true });
});

test('pdf of nothing, then of one day', async ({ app, page, shoot, browser }) => {
  await app.open(lastDays(1), { plan: 'paid' });
  await expect(page.getByText('No PDF for these dates')).toBeVisible();
  await shoot('pdf-empty');
  const note = 'Itchy & red <script>alert(1)</script> 😣🧴\n今日は頬が赤くて、かゆい。';
  await app.open(lastDays(1), {
    seed: {
      products: [{ name: 'Barrier cream' }],
      entries: [{ date: TODAY, score: 4, tags: ['stress'], note, photos: ['front'] }],
    },
  });
  await shootPages(app, browser, 'pdf-1-day');
});

test('pdf of a year with everything', async ({ app, page, shoot, browser }) => {
  test.slow();
  await app.open(`/ai-summary/${daysAgo(89)}/${TODAY}`, {
    demo: 380,
    plan: 'paid',
    seed: { settings: { aiConsentAt: '2027-01-10T09:00:00.000Z' } },
  });
  await button(page, 'Create summary').click();
  await expect(button(page, 'Delete report')).toBeVisible();
  await app.open(lastDays(365));
  for (const name of ['Cycle data', 'AI summary']) await toggle(page, name).click();
  await shootPages(app, browser, 'pdf-365-days');
  await toggle(page, 'Notes').click();
  await previewed(page);
  await shoot('pdf-summary-left-out', { scrolls: 0 });
});

test('pdf of 20 products on Letter', async ({ app, browser }) => {
  await app.open(lastDays(90), {
    demo: 90,
    plan: 'paid',
    locale: 'en-US',
    seed: { products: MANY_PRODUCTS, settings },
  });
  await shootPages(app, browser, 'pdf-20-products');
});
