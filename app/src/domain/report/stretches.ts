import { daysBetween, rangeLength, type DayRange } from '../day';
import { meanText, tally, type ScoredDay } from '../score';

/** Runs from its first logged day to its last. */
export interface Stretch extends DayRange {
  logged: number;
  mean: number;
}

export interface Stretches {
  calmest: Stretch;
  mostIntense: Stretch;
}

const WEEKS_FROM = 21;

/** Every run of 7 days (3 in a period under three weeks) that is more than half logged. */
function stretchesIn(range: DayRange, days: readonly ScoredDay[]): Stretch[] {
  const length = rangeLength(range);
  const width = length < WEEKS_FROM ? 3 : 7;
  const slots = Array.from<ScoredDay | undefined>({ length });
  for (const day of days) slots[daysBetween(range.from, day.date)] = day;

  return slots.slice(width - 1).flatMap((_, start) => {
    const inside = slots.slice(start, start + width).filter((day) => day !== undefined);
    const [first, last] = [inside.at(0), inside.at(-1)];
    const { logged, mean } = tally(inside.map(({ score }) => score));
    if (!first || !last || mean === null || 2 * logged < width) return [];
    return { from: first.date, to: last.date, logged, mean };
  });
}

/** `null` when no two stretches differ. A tie goes to the fuller stretch, then to the later one. */
export function stretchesOf(range: DayRange, days: readonly ScoredDay[]): Stretches | null {
  const latestFirst = stretchesIn(range, days).reverse();
  const extreme = (sign: 1 | -1) =>
    [...latestFirst].sort((a, b) => sign * (a.mean - b.mean) || b.logged - a.logged)[0];
  const [calmest, mostIntense] = [extreme(1), extreme(-1)];
  if (!calmest || !mostIntense || meanText(calmest.mean) === meanText(mostIntense.mean))
    return null;
  return { calmest, mostIntense };
}
