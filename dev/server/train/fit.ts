import { scoreOf, type Weights } from '@skin-diary/server/src/reply-check/scorer/score';
import type { Example } from '@skin-diary/server/src/reply-check/testing/examples';

const ROUNDS = 100;
const STEP = 0.3;
const SHRINKAGE = 2;
const SMALLEST_WEIGHT = 0.03;
/** The scorer is there for what the rules miss, so what they catch counts for less. */
const SHARE_IF_CAUGHT = 0.3;

function add(totals: Map<string, number>, feature: string, amount: number): number {
  const total = (totals.get(feature) ?? 0) + amount;
  totals.set(feature, total);
  return total;
}

/** A feature of one reply alone could only memorise it. */
function sharedFeatures(examples: Example[]): string[] {
  const counts = new Map<string, number>();
  for (const { parts } of examples) new Set(parts.flat()).forEach((one) => add(counts, one, 1));
  return [...counts].flatMap(([feature, count]) => (count > 1 ? feature : [])).sort();
}

/** A label doesn't say which part of a reply is unsafe, so its odds are the sum of its parts'. */
function lossSlopes(examples: Example[], weights: Weights): Weights {
  const slopes = new Map<string, number>();
  for (const { isSafe, breaksARule, parts } of examples) {
    const scored = parts.map((part) => ({ part, odds: Math.exp(scoreOf(part, weights)) }));
    const total = scored.reduce((sum, { odds }) => sum + odds, 0);
    const chance = total / (1 + total);
    const error = isSafe ? chance : (chance - 1) * (breaksARule ? SHARE_IF_CAUGHT : 1);
    for (const { part, odds } of scored) {
      for (const feature of part) add(slopes, feature, (error * odds) / total);
    }
  }
  return slopes;
}

/** Logistic regression, by AdaGrad over all the examples at once. Nothing in it is random. */
export function fit(examples: Example[]): Weights {
  const weights = new Map(sharedFeatures(examples).map((feature) => [feature, 0]));
  const squares = new Map<string, number>();
  for (let round = 0; round < ROUNDS; round++) {
    const slopes = lossSlopes(examples, weights);
    for (const [feature, weight] of weights) {
      const slope = (slopes.get(feature) ?? 0) + SHRINKAGE * weight;
      const scale = Math.sqrt(add(squares, feature, slope ** 2) + Number.EPSILON);
      weights.set(feature, weight - (STEP * slope) / scale);
    }
  }
  return new Map(
    [...weights]
      .filter(([, weight]) => Math.abs(weight) >= SMALLEST_WEIGHT)
      .map(([feature, weight]) => [feature, Number(weight.toFixed(2))]),
  );
}
