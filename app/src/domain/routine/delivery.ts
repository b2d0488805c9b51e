import type { LocalNotification } from '@/ports/notifications';
import { addDays, dayOf, momentOf, weekdayOf } from '../day';

export type Repeat = NonNullable<LocalNotification['repeat']>;

/** The first delivery after a moment, on the phone's current wall clock. */
export function nextDelivery({ time, weekday }: Repeat, after: number): number {
  for (let day = dayOf(new Date(after)); ; day = addDays(day, 1)) {
    if (weekday !== null && weekdayOf(day) !== weekday) continue;
    const at = momentOf(day, time).getTime();
    if (at > after) return at;
  }
}
