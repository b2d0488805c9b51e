import { weekdayOf, type Day } from '../day';
import type { Column } from './columns';
import { fitScores, improves } from './regression';

/** About how many days lie between two bends of the trend. */
const TREND_SPAN = 45;
const SATURDAY = 5;

/**
 * What needs no factor to explain it: a straight trend and, where the scores show them, bends in
 * that trend, weekends and single days of the week. `times` are counted in days from `start`.
 */
export function baselineOf(start: Day, times: readonly number[], scores: Column): Column[] {
  const columnsOf = (count: number, valueAt: (at: number, index: number) => number) =>
    Array.from(
      { length: count },
      (_, index) => new Float64Array(times.map((at) => valueAt(at, index))),
    );
  const span = times.at(-1) ?? 0;
  const trendOf = (pieces: number) =>
    columnsOf(pieces + 1, (at, bend) => Math.max(0, 1 - Math.abs((at * pieces) / span - bend)));
  const sinceMonday = weekdayOf(start) - 1;

  const straight = trendOf(1);
  const fit = fitScores(times, scores, straight);
  const extras = [
    trendOf(Math.ceil(span / TREND_SPAN)),
    columnsOf(1, (at) => Number((at + sinceMonday) % 7 >= SATURDAY)),
    columnsOf(6, (at, weekday) => Number(at % 7 === weekday)),
  ];
  return [straight, ...extras.filter((columns) => improves(fit, columns))].flat();
}
