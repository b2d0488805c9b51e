import { MORE_THAN_SLIPS, numberIn, plain } from './cells';

/** What a number of hours such as 7.30 means: 7 h 18 min, 7 h 30 min, or so many whole days. */
export type Notation = 'decimal' | 'clock' | 'days';

export interface SleepColumn {
  /** Of a number that names none. */
  unit: 'hours' | 'minutes';
  /** A spreadsheet saves 7.50 as 7.5. Where zeros are kept, 7.5 can't be taken for 7.50. */
  keepsZeros: boolean;
  /** The notation that the column's own values settle, or `null` when the person has to say. */
  settled: Notation | null;
  /** A value that decimal hours and hours with minutes read differently. */
  example: string | null;
}

/** "7:30" as spreadsheets save it, up to "7:30:00.000" and "7:30:00 AM". */
const WITH_COLON = /^(?!12:.*am$)(\d\d?):([0-5]?\d)(?::\d\d(?:[.,]\d+)?)?(?: ?(?:am|h[a-z]*))?$/i;
const WITH_WORDS = /^(\d\d?) ?h[a-z]*,? ?(?:and )?([0-5]?\d)(?: ?m[a-z]*(?: \d\d? ?s[a-z]*)?)?$/i;
const AMOUNT = /^(.*?) ?(?:(h|hrs?|hours?)|(m|mins?|minutes?))?$/i;
const THOUSAND = /^1[,. '’](?=\d{3}\b)/;

function amountIn(text: string, unit: SleepColumn['unit']) {
  const [, amount = '', hours, minutes] = AMOUNT.exec(text) ?? [];
  const isHours = Boolean(hours) || (!minutes && unit === 'hours');
  const [, decimals = ''] = (isHours && /^\d{0,2}[.,](\d+)$/.exec(amount)) || [];
  return {
    number: numberIn(isHours ? amount : amount.replace(THOUSAND, '1')),
    isHours,
    isBare: !hours && !minutes,
    decimals,
  };
}

/** 30 from the "3" of 7.3 or the "30" of 7.30. */
const hundredths = (decimals: string) => Number(`0.${decimals}e2`);
const canBeMinutes = (part: number) => Number.isInteger(part) && part < 60;

/** Minutes, from "7:30", "7h 30m", "7.5 hours", "450 min" or a bare number. */
export function readSleep(
  text: string,
  { unit, keepsZeros }: SleepColumn,
  notation: Notation | null,
): number | null {
  const [, hours, minutes] = WITH_COLON.exec(text) ?? WITH_WORDS.exec(text) ?? [];
  if (hours) return 60 * Number(hours) + Number(minutes);

  const { number, isHours, isBare, decimals } = amountIn(text, unit);
  if (number === null || !isHours) return number && Math.round(number);
  const part = hundredths(decimals);
  if (notation === 'days') return Math.round((isBare ? 24 : 1) * 60 * number);
  if (notation === 'decimal' || part === 0) return Math.round(60 * number);
  const isClock =
    notation === 'clock' && canBeMinutes(part) && !(keepsZeros && decimals.length < 2);
  return isClock ? 60 * Math.floor(number) + part : null;
}

/** `parts` are the hundredths of each night, such as 30 and 45 for 7.30 and 6.45. */
function notationOf(parts: readonly number[]): Notation | null {
  if (parts.every((part) => part % 25 === 0)) return 'decimal';
  const notMinutes = parts.filter((part) => !canBeMinutes(part));
  if (new Set(notMinutes).size >= MORE_THAN_SLIPS && notMinutes.length >= parts.length / 5)
    return 'decimal';
  // Tenths and quarters of an hour are steps of five too, so it takes such values as .15 and .45.
  const isClock =
    notMinutes.length === 0 &&
    new Set(parts).size >= MORE_THAN_SLIPS &&
    parts.every((part) => part % 5 === 0) &&
    parts.some((part) => part % 10 !== 0 && part !== 25);
  return isClock ? 'clock' : null;
}

export function sleepColumnOf(cells: readonly string[], unit: SleepColumn['unit']): SleepColumn {
  const amounts = cells.map(plain).flatMap((text) => {
    const { number, isHours, isBare, decimals } = amountIn(text, unit);
    return number && isHours ? { text, number, isBare, decimals, part: hundredths(decimals) } : [];
  });
  const keepsZeros = amounts.some(({ decimals }) => /^\d0$/.test(decimals));
  // A spreadsheet keeps 7:30 as 0.3125 of a day, and saves that once the cell has lost its format.
  if (amounts.filter(({ number, isBare }) => isBare && number < 1).length > amounts.length / 2)
    return { unit, keepsZeros, settled: 'days', example: null };

  const fractions = amounts.filter(({ part }) => part > 0);
  const twofold = fractions.filter(({ part }) => canBeMinutes(part));
  const example = twofold.find(({ decimals }) => decimals.length > 1) ?? twofold[0];
  const settled = example ? notationOf(fractions.map(({ part }) => part)) : 'decimal';
  return { unit, keepsZeros, settled, example: example?.text ?? null };
}
