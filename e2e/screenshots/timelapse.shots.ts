import { daysAgo, test } from '../support';

test('timelapse, full', async ({ app, page, shoot }) => {
  await app.open('/timelapse', { demo: 90, plan: 'paid' });
  await page.getByTestId('frame-caption').waitFor();
  await page.getByRole('slider', { name: 'Timeline' }).click({ position: { x: 70, y: 20 } });
  await shoot('timelapse', { largeText: true });
});

test('timelapse, with too few photos', async ({ app, shoot }) => {
  await app.open('/timelapse', {
    plan: 'paid',
    seed: {
      entries: [1, 120, 150].map((age) => ({ date: daysAgo(age), score: 3, photos: ['front'] })),
    },
  });
  await shoot('timelapse-too-few', { largeText: true });
});
