import { daysAgo, test } from '../support';
import { started } from '../support/cycle';
import { button, textbox } from '../support/steps';

test('cycle, full', async ({ app, page, shoot }) => {
  await app.open('/progress', { demo: 150, plan: 'paid' });
  await page.getByTestId('cycle-card').scrollIntoViewIfNeeded();
  await shoot('cycle-card', { scrolls: 0 });
  await page.getByTestId('cycle-card').click();
  await shoot('cycle', { largeText: true });
  await button(page, /^11 Jan/).click();
  await shoot('cycle-edit', { largeText: true });
});

test('cycle analysis', async ({ app, page, shoot }) => {
  await app.open('/cycle-analysis', { demo: 150, plan: 'paid' });
  await page.getByRole('radio', { name: /^Luteal/ }).click();
  await shoot('cycle-analysis', { largeText: true });
});

test('cycle, empty', async ({ app, page, shoot }) => {
  await app.open('/cycle-analysis', { plan: 'paid' });
  await shoot('cycle-off');
  await button(page, 'Turn on').click();
  await shoot('cycle-analysis-empty');
  await button(page, 'Go to Cycle').click();
  await shoot('cycle-empty');
});

test('cycle with a long gap', async ({ app, page, shoot }) => {
  const entries = [{ date: daysAgo(1), score: 5 as const }];
  await app.open('/cycle', {
    seed: { ...started(2, 30, 58, 175, 203, 231), entries },
    plan: 'paid',
  });
  await shoot('cycle-gap');
  await button(page, 'Log an earlier period').click();
  await textbox(page, 'Start date').fill(daysAgo(29));
  await textbox(page, 'Start date').blur();
  await shoot('cycle-overlap');
  await button(page, 'Close').click();
  await shoot('cycle-discard');
  await app.open('/cycle-analysis');
  await shoot('cycle-analysis-gap');
});

test('cycle, late', async ({ app, page, shoot }) => {
  await app.open('/cycle', { seed: started(32) });
  await shoot('cycle-late');
  await app.open('/cycle', { now: '2027-03-01T09:41' });
  await shoot('cycle-no-phase');
  await button(page, /20 Dec/).click();
  await button(page, 'Delete period').click();
  await shoot('cycle-delete');
});
