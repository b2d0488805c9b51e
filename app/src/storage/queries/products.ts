import { asc } from 'drizzle-orm';
import type { Product } from '@/domain/product';
import type { Db } from '../database';
import { products } from '../schema';

/** Every course, stopped and deleted ones included, in the order they started. */
export function listProducts(db: Db): Promise<Product[]> {
  return db.select().from(products).orderBy(asc(products.startDate), asc(products.createdAt));
}
