import { productWithBarcode } from './barcode';
import type { Product } from './product';
import { blankFields, fieldsOf, productFormSchema, type ProductFields } from './product-form';
import { aProduct } from './testing/routine';

const TODAY = '2027-01-07';
const parse = (fields: Partial<ProductFields>, products: Product[] = []) =>
  productFormSchema(products, TODAY).safeParse({ ...blankFields(TODAY), name: 'Cream', ...fields });
const errors = (...input: Parameters<typeof parse>) =>
  parse(...input).error?.issues.map(({ path, message }) => `${path.join()}: ${message}`) ?? [];

test('pasted text is tidied, and empty fields are stored as nothing', () => {
  expect(parse({ name: ' Night\n cream ', brand: '  ' }).data).toMatchObject({
    name: 'Night cream',
    brand: null,
    barcode: null,
    paoMonths: null,
  });
  expect(parse({ barcode: '5 012345-678900' }).data?.barcode).toBe('5012345678900');
});

test('a name has 1 to 80 characters, and an emoji is one', () => {
  expect(errors({ name: '🧴'.repeat(80) })).toEqual([]);
  expect(errors({ name: 'a'.repeat(81) })).toEqual(['name: Use at most 80 characters.']);
  expect(errors({ name: ' ' })).toEqual(['name: Enter a name.']);
});

test.each(['12', ' 12 ', '12M', '12 m', '12 months', '１２'])('“%s” is 12 months', (paoMonths) => {
  expect(parse({ paoMonths }).data?.paoMonths).toBe(12);
});

test.each(['0', '37', '1.5', '-6', '1e1', '0x10', 'six'])('“%s” months is refused', (paoMonths) => {
  expect(errors({ paoMonths })).toEqual([
    'paoMonths: Enter a whole number of months from 1 to 36.',
  ]);
});

test('dates are in order and not in the future', () => {
  expect(errors({ endDate: '2027-01-06' })).toEqual(['endDate: This is before the start date.']);
  expect(errors({ startDate: '0027-01-06' })).toEqual(['startDate: Check the year.']);
  for (const field of ['startDate', 'endDate', 'openedDate']) {
    expect(errors({ [field]: '2027-01-08' })).toEqual([`${field}: That day hasn’t come yet.`]);
  }
});

test('a saved date that lies ahead after a flight west can stay', () => {
  const product = aProduct({ startDate: '2027-01-08' });
  expect(errors({ ...fieldsOf(product), name: 'Renamed' }, [product])).toEqual([]);
});

test('courses of one product can’t overlap', () => {
  const first = aProduct({ startDate: '2026-10-01', endDate: '2026-10-31' });
  const second = aProduct({ seriesId: first.id, startDate: '2026-12-01' });
  const overlap = 'These dates overlap another course of this product.';
  const edit = (course: Product, change: Partial<ProductFields>) =>
    errors({ ...fieldsOf(course), ...change }, [first, second]);

  expect(edit(second, { startDate: '2026-11-01' })).toEqual([]);
  expect(edit(second, { startDate: '2026-10-31' })).toEqual([`startDate: ${overlap}`]);
  expect(edit(first, { endDate: null })).toEqual([`endDate: ${overlap}`]);
});

describe('barcodes', () => {
  const product = aProduct({ barcode: '012345678905' });

  test('12 digits and 13 with a leading zero are the same product', () => {
    expect(productWithBarcode([product], '0012345678905')).toBe(product);
    const padded = aProduct({ barcode: '0012345678905' });
    expect(productWithBarcode([padded], '012345678905')).toBe(padded);
    expect(productWithBarcode([product], '1012345678905')).toBeNull();
  });

  test('a deleted product is forgotten', () => {
    const deleted = { ...product, deletedAt: '2027-01-01T00:00:00.000Z' };
    expect(productWithBarcode([deleted], '012345678905')).toBeNull();
  });

  test('one barcode can’t be given to two products', () => {
    const other = aProduct();
    const taken = ['barcode: “Gentle cleanser” already has this barcode.'];
    expect(errors({ barcode: '0012345678905' }, [product])).toEqual(taken);
    expect(errors({ ...fieldsOf(other), barcode: '012345678905' }, [product, other])).toEqual(
      taken,
    );
  });
});
