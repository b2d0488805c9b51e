import { coursesOf } from '@/domain/routine/product';
import { blankFields, fieldsOf, restartedFields } from '@/domain/routine/product-form';
import { countDaysListing, countListings } from '@/storage/queries/products';
import { readRoutine } from '@/storage/queries/reminders';
import type { Seed } from '@skin-diary/stand-ins/seed';
import { openTestSession } from '@skin-diary/stand-ins/testing';
import { changeDraft, readForm } from '../draft';
import { deleteCourses, saveProduct } from './products';

const THURSDAY = '2027-01-07';
const NOW = new Date(`${THURSDAY}T12:00`);

async function open(seed: Seed) {
  const session = await openTestSession();
  const { products } = await session.seed(seed);
  return {
    session,
    first: products[0]!,
    products,
    routine: () => session.diary.read(readRoutine),
    /** The chips of a day's form, with a tick on the selected ones. */
    async chips(date: string) {
      const { values, products: offered } = await session.diary.read((db) => readForm(db, date));
      return offered.map(({ id, name }) => (values.productIds.includes(id) ? `✓ ${name}` : name));
    },
  };
}

const CREAM = { name: 'Cream', startDate: '2026-12-01' };

describe('product chips', () => {
  test('a new entry offers the products in use on its date', async () => {
    const { chips } = await open({
      products: [
        { ...CREAM, endDate: '2027-01-05' },
        { name: 'Serum', startDate: '2027-01-05' },
      ],
    });
    expect(await chips('2026-11-30')).toEqual([]);
    expect(await chips('2027-01-04')).toEqual(['✓ Cream']);
    expect(await chips('2027-01-05')).toEqual(['✓ Cream', '✓ Serum']);
    expect(await chips('2027-01-06')).toEqual(['✓ Serum']);
  });

  test('a product isn’t preselected on a weekday that its reminders leave out', async () => {
    const { chips } = await open({
      products: [CREAM],
      reminders: [
        { product: 'Cream', times: ['08:00'], weekdays: [1] },
        { product: 'Cream', times: ['21:00'], weekdays: [3] },
      ],
    });
    expect(await chips('2027-01-04')).toEqual(['✓ Cream']);
    expect(await chips('2027-01-05')).toEqual(['Cream']);
    expect(await chips('2027-01-06')).toEqual(['✓ Cream']);
  });

  test('an edit shows them as saved', async () => {
    const { chips } = await open({
      products: [CREAM, { name: 'Serum', startDate: '2026-12-02', endDate: '2026-12-03' }],
      entries: [{ date: THURSDAY, score: 2, products: ['Serum'] }],
    });
    expect(await chips(THURSDAY)).toEqual(['Cream', '✓ Serum']);
  });
});

describe('starting again', () => {
  const stopped = {
    products: [{ ...CREAM, endDate: '2026-12-20', barcode: '012345678905' }],
    reminders: [{ product: 'Cream', times: ['21:00'] }],
  };

  test('adds a course, keeps the earlier dates and brings the reminders along', async () => {
    const { session, first, routine } = await open(stopped);
    const again = await saveProduct(session, restartedFields(first, THURSDAY), NOW);

    const { products, reminders } = await routine();
    expect(again).toMatchObject({ name: 'Cream', startDate: THURSDAY, endDate: null });
    expect(coursesOf(products, first.seriesId)).toEqual([again, first]);
    expect(reminders).toMatchObject([{ productId: again.id }]);
  });

  test('twice at once adds one course', async () => {
    const { session, first, routine } = await open(stopped);
    const restart = () => saveProduct(session, restartedFields(first, THURSDAY), NOW);
    await Promise.allSettled([restart(), restart()]);
    expect((await routine()).products).toHaveLength(2);
  });

  test('on the day it was stopped carries on the same course', async () => {
    const { session, first, routine } = await open({ products: [{ ...CREAM, endDate: THURSDAY }] });
    await saveProduct(session, restartedFields(first, THURSDAY), NOW);
    expect((await routine()).products).toEqual([{ ...first, endDate: null }]);
  });

  test('a typed barcode joins the product that has it', async () => {
    const { session, first } = await open(stopped);
    const fields = { ...blankFields(THURSDAY), name: 'Cream', barcode: '0012345678905' };
    expect(await saveProduct(session, fields, NOW)).toMatchObject({ seriesId: first.seriesId });
  });

  test('deleting the new course undoes it', async () => {
    const { session, first, routine } = await open(stopped);
    const before = await routine();
    const again = await saveProduct(session, restartedFields(first, THURSDAY), NOW);
    await deleteCourses(session, [again], NOW);
    expect(await routine()).toEqual(before);
  });
});

describe('deleting', () => {
  const seed: Seed = {
    products: [CREAM, { name: 'Serum', startDate: '2026-12-02' }],
    reminders: [{ product: 'Cream', times: ['21:00'] }],
    entries: [{ date: '2027-01-05', score: 3, products: ['Cream'] }],
  };

  test('past days keep the name, and a product that no day lists leaves no trace', async () => {
    const { session, products, routine, chips } = await open(seed);
    await changeDraft(session, THURSDAY, (draft) => ({ ...draft, score: 2 }));
    for (const product of products) await deleteCourses(session, [product], NOW);

    expect(await chips('2027-01-05')).toEqual(['✓ Cream']);
    expect(await chips(THURSDAY)).toEqual([]);
    expect(await routine()).toMatchObject({
      products: [{ name: 'Cream', deletedAt: NOW.toISOString() }],
      reminders: [],
    });
  });

  test('a late save doesn’t bring the product back', async () => {
    const { session, first } = await open(seed);
    await deleteCourses(session, [first], NOW);
    await expect(saveProduct(session, fieldsOf(first), NOW)).rejects.toThrow('no longer in');
  });
});

test('listings are counted against the logged days of the range', async () => {
  const { session, first, products } = await open({
    products: [CREAM, { name: 'Serum' }],
    entries: [
      { date: '2026-12-31', score: 1, products: ['Cream'] },
      { date: '2027-01-01', score: 1, products: ['Cream', 'Serum'] },
      { date: '2027-01-03', score: 1, products: ['Serum'] },
      { date: '2027-01-07', score: 1 },
    ],
  });
  const range = { from: '2027-01-01', to: THURSDAY };
  const ids = products.map(({ id }) => id);
  await session.diary.read(async (db) => {
    expect(await countListings(db, first.id, range)).toEqual({ logged: 3, listed: 1 });
    expect(await countDaysListing(db, ids)).toBe(3);
  });
});
