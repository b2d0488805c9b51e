import { z } from 'zod';
import { NOT_YET, type Day } from '../day';
import { characterCount } from '../text';
import { barcodeDigits, productWithBarcode } from './barcode';
import { coursesOf, NAME_LIMIT, productSchema, type Product } from './product';

export const COMMON_PAO_MONTHS = [3, 6, 12, 18, 24];
const EARLIEST_DATE = '1900-01-01';

const line = z.string().overwrite((text) => text.replace(/\s+/g, ' ').trim());
const orNull = (text: string) => text || null;
const day = z.iso.date('Choose a date.').refine((date) => date >= EARLIEST_DATE, 'Check the year.');

/** Packs print the period as "12M", so that is read as well as "12". */
function readMonths(text: string): number | null {
  return text === '' ? null : Number(/^(\d+) ?(m|months?)?$/i.exec(text.normalize('NFKC'))?.[1]);
}

export const productFieldsSchema = z.object({
  /** The course being changed; `null` adds one. */
  id: z.uuid().nullable(),
  /** The product that the course belongs to; `null` leaves that to the barcode. */
  seriesId: z.uuid().nullable(),
  name: line.pipe(productSchema.shape.name),
  brand: line
    .refine((text) => characterCount(text) <= NAME_LIMIT, `Use at most ${NAME_LIMIT} characters.`)
    .transform(orNull),
  barcode: z
    .string()
    .overwrite(barcodeDigits)
    .regex(/^(\d{8,14})?$/, 'A barcode has 8 to 14 digits.')
    .transform(orNull),
  category: productSchema.shape.category,
  startDate: day,
  endDate: day.nullable(),
  openedDate: day.nullable(),
  paoMonths: line.transform(readMonths).pipe(productSchema.shape.paoMonths),
});

/** A course as its form holds it. */
export type ProductFields = z.input<typeof productFieldsSchema>;
type Course = z.output<typeof productFieldsSchema>;

/** The product that a course joins: its own, or the one known by its barcode. */
export function seriesOf(course: Course, products: readonly Product[]): string | null {
  if (course.seriesId !== null || course.barcode === null) return course.seriesId;
  return productWithBarcode(products, course.barcode)?.seriesId ?? null;
}

/** Every rule for saving a course beside the diary's other products. */
export function productFormSchema(products: readonly Product[], today: Day) {
  return productFieldsSchema.superRefine((course, context) => {
    const refuse = (field: keyof Course, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const { id, barcode, startDate, endDate } = course;

    // After a flight west, a saved date can lie ahead. It may stay.
    const saved = products.find((product) => product.id === id);
    for (const field of ['startDate', 'endDate', 'openedDate'] as const) {
      const date = course[field];
      if (date && date > today && date !== saved?.[field]) refuse(field, NOT_YET);
    }
    if (endDate && endDate < startDate) refuse('endDate', 'This is before the start date.');

    const seriesId = seriesOf(course, products);
    if (seriesId === null) return;
    const owner = barcode && barcode !== saved?.barcode && productWithBarcode(products, barcode);
    const clash = coursesOf(products, seriesId).find(
      (other) =>
        other.id !== id &&
        startDate <= (other.endDate ?? startDate) &&
        other.startDate <= (endDate ?? other.startDate),
    );
    if (owner && (owner.seriesId !== seriesId || (clash && course.seriesId === null))) {
      refuse('barcode', `“${owner.name}” already has this barcode.`);
    } else if (clash) {
      const field = clash.startDate > startDate ? 'endDate' : 'startDate';
      refuse(field, 'These dates overlap another course of this product.');
    }
  });
}

export function blankFields(today: Day): ProductFields {
  return {
    id: null,
    seriesId: null,
    name: '',
    brand: '',
    barcode: '',
    category: 'other',
    startDate: today,
    endDate: null,
    openedDate: null,
    paoMonths: '',
  };
}

export function fieldsOf({ createdAt: _created, deletedAt: _deleted, ...course }: Product) {
  return {
    ...course,
    brand: course.brand ?? '',
    barcode: course.barcode ?? '',
    paoMonths: String(course.paoMonths ?? ''),
  } satisfies ProductFields;
}

/** Uses a product again from today: as a new course, or as the same one if it has had no break. */
export function restartedFields(latest: Product, today: Day): ProductFields {
  const same = { ...fieldsOf(latest), endDate: null };
  return (latest.endDate ?? today) >= today ? same : { ...same, id: null, startDate: today };
}
