import { daysAgo, test } from '../support';
import { button } from '../support/steps';

test('compare, full', async ({ app, page, shoot }) => {
  await app.open('/compare', { demo: 76, plan: 'paid' });
  await shoot('compare', { largeText: true });
  await page.getByRole('radio', { name: 'Slider' }).click();
  await shoot('compare-slider', { scrolls: 0 });
  await button(page, 'Front angle').click();
  await shoot('compare-angle', { largeText: true });
});

test('compare, with photos missing', async ({ app, page, shoot }) => {
  await app.open(`/compare?date=${daysAgo(9)}`, {
    plan: 'paid',
    seed: {
      entries: [
        { date: daysAgo(11), score: 5, photos: ['front'] },
        { date: daysAgo(9), score: 5 },
        { date: daysAgo(1), score: 2, photos: ['front', 'left'] },
      ],
    },
  });
  await shoot('compare-missing');
  await button(page, 'Front angle').click();
  await page.getByRole('radio', { name: 'Left' }).click();
  await shoot('compare-too-few');
});
