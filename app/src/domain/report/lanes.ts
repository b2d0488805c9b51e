import type { DayRange } from '../day';
import { counted, type Format } from '../format';
import { isOnlyImported, type Product } from '../routine/product';
import type { Course } from './courses';
import { courseDatesText, dayText } from './wording';

/** One product's row under the chart, with a bar for each of its courses. */
export interface Lane {
  /** As its latest course names it. */
  product: Product;
  courses: Course[];
  medical: boolean;
}

export function isMedical({ category }: Product): boolean {
  return category === 'medication' || category === 'treatment';
}

function rankOf({ medical, courses }: Lane): number {
  if (medical) return 0;
  return courses.some(({ started, stopped }) => started || stopped) ? 1 : 2;
}

/** Medication and treatments first, then what was started or stopped, then the rest. */
export function lanesOf(courses: readonly Course[]): Lane[] {
  const lanes = new Map<string, Lane>();
  for (const course of courses) {
    const { product } = course;
    const earlier = lanes.get(product.seriesId)?.courses ?? [];
    lanes.set(product.seriesId, {
      product,
      courses: [...earlier, course],
      medical: isMedical(product),
    });
  }
  return [...lanes.values()].sort((one, other) => rankOf(one) - rankOf(other));
}

/** The lanes that fit in `rows`. When some don't, the last row is left to say how many. */
export function fitLanes(lanes: readonly Lane[], rows: number): { shown: Lane[]; more: number } {
  const shown = lanes.slice(0, lanes.length > rows ? rows - 1 : rows);
  return { shown, more: lanes.length - shown.length };
}

/** "3 May – 20 May", "Since 12 Jan 2026" or "2 courses". */
export function laneDatesText({ courses }: Lane, range: DayRange, format: Format): string {
  const [course] = courses;
  if (!course || courses.length > 1) return counted(courses.length, 'course');
  const { from, to, started, stopped, product } = course;
  if (isOnlyImported(product)) return courseDatesText(course, range, format);
  const start = started ? dayText(from, range, format) : format.day(product.startDate);
  return stopped || to < range.to ? `${start} – ${dayText(to, range, format)}` : `Since ${start}`;
}
