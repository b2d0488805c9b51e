import { eq, sql } from 'drizzle-orm';
import type { Reminder } from '@/domain/routine/reminder';
import type { Routine } from '@/domain/routine/reminder-slots';
import type { Db } from '../database';
import { reminders } from '../schema';
import { listProducts } from './products';
import { readSettings } from './settings';

/** Oldest first. */
export function listReminders(db: Db): Promise<Reminder[]> {
  return db
    .select()
    .from(reminders)
    .orderBy(sql`rowid`);
}

export async function readRoutine(db: Db): Promise<Routine> {
  const [products, all, { logReminderTime, medicationNamesShown }] = await Promise.all([
    listProducts(db),
    listReminders(db),
    readSettings(db),
  ]);
  return { products, reminders: all, settings: { logReminderTime, medicationNamesShown } };
}

export async function putReminder(db: Db, fields: Omit<Reminder, 'notificationIds'>) {
  await db
    .insert(reminders)
    .values({ ...fields, notificationIds: [] })
    .onConflictDoUpdate({ target: reminders.id, set: fields });
}

export async function putNotificationIds(db: Db, id: string, notificationIds: string[]) {
  await db.update(reminders).set({ notificationIds }).where(eq(reminders.id, id));
}

export async function removeReminder(db: Db, id: string): Promise<void> {
  await db.delete(reminders).where(eq(reminders.id, id));
}
