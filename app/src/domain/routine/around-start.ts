import { addDays, rangeLength, type Day, type DayRange } from '../day';
import { clamp } from '../numbers';
import { tallyWithin, type ScoredDay, type ScoreTally } from '../score';
import type { Product } from './product';

/** So many weeks before a course began, and as many from then on as it has lasted. */
export function rangeAroundStart(product: Product, weeks: number, today: Day): DayRange {
  const lasted = rangeLength({ from: product.startDate, to: product.endDate ?? today });
  const since = clamp(lasted, 1, 7 * weeks);
  return {
    from: addDays(product.startDate, -7 * weeks),
    to: addDays(product.startDate, since - 1),
  };
}

export interface Side extends ScoreTally {
  /** All its days, logged or not. */
  length: number;
}

/** The scores on each side of the start. The start date itself counts as "since". */
export function sidesOfStart(range: DayRange, startDate: Day, days: readonly ScoredDay[]) {
  const side = (part: DayRange): Side => ({
    ...tallyWithin(part, days),
    length: rangeLength(part),
  });
  return {
    before: side({ from: range.from, to: addDays(startDate, -1) }),
    since: side({ from: startDate, to: range.to }),
  };
}
