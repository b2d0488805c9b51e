import type { Locale } from '@/ports/system';
import type { Day, DayRange } from './day';

const DAY_STYLES = {
  /** Thursday, 7 January 2027 */
  spoken: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Thursday 7 January */
  heading: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 7 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 7 Jan */
  short: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Beside `timeStyle`, Hermes ignores `hourCycle` on iOS and counts the hours 1 to 24 on Android. */
const CLOCKS = {
  12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<number, Intl.DateTimeFormatOptions>;

/** The diary counts in these months, whichever calendar the locale prefers. */
const calendar = 'gregory';

export type DayStyle = keyof typeof DAY_STYLES;
export type Format = ReturnType<typeof createFormat>;

/** Dates and times as the locale writes them. */
export function createFormat({ tag, uses24HourClock }: Pick<Locale, 'tag' | 'uses24HourClock'>) {
  const clock = CLOCKS[uses24HourClock ? 24 : 12];
  const cache = new Map<string, Intl.DateTimeFormat>();
  // Days and times of day carry no zone, so they are read and written as UTC.
  const zoneless = (name: string, options: Intl.DateTimeFormatOptions, iso: string) => {
    const formatter =
      cache.get(name) ?? new Intl.DateTimeFormat(tag, { ...options, calendar, timeZone: 'UTC' });
    cache.set(name, formatter);
    return formatter.format(new Date(iso));
  };
  const day = (value: Day, style: DayStyle = 'medium') => zoneless(style, DAY_STYLES[style], value);

  return {
    day,
    range({ from, to }: DayRange) {
      if (from === to) return day(to);
      const sameYear = from.slice(0, 4) === to.slice(0, 4);
      return `${day(from, sameYear ? 'short' : 'medium')} – ${day(to)}`;
    },
    /** `time` is "HH:mm". */
    time: (time: string) => zoneless('time', clock, `2000-01-01T${time}:00Z`),
    instant: (iso: string) =>
      new Date(iso).toLocaleString(tag, { ...DAY_STYLES.medium, ...clock, calendar }),
  };
}

/** "1 day", "3 days". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "7 h 5 min", "8 h", "45 min". */
export function durationText(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}
