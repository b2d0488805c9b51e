import { grouped, shelfOf } from './shelf';
import { aProduct, aReminder, aRoutine } from './testing/routine';

const TODAY = '2027-01-07';

test('products are grouped by category, newest first, with stopped ones apart', () => {
  const earlier = aProduct({
    name: 'Gel, first time',
    startDate: '2026-01-01',
    endDate: '2026-02-01',
  });
  const routine = aRoutine([
    earlier,
    aProduct({ name: 'Gel', category: 'treatment', seriesId: earlier.seriesId }),
    aProduct({ name: 'Soap', endDate: TODAY }),
    aProduct({ name: 'Foam' }),
    aProduct({ name: 'Oil', startDate: TODAY }),
    aProduct({ name: 'Scrub', deletedAt: '2027-01-01T00:00:00.000Z' }),
  ]);
  expect(
    grouped(shelfOf(routine, TODAY)).map(({ title, items }) => [
      title,
      ...items.map(({ product }) => product.name),
    ]),
  ).toEqual([
    ['Cleansers', 'Oil', 'Foam'],
    ['Treatments', 'Gel'],
    ['Stopped', 'Soap'],
  ]);
});

test('a stopped product has no countdown and no reminder', () => {
  const product = aProduct({ endDate: TODAY, openedDate: '2026-01-01', paoMonths: 3 });
  expect(shelfOf(aRoutine([product], [aReminder(product)]), TODAY)).toEqual([
    { product, expiry: null, hasReminder: false },
  ]);
});
