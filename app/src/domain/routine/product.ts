import { z } from 'zod';
import { compareDays, daySchema, instantSchema, type Day } from '../day';
import { characterCount, folded, searchWords } from '../text';

export const CATEGORIES = [
  'cleanser',
  'moisturiser',
  'serum',
  'sunscreen',
  'treatment',
  'medication',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, { one: string; many: string }> = {
  cleanser: { one: 'Cleanser', many: 'Cleansers' },
  moisturiser: { one: 'Moisturiser', many: 'Moisturisers' },
  serum: { one: 'Serum', many: 'Serums' },
  sunscreen: { one: 'Sunscreen', many: 'Sunscreens' },
  treatment: { one: 'Treatment', many: 'Treatments' },
  medication: { one: 'Medication', many: 'Medication' },
  other: { one: 'Other', many: 'Other' },
};

export const NAME_LIMIT = 80;
const PAO_LIMIT = 36;

const PAO_RULE = `Enter a whole number of months from 1 to ${PAO_LIMIT}.`;

/** One course of a product. Starting it again adds a record, so that earlier dates stay. */
export const productSchema = z.object({
  id: z.uuid(),
  /** The id of the product's first course, shared by all its courses. */
  seriesId: z.uuid(),
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .refine((name) => characterCount(name) <= NAME_LIMIT, `Use at most ${NAME_LIMIT} characters.`),
  brand: z.string().nullable(),
  barcode: z.string().nullable(),
  category: z.enum(CATEGORIES),
  startDate: daySchema,
  endDate: daySchema.nullable(),
  openedDate: daySchema.nullable(),
  /** The period after opening. */
  paoMonths: z.int(PAO_RULE).min(1, PAO_RULE).max(PAO_LIMIT, PAO_RULE).nullable(),
  createdAt: instantSchema,
  /** Set on a deleted product that entries still list, so that those days keep its name. */
  deletedAt: instantSchema.nullable(),
});

export type Product = z.infer<typeof productSchema>;

/** Whether the course is part of the routine on that day. Its end date still counts. */
export function isActiveOn(product: Product, day: Day): boolean {
  return !product.deletedAt && product.startDate <= day && day <= (product.endDate ?? day);
}

/** Neither stopped nor deleted. Only these courses send reminders and expiry alerts. */
export function isInUse(product: Product): boolean {
  return !product.deletedAt && !product.endDate;
}

/** A name that an import brought in, deleted from birth. It starts on the first day that lists it. */
export function isOnlyImported({ createdAt, deletedAt }: Product): boolean {
  return createdAt === deletedAt;
}

/** The courses of one product, newest first. */
export function coursesOf(products: readonly Product[], seriesId: string): Product[] {
  return products
    .filter((course) => course.seriesId === seriesId && !course.deletedAt)
    .sort((one, other) => compareDays(other.startDate, one.startDate));
}

/** The newest course of each product. */
export function latestCourses(products: readonly Product[]): Product[] {
  const latest = new Map<string, Product>();
  for (const course of products) {
    const newest = latest.get(course.seriesId)?.startDate ?? '';
    if (!course.deletedAt && course.startDate >= newest) latest.set(course.seriesId, course);
  }
  return [...latest.values()];
}

/** Whether its name or brand holds every word of the search, whatever the case or accents. */
export function matchesSearch({ name, brand }: Product, search: string): boolean {
  if (search === '') return true;
  const text = folded(`${name} ${brand ?? ''}`);
  return searchWords(search).every((word) => text.includes(word));
}
