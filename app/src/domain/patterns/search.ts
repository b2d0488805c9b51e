import { sum } from '../numbers';
import { baselineOf } from './baseline';
import { chancesOf } from './chances';
import type { Column } from './columns';
import { gapOf, type Comparison } from './comparison';
import type { Exposure, Factor, PlacedDay } from './factors';
import { fitScores, testColumn } from './regression';

/** The chance of any false finding in a diary, divided among all that is tested in it. */
const ERROR_BUDGET = 0.04;

/** A smaller difference between the plain averages is not worth a sentence. */
const MIN_GAP = 0.2;

/**
 * Each factor's part of the budget, and how much of that goes to higher scores rather than lower.
 * Tags get more, since the person chose to note them. Fixed in advance, so Bonferroni's bound holds.
 */
const STAKES: Record<Factor, { weight: number; higher: number }> = {
  stress: { weight: 4, higher: 0.95 },
  poor_sleep: { weight: 4, higher: 0.95 },
  new_product: { weight: 4, higher: 0.85 },
  humidity: { weight: 1, higher: 0.5 },
  uv: { weight: 1, higher: 0.5 },
  sleep: { weight: 1, higher: 0.9 },
};

/** A change may pass with the factor, or build up and fade. `linger` is what is left a day later. */
const SHAPES = [
  { linger: 0, weight: 4 },
  { linger: 0.6, weight: 1 },
];

interface Candidate {
  exposure: Exposure;
  comparison: Comparison;
}

function columnOf(times: readonly number[], chances: number[], lag: number, linger: number) {
  let built = 0;
  const daily = chances.map((chance) => (built = chance + linger * built));
  return new Float64Array(times.map((at) => (at < lag ? 0 : (daily[at - lag] ?? 0))));
}

/**
 * The candidates that chance doesn't explain, the clearest first. Each one found joins the model
 * before the rest are tested again, so a factor that only keeps another company is left out.
 */
export function standingOut<One extends Candidate>(
  days: readonly PlacedDay[],
  candidates: readonly One[],
): One[] {
  const [first] = days;
  if (!first || candidates.length === 0) return [];

  const times = days.map(({ at }) => at);
  const scores = new Float64Array(days.map(({ entry }) => entry.score));
  const exposures = [...new Set(candidates.map(({ exposure }) => exposure))];
  const chances = new Map(exposures.map((exposure) => [exposure, chancesOf(exposure)]));
  const trials = candidates.flatMap((candidate) =>
    SHAPES.map(({ linger, weight }) => {
      const { exposure, comparison } = candidate;
      const stake = STAKES[exposure.factor];
      const column = columnOf(times, chances.get(exposure) ?? [], comparison.lag, linger);
      return { candidate, column, weight: weight * stake.weight, higher: stake.higher };
    }),
  );
  const weights = sum(trials.map(({ weight }) => weight));

  function search(open: typeof trials, known: readonly Column[]): One[] {
    if (open.length === 0) return [];
    const fit = fitScores(times, scores, known);
    const { candidate, column, sign, adjustedP } = open
      .map(({ candidate, column, weight, higher }) => {
        const { sign, p } = testColumn(fit, column);
        const stake = (weight / weights) * (sign > 0 ? higher : 1 - higher);
        return { candidate, column, sign, adjustedP: p / stake };
      })
      .reduce((best, next) => (next.adjustedP < best.adjustedP ? next : best));
    if (adjustedP > ERROR_BUDGET) return [];

    const rest = open.filter((trial) => trial.candidate.exposure !== candidate.exposure);
    const further = search(rest, [...known, column]);
    return sign * gapOf(candidate.comparison) >= MIN_GAP ? [candidate, ...further] : further;
  }

  return search(trials, baselineOf(first.entry.date, times, scores));
}
