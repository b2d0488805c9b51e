import type { Comparison } from './comparison';
import { isTag, type Exposure } from './factors';

/** The fewest logged days, and the fewest readings of a kind, that are looked at. */
export const MIN_LOGGED = 21;
/** The fewest days on each side of a comparison. */
const MIN_DAYS = 6;
/** One long spell that meets one long flare is a single coincidence, however many days it has. */
const MIN_SPELLS = 4;

/** What a factor has too few of. */
export interface Shortfall {
  of: 'readings' | 'days with' | 'days without' | 'spells';
  has: number;
  needs: number;
}

export function shortfallOf({ factor, present }: Exposure): Shortfall | null {
  const known = present.filter((state) => state !== undefined);
  const daysWith = known.filter(Boolean).length;
  const spells = known.filter((state, index) => state && !known[index - 1]).length;
  const counts: Shortfall[] = [
    { of: 'readings', has: known.length, needs: isTag(factor) ? 0 : MIN_LOGGED },
    { of: 'days with', has: daysWith, needs: MIN_DAYS },
    { of: 'days without', has: known.length - daysWith, needs: MIN_DAYS },
    { of: 'spells', has: spells, needs: MIN_SPELLS },
  ];
  return counts.find(({ has, needs }) => has < needs) ?? null;
}

export function isComparable({ exposed, others }: Comparison): boolean {
  return Math.min(exposed.logged, others.logged) >= MIN_DAYS;
}
