import { dayOf } from '@/domain/day';
import { checked, Problem } from '@/domain/problem';
import { coursesOf, type Product } from '@/domain/routine/product';
import { productFormSchema, seriesOf, type ProductFields } from '@/domain/routine/product-form';
import { newId } from '@/storage/ids';
import {
  inheritReminders,
  listProducts,
  putProduct,
  removeProducts,
} from '@/storage/queries/products';
import type { Session } from '../session';

/** Adds or changes one course. Stopping, starting again and a new pack are all such a change. */
export function saveProduct(
  { device, diary }: Session,
  fields: ProductFields,
  now: Date,
): Promise<Product> {
  return diary.write(['products', 'reminders'], async (db) => {
    const products = await listProducts(db);
    const course = checked(productFormSchema(products, dayOf(now)), fields);
    const saved = products.find(({ id, deletedAt }) => id === course.id && !deletedAt);
    if (course.id && !saved) throw new Problem('This product is no longer in your routine.');

    const id = course.id ?? newId(device.crypto);
    const product = {
      ...course,
      id,
      seriesId: seriesOf(course, products) ?? id,
      createdAt: saved?.createdAt ?? now.toISOString(),
      deletedAt: null,
    };
    await putProduct(db, product);
    const [latest] = coursesOf(products, product.seriesId);
    if (latest && latest.startDate < product.startDate) await inheritReminders(db, product);
    return product;
  });
}

/** Deletes courses of one product. Its reminders stay for as long as it has another course. */
export function deleteCourses({ diary }: Session, courses: readonly Product[], now: Date) {
  const ids = courses.map(({ id }) => id);
  return diary.write(['products', 'reminders'], async (db) => {
    const others = (await listProducts(db)).filter(({ id }) => !ids.includes(id));
    const [heir] = courses.flatMap(({ seriesId }) => coursesOf(others, seriesId));
    if (heir) await inheritReminders(db, heir);
    await removeProducts(db, ids, now);
  });
}
