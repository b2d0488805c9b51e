import tCdf from '@stdlib/stats-base-dists-t-cdf';
import { dot, NEGLIGIBLE, orthonormalise, removeFit, type Column } from './columns';
import { filterOf, type Noise } from './noise';

const CARRIES = [0.2, 0.4, 0.55, 0.67, 0.76, 0.83, 0.89, 0.94, 0.98];
const SCATTERS = [0.03, 0.08, 0.15, 0.27, 0.45, 0.7];
const USUAL: Noise = { carry: 0.76, scatter: 0.15 };

function neighboursOf({ carry, scatter }: Noise): Noise[] {
  const beside = (steps: number[], value: number) =>
    steps.filter((_, index) => Math.abs(index - steps.indexOf(value)) === 1);
  return [
    ...beside(CARRIES, carry).map((next) => ({ carry: next, scatter })),
    ...beside(SCATTERS, scatter).map((next) => ({ carry, scatter: next })),
  ];
}

export type Fit = ReturnType<typeof fitScores>;

/**
 * Generalised least squares of the scores on the `known` columns. The noise is the one with the best
 * restricted likelihood (REML), found by walking downhill on a grid.
 */
export function fitScores(times: readonly number[], scores: Column, known: readonly Column[]) {
  const tried: Noise[] = [];
  const isNew = (noise: Noise) =>
    !tried.some(({ carry, scatter }) => carry === noise.carry && scatter === noise.scatter);

  function fitUnder(noise: Noise) {
    tried.push(noise);
    const filter = filterOf(times, noise);
    const { basis, logVolume } = orthonormalise(known.map(filter.whiten));
    const unexplained = (column: Column) => removeFit(filter.whiten(column), basis);
    const residuals = unexplained(scores);
    const freedom = times.length - basis.length;
    const deviance = freedom * Math.log(dot(residuals, residuals)) + filter.logVolume + logVolume;
    return { noise, unexplained, residuals, freedom, deviance };
  }

  let best = fitUnder(USUAL);
  for (;;) {
    const next = neighboursOf(best.noise).find(isNew);
    if (!next) return best;
    const fit = fitUnder(next);
    if (fit.deviance < best.deviance) best = fit;
  }
}

/** Whether further columns explain enough to earn their place, by Akaike's criterion. */
export function improves({ unexplained, residuals, freedom }: Fit, columns: readonly Column[]) {
  const { basis } = orthonormalise(columns.map(unexplained));
  const rest = removeFit(residuals.slice(), basis);
  return freedom * Math.log(dot(residuals, residuals) / dot(rest, rest)) > 2 * basis.length;
}

/** Which way a further column leans, and the one-sided p-value of its t statistic. */
export function testColumn({ unexplained, residuals, freedom }: Fit, column: Column) {
  const [own] = orthonormalise([unexplained(column)]).basis;
  if (!own || freedom < 2) return { sign: 0, p: 1 };

  const rest = removeFit(residuals.slice(), [own]);
  const weighted = rest.map((value, row) => value * (own[row] ?? 0));
  // The larger of the usual and the sandwich variance, so that two or three sudden flares that
  // happen to fall on tagged days don't make a pattern.
  const squares = Math.max(dot(rest, rest), rest.length * dot(weighted, weighted), NEGLIGIBLE);
  const t = dot(own, residuals) / Math.sqrt(squares / (freedom - 1));
  return { sign: Math.sign(t), p: tCdf(-Math.abs(t), freedom - 1) };
}
