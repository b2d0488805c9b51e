import { randomUUID } from 'node:crypto';
import type { Product } from '../product';
import { WEEKDAYS, type Reminder } from '../reminder';
import type { Routine } from '../reminder-slots';

export function aProduct(fields: Partial<Product> = {}): Product {
  const id = randomUUID();
  return {
    id,
    seriesId: id,
    name: 'Gentle cleanser',
    brand: null,
    barcode: null,
    category: 'cleanser',
    startDate: '2026-12-01',
    endDate: null,
    openedDate: null,
    paoMonths: null,
    createdAt: '2026-12-01T09:00:00.000Z',
    deletedAt: null,
    ...fields,
  };
}

export function aReminder(product: Product, fields: Partial<Reminder> = {}): Reminder {
  return {
    id: randomUUID(),
    productId: product.id,
    times: ['21:00'],
    weekdays: WEEKDAYS,
    enabled: true,
    notificationIds: [],
    ...fields,
  };
}

export function aRoutine(
  products: Product[],
  reminders: Reminder[] = [],
  settings: Partial<Routine['settings']> = {},
): Routine {
  return {
    products,
    reminders,
    settings: { logReminderTime: null, medicationNamesShown: false, ...settings },
  };
}

/** That many times of day, a minute apart. */
export function manyTimes(count: number, hour = '10'): string[] {
  return Array.from({ length: count }, (_, minute) => `${hour}:${String(minute).padStart(2, '0')}`);
}
