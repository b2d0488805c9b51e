import { addDays, dayOf, momentOf, weekdayOf } from '@/domain/day';
import type { LocalNotification } from '@/ports/notifications';

export type Repeat = NonNullable<LocalNotification['repeat']>;

/** The first delivery after a moment, on the phone's current wall clock. */
export function nextDelivery({ time, weekday }: Repeat, after: number): number {
  for (let day = dayOf(new Date(after)); ; day = addDays(day, 1)) {
    const at = momentOf(day, time).getTime();
    if (at > after && (weekday === null || weekdayOf(day) === weekday)) return at;
  }
}

/**
 * iOS repeats the hour and minute of the moment that it is given, whatever its date. A delivery that
 * a clock change has pushed from 02:30 to 03:30 would stay there, so the one after it stands in.
 */
export function typicalDelivery(repeat: Repeat, at: number): number {
  return new Date(at).toTimeString().startsWith(repeat.time) ? at : nextDelivery(repeat, at);
}
