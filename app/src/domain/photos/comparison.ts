import type { Day, DayRange } from '../day';
import type { Product } from '../routine/product';
import type { Score, ScoredDay } from '../score';
import { ANGLES, type Angle, type Photo } from './photo';

export interface ComparedDay {
  date: Day;
  /** `null` on a day without an entry. */
  score: Score | null;
  photo: Photo | null;
  note: string;
}

export const SIDES = ['before', 'after'] as const;
export type Side = (typeof SIDES)[number];
export const SIDE_NAMES = { before: 'Before', after: 'After' } as const;

export function otherSide(side: Side): Side {
  return side === 'before' ? 'after' : 'before';
}

export interface Comparison extends Record<Side, ComparedDay> {
  angle: Angle;
  range: DayRange;
  /** The logged days of the range, oldest first. */
  days: ScoredDay[];
  products: Product[];
}

/** What the person has chosen so far. The rest is chosen for them. */
export interface ComparisonChoice {
  angle?: Angle;
  /** None, one or two, in any order. */
  dates: readonly Day[];
}

/** The first angle with two photos to compare, among `preferred` if one of them has. */
export function comparableAngle(counts: Record<Angle, number>, preferred: readonly Angle[]): Angle {
  const comparable = ANGLES.filter((angle) => counts[angle] >= 2);
  return comparable.find((angle) => preferred.includes(angle)) ?? comparable[0] ?? 'front';
}
