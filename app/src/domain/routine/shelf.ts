import { compareDays, type Day } from '../day';
import { expiryOf, type Expiry } from './expiry';
import { CATEGORIES, CATEGORY_NAMES, isInUse, latestCourses, type Product } from './product';
import type { Reminder } from './reminder';
import { liveReminders, type Routine } from './reminder-slots';

/** A product as the routine lists it: by its newest course. */
export interface ShelfItem {
  product: Product;
  /** `null` for a stopped product too. */
  expiry: Expiry | null;
  hasReminder: boolean;
}

export interface ShelfGroup {
  title: string;
  items: ShelfItem[];
}

export function shelfOf(routine: Routine, today: Day): ShelfItem[] {
  const reminded = new Set(liveReminders(routine).map(({ productId }) => productId));
  return latestCourses(routine.products).map((product) => ({
    product,
    expiry: isInUse(product) ? expiryOf(product, today) : null,
    hasReminder: reminded.has(product.id),
  }));
}

export function isRunningOut({ expiry }: ShelfItem): boolean {
  return expiry !== null && expiry.state !== 'fresh';
}

const lastChange = ({ product }: ShelfItem) => product.endDate ?? product.startDate;

/** By category, with stopped products apart at the end. Within a group the newest comes first. */
export function grouped(items: readonly ShelfItem[]): ShelfGroup[] {
  return [...CATEGORIES, null]
    .map((category) => ({
      title: category ? CATEGORY_NAMES[category].many : 'Stopped',
      items: items
        .filter(({ product }) => category === (product.endDate ? null : product.category))
        .sort((one, other) => compareDays(lastChange(other), lastChange(one))),
    }))
    .filter((group) => group.items.length > 0);
}

/** The reminders of the products in use, on or off, from morning to night. */
export function remindersByTime({ products, reminders }: Routine): Reminder[] {
  const inUse = new Set(products.filter(isInUse).map(({ id }) => id));
  const earliest = ({ times }: Reminder) => Number(times[0]?.replace(':', ''));
  return reminders
    .filter(({ productId }) => inUse.has(productId))
    .sort((one, other) => earliest(one) - earliest(other));
}
