import { z } from 'zod';
import { daySchema, instantSchema, type Day } from './day';
import { characterCount } from './text';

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

export const NAME_LIMIT = 80;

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
  paoMonths: z.int().min(1).max(36).nullable(),
  createdAt: instantSchema,
  /** Set on a deleted product that entries still list, so that those days keep its name. */
  deletedAt: instantSchema.nullable(),
});

export type Product = z.infer<typeof productSchema>;

/** Whether the course is part of the routine on that day. Its end date still counts. */
export function isActiveOn(product: Product, day: Day): boolean {
  return !product.deletedAt && product.startDate <= day && day <= (product.endDate ?? day);
}
