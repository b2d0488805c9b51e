import type { Column } from './columns';

/** How scores wander by themselves: a flare that fades (AR(1)), and each day's own scatter. */
export interface Noise {
  /** The part of a flare that is left a day later. */
  carry: number;
  /** The share of the variance that belongs to single days, rounding included. */
  scatter: number;
}

/**
 * A Kalman filter that steps over unlogged days. `whiten` gives each day's surprise, given the days
 * before. Under `noise` the surprises are uncorrelated and of equal variance.
 */
export function filterOf(times: readonly number[], { carry, scatter }: Noise) {
  let doubt = 0;
  let logVolume = 0;
  let previous = -Infinity;
  const steps = times.map((at) => {
    const fade = at - previous === 1 ? carry : carry ** (at - previous);
    const ahead = fade * fade * doubt + (1 - fade * fade) * (1 - scatter);
    const variance = ahead + scatter;
    const gain = ahead / variance;
    previous = at;
    doubt = ahead * (1 - gain);
    logVolume += Math.log(variance);
    return { fade, gain, spread: Math.sqrt(variance) };
  });

  function whiten(column: Column): Column {
    const surprises = new Float64Array(column.length);
    let flare = 0;
    let row = 0;
    for (const { fade, gain, spread } of steps) {
      const surprise = (column[row] ?? 0) - fade * flare;
      flare = fade * flare + gain * surprise;
      surprises[row++] = surprise / spread;
    }
    return surprises;
  }
  return { whiten, logVolume };
}
