import type { Reminder } from '@/domain/reminder';
import type { Db } from '../database';
import { reminders } from '../schema';

export function listReminders(db: Db): Promise<Reminder[]> {
  return db.select().from(reminders);
}
