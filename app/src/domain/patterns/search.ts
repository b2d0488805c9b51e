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
  stress: { weight: 3, higher: 0.9 },
  poor_sleep: { weight: 3, higher: 0.9 },
  new_product: { weight: 3, higher: 0.8 },
  humidity: { weight: 1, higher: 0.5 },
  uv: { weight: 1, higher: 0.5 },
  sleep: { weight: 1, higher: 0.9 },
};

interface Candidate {
  exposure: Exposure;
  comparison: Comparison;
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
  const scores = new Float64Array(days.map(({ score }) => score));
  const exposures = [...new Set(candidates.map(({ exposure }) => exposure))];
  const chances = new Map(exposures.map((exposure) => [exposure, chancesOf(exposure)]));
  const weights = candidates.reduce((sum, { exposure }) => sum + STAKES[exposure.factor].weight, 0);

  function columnOf({ exposure, comparison: { lag } }: One): Column {
    const daily = chances.get(exposure);
    return new Float64Array(times.map((at) => daily?.[at - lag] ?? 0));
  }

  function search(open: readonly One[], known: readonly Column[]): One[] {
    if (open.length === 0) return [];
    const fit = fitScores(times, scores, known);
    const { candidate, sign, adjustedP } = open
      .map((candidate) => {
        const { sign, p } = testColumn(fit, columnOf(candidate));
        const { weight, higher } = STAKES[candidate.exposure.factor];
        const stake = (weight / weights) * (sign > 0 ? higher : 1 - higher);
        return { candidate, sign, adjustedP: p / stake };
      })
      .reduce((best, next) => (next.adjustedP < best.adjustedP ? next : best));
    if (adjustedP > ERROR_BUDGET) return [];

    const rest = open.filter(({ exposure }) => exposure !== candidate.exposure);
    const further = search(rest, [...known, columnOf(candidate)]);
    return sign * gapOf(candidate.comparison) >= MIN_GAP ? [candidate, ...further] : further;
  }

  return search(candidates, baselineOf(first.date, times, scores));
}
