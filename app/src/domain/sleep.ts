import type { SleepInterval } from '@/ports/sleep';
import { addDays, momentOf, type Day } from './day';

export interface Night {
  from: Date;
  to: Date;
}

/** From 18:00 the day before until 14:00, on the phone's wall clock. */
export function nightEndingOn(day: Day): Night {
  return { from: momentOf(addDays(day, -1), '18:00'), to: momentOf(day, '14:00') };
}

/** Time that a phone and a watch both recorded counts once. `null` when there is none. */
export function minutesAsleep(intervals: readonly SleepInterval[], night: Night): number | null {
  let countedUntil = night.from.getTime();
  let total = 0;
  for (const interval of [...intervals].sort((one, other) => one.start - other.start)) {
    const start = Math.max(interval.start, countedUntil);
    const end = Math.min(interval.end, night.to.getTime());
    if (end > start) {
      total += end - start;
      countedUntil = end;
    }
  }
  return Math.round(total / 60_000) || null;
}
