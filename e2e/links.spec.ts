import { daysAgo, expect, test } from './support';
import { button } from './support/steps';

test('a repeated parameter counts once, and one without a value is left out', async ({
  app,
  page,
}) => {
  const entries = [1, 2].map((count) => ({ date: daysAgo(count), score: 2 }));
  await app.open(`/reports?from=${daysAgo(6)}&from=${daysAgo(90)}&to`, { seed: { entries } });
  await expect(page.getByText('2 of 7 days were logged')).toBeVisible();
  await app.open(`/reports?from=${daysAgo(90)}&from=${daysAgo(6)}`);
  await expect(button(page, 'Start free trial')).toBeVisible();
});

test('the camera opens for a day ahead only if that day is already logged', async ({
  app,
  page,
}) => {
  await app.open(`/capture/${daysAgo(-2)}/front`, {
    seed: { entries: [{ date: daysAgo(-1), score: 2 }] },
  });
  await expect(page.getByText('That day hasn’t come yet')).toBeVisible();
  await expect(button(page, 'Choose from library')).toBeHidden();
  expect((await app.controls()).permissions.camera).toBe('unasked');
  await button(page, 'Go back').click();
  await expect(button(page, 'Add photo')).toBeVisible();

  await app.open(`/capture/${daysAgo(-1)}/front`);
  await expect(button(page, 'Take photo')).toBeEnabled();
});
