import { latestCourses, type Product } from './product';

/** A barcode as it is printed or pasted, without the gaps between its digits. */
export function barcodeDigits(text: string): string {
  return text.normalize('NFKC').replace(/[\s-]/g, '');
}

/** Scanners pad the same number to 12, 13 or 14 digits with leading zeros. */
const unpadded = (barcode: string) => barcode.replace(/^0+/, '');

/** The newest course of the product that has, or once had, this barcode. */
export function productWithBarcode(products: readonly Product[], barcode: string): Product | null {
  const seen = products.find(
    (course) =>
      !course.deletedAt &&
      course.barcode !== null &&
      unpadded(course.barcode) === unpadded(barcode),
  );
  return latestCourses(products).find(({ seriesId }) => seriesId === seen?.seriesId) ?? null;
}
