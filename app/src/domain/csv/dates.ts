import { addDays, type Day } from '../day';
import { keyOf, MORE_THAN_SLIPS, plain } from './cells';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a cell means in each order. */
export type DateReadings = Record<DateOrder, Day | null>;

/** In English, German, French, Spanish, Italian, Portuguese and Dutch, whole or shortened. */
const MONTHS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar(?!di|te)|mrz|maar|mrt)/,
  /^a[pvb]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];

const LONGEST_DATE = 80;
const CLOCK = /(\d\d?):(\d\d)(?::\d\d(?:\.\d+)?)? ?(?:([ap])\.? ?m\b\.?)?/i;
const ZONED_CLOCK = new RegExp(`t?${CLOCK.source} ?(?:z|utc|gmt)?(?:[+-]\\d\\d?:?\\d*)?`);

/** After the year, Finland and Denmark write a time as "21.05", and France as "21h05". */
const withColon = (text: string) =>
  text.replace(/(\D\d{4}\D* \d\d?)(?:\.| ?h ?)(\d\d)(?:\.\d\d)?$/, '$1:$2');

function dayFrom(year = '', month: string | number = '', day = ''): Day | null {
  if (!/^(\d\d){1,2}$/.test(year) || day.length > 2) return null;
  const century = year.length === 4 ? '' : year < '69' ? '20' : '19';
  const text = `${century}${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  // The calendar rolls 30 February over into March, which then has another day of the month.
  return new Date(text).getUTCDate() === Number(day) ? text : null;
}

const inEveryOrder = (day: Day | null): DateReadings => ({ dmy: day, mdy: day, ymd: day });

function withMonthName(text: string, [first = '', second]: string[]): Day | null {
  // The last such word, because a weekday before it can look like a month.
  const month = (text.match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTHS.findIndex((name) => name.test(word)) + 1)
    .findLast((number) => number > 0);
  // "10-12 March" is a span of days, not a day and a year.
  if (!month || /^\D*\d+[^a-z\d]+\d+ ?[a-z]{3}/.test(text)) return null;
  return first.length === 4 ? dayFrom(first, month, second) : dayFrom(second, month, first);
}

/** A time of day or a zone beside the date is passed over: the day is taken as it is written. */
export function readDate(cell: string): DateReadings {
  if (cell.length > LONGEST_DATE) return inEveryOrder(null);
  const iso = /^(\d{4})-?(\d\d)-?(\d\d)$/.exec(cell.trim());
  if (iso) return inEveryOrder(dayFrom(iso[1], iso[2], iso[3]));

  const text = withColon(keyOf(cell)).replace(ZONED_CLOCK, ' ');
  // A spreadsheet's count of days, for the years from 1982 to 2064.
  if (/^[345]\d{4}([.,]\d+)?$/.test(text))
    return inEveryOrder(addDays('1899-12-30', parseInt(text, 10)));

  const numbers = text.match(/\d+/g) ?? [];
  if (numbers.length === 2) return inEveryOrder(withMonthName(text, numbers));
  const [, first = '', second, third] =
    (numbers.length === 3 && /(\d+)[^\da-z,;]{1,2}(\d\d?)[^\da-z,;]{1,2}(\d+)/.exec(text)) || [];
  if (first.length !== 1 && first.length !== 2) return inEveryOrder(dayFrom(first, second, third));
  return {
    dmy: dayFrom(third, second, first),
    mdy: dayFrom(third, first, second),
    ymd: /\d\d-\d\d-\d\d/.test(text) ? dayFrom(first, second, third) : null,
  };
}

export const hasDay = ({ dmy, mdy, ymd }: DateReadings) => Boolean(dmy ?? mdy ?? ymd);

export const isDate = (cell: string) => hasDay(readDate(cell));

/** Minutes after midnight, from "21:05", "21.05", "21h05" or "9:05 pm". */
export function readTime(cell: string): number | null {
  const text = withColon(plain(cell)).replace(/^(\d\d?)[.h](?=\d\d( ?[ap]|$))/i, '$1:');
  const [, hours, minutes, half] = CLOCK.exec(text) ?? [];
  if (!hours) return null;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return 60 * hour + Number(minutes);
}

export interface WrittenDate {
  cell: string;
  readings: DateReadings;
}

export interface OrderChoice {
  /** The order that the file's own dates settle, or `null` when the person has to say. */
  settled: DateOrder | null;
  /** A date that can be read in more ways than one. */
  example: WrittenDate | null;
}

/**
 * Whether `one` reads every date that `other` does, and more. Where the choice would move other
 * rows, it takes several days of the month, since a single "13/03" can be a slip or copies of one.
 */
function rulesOut(one: DateOrder, other: DateOrder, dates: readonly WrittenDate[]): boolean {
  const ownDays = new Set<string>();
  let movesRows = false;
  for (const { readings } of dates) {
    const [day, rival] = [readings[one], readings[other]];
    if (day === rival) continue;
    if (!day) return false;
    if (rival) movesRows = true;
    else ownDays.add(day.slice(-2));
  }
  return ownDays.size >= (movesRows ? MORE_THAN_SLIPS : 1);
}

export function chooseOrder(dates: readonly WrittenDate[]): OrderChoice {
  const [first = 'dmy', ...rivals] = DATE_ORDERS.filter(
    (order) => !DATE_ORDERS.some((other) => rulesOut(other, order, dates)),
  );
  const disputed = dates.filter(({ readings }) =>
    rivals.some((rival) => readings[rival] !== readings[first]),
  );
  const example = (disputed.length > 0 ? disputed : dates).find(
    ({ readings }) => new Set(Object.values(readings).filter(Boolean)).size > 1,
  );
  return { settled: disputed.length > 0 ? null : first, example: example ?? disputed[0] ?? null };
}
