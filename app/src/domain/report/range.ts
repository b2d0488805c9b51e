import { z } from 'zod';
import { daySchema, lastDays, rangeLength, type Day, type DayRange } from '../day';
import { Problem } from '../problem';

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

/** Dates that no report can have, so that trying again won't help. */
export class RefusedRange extends Problem {}

const reportRange = rangeSchema(REPORT_DAYS);

/** Why there is no report for a range: it runs backwards, or is over the limit. */
export function rangeRefusal(range: DayRange): RefusedRange | null {
  const { error } = reportRange.safeParse(range);
  return error ? new RefusedRange(error.issues[0]?.message) : null;
}

/** Fills in what a link leaves out. A report never reaches past today. */
export function reportRangeOf(asked: Partial<DayRange> | undefined, today: Day): DayRange {
  const to = asked?.to !== undefined && asked.to < today ? asked.to : today;
  return { from: asked?.from ?? lastDays(FREE_REPORT_DAYS, to).from, to };
}

/** Whether the report is a paid one. One over the limit isn't: paying wouldn't open it. */
export function isLongReport(range: DayRange): boolean {
  const length = rangeLength(range);
  return length > FREE_REPORT_DAYS && length <= REPORT_DAYS;
}
