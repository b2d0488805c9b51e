import type { Exposure } from './factors';

/**
 * The chance that the factor was there on each day, less its overall share. Factors come in runs,
 * so an unknown day is estimated from the known ones on either side, as in a two-state Markov chain.
 */
export function chancesOf({ present }: Exposure): number[] {
  const known = present.map((_, at) => at).filter((at) => present[at] !== undefined);
  const share = known.filter((at) => present[at]).length / known.length;
  const chances = present.map((state) => (state === undefined ? 0 : Number(state) - share));

  const pairs = known.filter((at) => present[at + 1] !== undefined);
  const switches = pairs.filter((at) => present[at] !== present[at + 1]).length;
  const byLuck = 2 * share * (1 - share) * pairs.length;
  const stickiness = Math.max(0, 1 - (switches + 1) / (byLuck + 1));

  let before = -Infinity;
  for (const after of [...known, Infinity]) {
    for (let at = Math.max(0, before + 1); at < Math.min(after, present.length); at++) {
      const [back, ahead] = [stickiness ** (at - before), stickiness ** (after - at)];
      chances[at] =
        (back * (1 - ahead ** 2) * (chances[before] ?? 0) +
          ahead * (1 - back ** 2) * (chances[after] ?? 0)) /
        (1 - (back * ahead) ** 2);
    }
    before = after;
  }
  return chances;
}
