import { addDays, dayOf, daysIn, momentOf, weekdayOf, type Day } from '@/domain/day';
import type { Sleep, SleepInterval } from '@/ports/sleep';
import type { Controls } from './controls';
import { createFakePermission } from './permission';

/** Between 6 h 45 min and 7 h 45 min, longest on Sundays. */
function nightEndingOn(day: Day): SleepInterval {
  const end = momentOf(day, '06:45').getTime();
  return { start: end - (395 + 10 * weekdayOf(day)) * 60_000, end };
}

function ordinaryNights(from: Date, to: Date): SleepInterval[] {
  return daysIn({ from: dayOf(from), to: addDays(dayOf(to), 1) })
    .map(nightEndingOn)
    .filter(({ end }) => end <= Date.now());
}

export function createFakeSleep(controls: Controls): Sleep {
  const permission = createFakePermission(controls, 'sleep');
  const hasAccess = async () =>
    controls.get().sleepAvailable && (await permission.check()) === 'granted';

  return {
    storeName: 'Apple Health',
    hasAccess,
    async requestAccess() {
      if (!controls.get().sleepAvailable) return 'unavailable';
      return (await permission.request()) === 'granted' ? 'granted' : 'denied';
    },
    async asleep(from, to) {
      if (!(await hasAccess())) return [];
      const intervals = controls.get().sleepIntervals ?? ordinaryNights(from, to);
      return intervals.filter(({ start, end }) => start < to.getTime() && end > from.getTime());
    },
  };
}
