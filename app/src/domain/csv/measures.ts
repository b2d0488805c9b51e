import type { SkinEntry } from '../entry';
import { numberIn } from './cells';
import type { Role } from './roles';

export type Measures = Pick<SkinEntry, 'humidityPct' | 'uvIndex' | 'sleepMinutes'>;

interface Measure {
  role: Role;
  field: keyof Measures;
  max: number;
  /** Completes "… isn't". */
  expected: string;
  read(text: string): number | null;
}

const rounded = (number: number | null, factor = 1) =>
  number === null ? null : Math.round(number * factor);

/** From "7:30", "7h 30m", "7.5 hours", "450 min", or a bare number of `unit` minutes. */
function minutesIn(text: string, unit: number): number | null {
  const [, hours, minutes] =
    /^(\d\d?)(?::| ?h[a-z]* ?)([0-5]?\d)(?::\d\d| ?m[a-z]*)?$/i.exec(text) ?? [];
  if (hours) return 60 * Number(hours) + Number(minutes);
  const [, amount, named = ''] = /^([\d.,]+) ?(h|hrs?|hours?|m|mins?|minutes?)$/i.exec(text) ?? [];
  if (amount) return rounded(numberIn(amount), /^h/i.test(named) ? 60 : 1);
  return rounded(numberIn(text), unit);
}

const THOUSAND = /^1[,. '’](?=\d{3}\b)/;
const SLEEP = { field: 'sleepMinutes', max: 24 * 60, expected: 'a length of sleep' } as const;

export const MEASURES: Measure[] = [
  {
    role: 'humidity',
    field: 'humidityPct',
    max: 100,
    expected: 'a humidity from 0 to 100',
    read(text) {
      const number = numberIn(text.replace(/ ?%$/, ''));
      // A spreadsheet keeps 55% as 0.55.
      return rounded(number, number !== null && number < 1 && !text.endsWith('%') ? 100 : 1);
    },
  },
  { role: 'uv', field: 'uvIndex', max: 30, expected: 'a UV index', read: numberIn },
  { ...SLEEP, role: 'sleepHours', read: (text) => minutesIn(text, 60) },
  { ...SLEEP, role: 'sleepMinutes', read: (text) => minutesIn(text.replace(THOUSAND, '1'), 1) },
];
