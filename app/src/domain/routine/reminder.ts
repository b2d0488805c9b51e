import { z } from 'zod';
import { addDays, dayOf, daysBetween, timeSchema } from '../day';
import type { DayStyle, Format } from '../format';
import { nextDelivery, type Repeat } from './delivery';

/** ISO weekdays: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const TIMES_LIMIT = 12;

export const reminderSchema = z.object({
  id: z.uuid(),
  productId: z.uuid('Choose a product or medication.'),
  times: z.array(timeSchema).min(1, 'Add a time.'),
  weekdays: z.array(z.int().min(1).max(7)).min(1, 'Choose at least one day.'),
  enabled: z.boolean(),
  /** The scheduled notifications that carry it. Reminders due at the same time share them. */
  notificationIds: z.array(z.string()),
});

export type Reminder = z.infer<typeof reminderSchema>;

const inOrder = <T>(values: T[]) => [...new Set(values)].sort();

export const reminderFieldsSchema = reminderSchema.omit({ notificationIds: true }).extend({
  /** The reminder being changed; `null` adds one. */
  id: z.uuid().nullable(),
  times: reminderSchema.shape.times
    .overwrite(inOrder)
    .max(TIMES_LIMIT, `Use at most ${TIMES_LIMIT} times.`),
  weekdays: reminderSchema.shape.weekdays.overwrite(inOrder),
});

export type ReminderFields = z.infer<typeof reminderFieldsSchema>;

const USUAL_HOURS = ['08', '21', '13', '18', '10', '16', '07', '22', '12', '15', '19', '09'];

/** A usual time of day that isn't among `times` yet. */
export function unusedTime(times: readonly string[]): string {
  return USUAL_HOURS.map((hour) => `${hour}:00`).find((time) => !times.includes(time)) ?? '20:00';
}

/** Without a `productId`, the person has yet to choose the product. */
export function newReminder(productId = ''): ReminderFields {
  return { id: null, productId, times: [unusedTime([])], weekdays: WEEKDAYS, enabled: true };
}

/** The week as the locale orders it. */
export function weekFrom(firstWeekday: number): number[] {
  return [...WEEKDAYS.slice(firstWeekday - 1), ...WEEKDAYS.slice(0, firstWeekday - 1)];
}

const A_SUNDAY = '2000-01-02';

export function weekdayName(format: Format, weekday: number, style: DayStyle = 'weekday'): string {
  return format.day(addDays(A_SUNDAY, weekday), style);
}

/** "Every day", or "Mon, Wed, Fri". */
export function weekdaysText(format: Format, weekdays: readonly number[], firstWeekday: number) {
  const chosen = weekFrom(firstWeekday).filter((weekday) => weekdays.includes(weekday));
  if (chosen.length === WEEKDAYS.length) return 'Every day';
  return chosen.map((weekday) => weekdayName(format, weekday, 'weekdayShort')).join(', ');
}

/** "Next today at 21:00". */
export function nextReminderText(format: Format, repeats: readonly Repeat[], now: Date): string {
  const [next] = repeats
    .map((repeat) => ({ time: repeat.time, at: nextDelivery(repeat, now.getTime()) }))
    .sort((one, other) => one.at - other.at);
  if (!next) return 'None switched on';
  const day = dayOf(new Date(next.at));
  const when =
    ['today', 'tomorrow'][daysBetween(dayOf(now), day)] ?? `on ${format.day(day, 'weekday')}`;
  return `Next ${when} at ${format.time(next.time)}`;
}
