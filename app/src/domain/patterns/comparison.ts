import { meanChange, tally, type Score, type ScoreTally } from '../score';
import type { Exposure, Lag, PlacedDay } from './factors';

export interface Group extends ScoreTally {
  scores: readonly Score[];
}

/** The plain figures that a person could count from their own calendar. */
export interface Comparison {
  lag: Lag;
  /** Logged days with the factor `lag` days before. */
  exposed: Group;
  /** Logged days known to be without it. */
  others: Group;
}

const groupOf = (scores: readonly Score[]) => ({ ...tally(scores), scores });

export function compare(days: readonly PlacedDay[], { present }: Exposure, lag: Lag): Comparison {
  const where = (state: boolean) =>
    groupOf(days.filter(({ at }) => present[at - lag] === state).map(({ entry }) => entry.score));
  return { lag, exposed: where(true), others: where(false) };
}

/** How much higher the average was with the factor, as the two figures are shown. */
export function gapOf({ exposed, others }: Comparison): number {
  return meanChange(others.mean, exposed.mean) ?? 0;
}
