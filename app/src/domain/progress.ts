import { addDays, daysIn, lastDays, type Day, type DayRange } from './day';
import { rangeBefore } from './report/report';
import { tallyWithin, type Score, type ScoredDay, type ScoreTally } from './score';

export const RECENT_DAYS = 28;
const MONTHS_SHOWN = 6;

/** The last 28 days. It holds scores and dates only, which is all that a share card may show. */
export interface Progress extends ScoreTally {
  range: DayRange;
  /** Every day of the range, oldest first. */
  strip: { date: Day; score: Score | null }[];
  /** The 28 days before. */
  previous: ScoreTally;
  /** This month and the five before, oldest first. */
  months: (ScoreTally & DayRange)[];
  /** In the whole diary. */
  daysLogged: number;
  photos: number;
}

function recentMonths(today: Day, count = MONTHS_SHOWN): DayRange[] {
  if (count === 0) return [];
  const from = `${today.slice(0, 7)}-01`;
  return [...recentMonths(addDays(from, -1), count - 1), { from, to: today }];
}

/** The days that `progressOf` needs. */
export function progressRange(today: Day): DayRange {
  return { from: recentMonths(today)[0]?.from ?? today, to: today };
}

export function progressOf(
  today: Day,
  days: readonly ScoredDay[],
  totals: Pick<Progress, 'daysLogged' | 'photos'>,
): Progress {
  const range = lastDays(RECENT_DAYS, today);
  const scores = new Map(days.map(({ date, score }) => [date, score]));

  return {
    ...tallyWithin(range, days),
    ...totals,
    range,
    strip: daysIn(range).map((date) => ({ date, score: scores.get(date) ?? null })),
    previous: tallyWithin(rangeBefore(range), days),
    months: recentMonths(today).map((month) => ({ ...month, ...tallyWithin(month, days) })),
  };
}
