import { z } from 'zod';
import { timeSchema } from './day';

export const reminderSchema = z.object({
  id: z.uuid(),
  productId: z.uuid(),
  times: z.array(timeSchema).min(1, 'Add a time.'),
  /** ISO weekdays: 1 is Monday. */
  weekdays: z.array(z.int().min(1).max(7)).min(1, 'Choose at least one day.'),
  enabled: z.boolean(),
  notificationIds: z.array(z.string()),
});

export type Reminder = z.infer<typeof reminderSchema>;
