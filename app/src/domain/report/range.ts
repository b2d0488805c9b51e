import { z } from 'zod';
import { daySchema, rangeLength, type DayRange } from '../day';

/** The longest report, and the longest one that is free. */
export const REPORT_DAYS = 365;
export const FREE_REPORT_DAYS = 30;

export function rangeSchema(limit = Infinity) {
  return z
    .object({ from: daySchema, to: daySchema })
    .refine(({ from, to }) => from <= to, 'The last day can’t be before the first.')
    .superRefine((range, context) => {
      const length = rangeLength(range);
      if (length > limit)
        context.addIssue(`This period has ${length} days. The limit is ${limit}.`);
    });
}

export function isLongReport(range: DayRange): boolean {
  return rangeLength(range) > FREE_REPORT_DAYS;
}
