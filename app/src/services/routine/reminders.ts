import { checked, Problem } from '@/domain/problem';
import { reminderFieldsSchema, type ReminderFields } from '@/domain/routine/reminder';
import { fits, WONT_FIT } from '@/domain/routine/reminder-slots';
import { newId } from '@/storage/ids';
import { putReminder, readRoutine, removeReminder } from '@/storage/queries/reminders';
import type { Session } from '../session';

export async function saveReminder({ device, diary }: Session, input: ReminderFields) {
  const fields = checked(reminderFieldsSchema, input);
  await diary.write(['reminders'], async (db) => {
    const routine = await readRoutine(db);
    if (!routine.products.some(({ id, deletedAt }) => id === fields.productId && !deletedAt))
      throw new Problem('This product is no longer in your routine.');
    if (!fits(routine, fields)) throw new Problem(WONT_FIT);
    await putReminder(db, { ...fields, id: fields.id ?? newId(device.crypto) });
  });
}

export function deleteReminder({ diary }: Session, id: string): Promise<void> {
  return diary.write(['reminders'], (db) => removeReminder(db, id));
}
