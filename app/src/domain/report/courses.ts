import { isWithin, type DayRange } from '../day';
import type { SkinEntry } from '../entry';
import { counted } from '../format';
import { isOnlyImported, type Product } from '../routine/product';

/** The part of a product's course that falls inside the period. */
export interface Course extends DayRange {
  product: Product;
  /** Whether `from` is the day it was started, and `to` the day it was stopped. */
  started: boolean;
  stopped: boolean;
  /** The logged days from `from` to `to`, and those of them that list the product. */
  logged: number;
  listed: number;
}

export function coursesIn(
  range: DayRange,
  products: readonly Product[],
  days: readonly Pick<SkinEntry, 'date' | 'productIds'>[],
): Course[] {
  return products.flatMap((product) => {
    const { id, startDate, endDate, deletedAt } = product;
    if (startDate > range.to || (endDate !== null && endDate < range.from)) return [];

    const from = startDate > range.from ? startDate : range.from;
    const started = from === startDate && !isOnlyImported(product);
    const stopped = endDate !== null && isWithin(endDate, range);
    const span = { from, to: stopped ? endDate : range.to };
    const listing = days.filter((day) => isWithin(day.date, span) && day.productIds.includes(id));

    // A deleted product is on record only as far as entries list it.
    if (deletedAt) {
      const last = listing.at(-1);
      if (!last) return [];
      if (endDate === null) span.to = last.date;
    }
    const logged = days.filter((day) => isWithin(day.date, span)).length;
    return { ...span, product, started, stopped, logged, listed: listing.length };
  });
}

/** "Listed on 21 of 24 logged days". The diary can't know whether a product was used. */
export function listedText({ listed, logged }: Course): string {
  return logged === 0
    ? 'No logged days in this time'
    : `Listed on ${listed} of ${counted(logged, 'logged day')}`;
}
