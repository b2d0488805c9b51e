import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const STEPS = 2 ** 24;

/** Numbers from 0 up to 1, the same for the same seed. */
export function createRandom(seed: number): () => number {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds begin alike until they have jumped apart.
  generator.unsafeJump?.();
  return () => unsafeUniformIntDistribution(0, STEPS - 1, generator) / STEPS;
}
