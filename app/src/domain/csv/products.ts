import type { Day } from '../day';
import { NAME_LIMIT, type Product } from '../routine/product';
import { characterCount, folded } from '../text';
import { itemsIn, quoted, remembering } from './cells';
import { exportedProductsIn, productLabel, withoutFormulaGuard } from './export';
import type { Column, Table } from './table';
import { isTick, ticked } from './tags';

const PRODUCT_LIMIT = 500;

function nameAndBrand(label: string): Pick<Product, 'name' | 'brand'> {
  const at = label.endsWith(']') ? label.lastIndexOf(' [') : -1;
  const brand = label.slice(at + 2, -1);
  return at > 0 && brand
    ? { name: label.slice(0, at).trim(), brand }
    : { name: label, brand: null };
}

/** The labels in a cell. A column named after one product holds yes and no instead. */
export function productsIn(cell: string, column: Column, source: Table['source']): string[] {
  const text = withoutFormulaGuard(cell);
  if (source === 'skin-diary') return exportedProductsIn(text);
  return itemsIn(text).flatMap((item) => (isTick(item) ? ticked(item, column) : item));
}

/** Says why a label can't be a product. Free text in a products column would make thousands. */
export function productChecker(): (label: string) => string | null {
  let count = 0;
  return remembering((label) => {
    if (characterCount(nameAndBrand(label).name) > NAME_LIMIT || label.length > 5 * NAME_LIMIT)
      return `The product name ${quoted(label)} has more than ${NAME_LIMIT} characters.`;
    return ++count > PRODUCT_LIMIT
      ? `${quoted(label)} is past the limit of ${PRODUCT_LIMIT} different products in a file.`
      : null;
  });
}

/**
 * Finds the course that each label means on a day. Give it the days oldest first. A name that the
 * routine lacks for that day gets a record like a deleted product's: days show it, the routine doesn't.
 */
export function createProductMatcher(known: readonly Product[], newId: () => string, now: string) {
  const added: Product[] = [];
  const fold = remembering(folded);
  // A bare name means the product without a brand, if there is one.
  const coursesNamed = remembering((key) => [
    ...known.filter((one) => fold(productLabel(one)) === key),
    ...known.filter((one) => fold(one.name) === key),
  ]);

  function add(label: string, startDate: Day): Product {
    const id = newId();
    const product: Product = {
      id,
      seriesId: id,
      ...nameAndBrand(label),
      barcode: null,
      category: 'other',
      startDate,
      endDate: null,
      openedDate: null,
      paoMonths: null,
      createdAt: now,
      deletedAt: now,
    };
    added.push(product);
    coursesNamed(fold(label)).push(product);
    return product;
  }

  function idsFor(labels: readonly string[], date: Day): string[] {
    const covers = ({ startDate, endDate }: Product) =>
      startDate <= date && date <= (endDate ?? date);
    const courses = labels.map(
      (label) => coursesNamed(fold(label)).find(covers) ?? add(label, date),
    );
    return [...new Set(courses.map(({ id }) => id))];
  }

  return { idsFor, added };
}
