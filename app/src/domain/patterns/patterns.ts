import { addDays, compareDays, daysBetween, type DayRange } from '../day';
import { compare, type Comparison } from './comparison';
import { exposureOf, FACTORS, LAGS, type Factor, type PatternDay, type PlacedDay } from './factors';
import { isComparable, MIN_LOGGED, shortfallOf, type Shortfall } from './readiness';
import { standingOut } from './search';

/** Patterns come from this many days, up to the latest entry. */
export const PATTERN_DAYS = 365;

export interface Finding extends Comparison {
  factor: Factor;
  /** The person's own median, which divides the days. `null` for a tag. */
  median: number | null;
  /** The same comparison at every lag, for the chart. */
  byLag: Comparison[];
}

export interface FactorCheck {
  factor: Factor;
  median: number | null;
  /** Logged days on which it was there. */
  days: number;
  /** Why it can't be compared yet, or `null` if it can. */
  shortfall: Shortfall | null;
}

export interface Patterns {
  verdict: 'found' | 'nothing' | 'early';
  /** From the first to the last day used. `null` without any. */
  range: DayRange | null;
  logged: number;
  /** The clearest first, and at most one for each factor. */
  findings: Finding[];
  checks: FactorCheck[];
}

export function latestYearOf(entries: readonly PatternDay[]): PlacedDay[] {
  const sorted = [...entries].sort((one, other) => compareDays(one.date, other.date));
  const last = sorted.at(-1);
  if (!last) return [];
  const tooOld = addDays(last.date, -PATTERN_DAYS);
  const kept = sorted.filter(({ date }) => date > tooOld);
  const [first = last] = kept;
  return kept.map((entry) => ({ at: daysBetween(first.date, entry.date), entry }));
}

/** `entries` hold each date once, in any order. */
export function findPatterns(entries: readonly PatternDay[]): Patterns {
  const days = latestYearOf(entries);
  const factors = FACTORS.map((factor) => {
    const exposure = exposureOf(factor, days);
    const byLag = LAGS.map((lag) => compare(days, exposure, lag));
    return { exposure, byLag, shortfall: shortfallOf(exposure) };
  });
  const candidates = factors
    .filter(({ shortfall }) => !shortfall && days.length >= MIN_LOGGED)
    .flatMap(({ exposure, byLag }) =>
      byLag.filter(isComparable).map((comparison) => ({ exposure, comparison, byLag })),
    );
  const findings = standingOut(days, candidates).map(
    ({ exposure: { factor, median }, comparison, byLag }) => ({
      ...comparison,
      factor,
      median,
      byLag,
    }),
  );

  const [first, last] = [days[0], days.at(-1)];
  return {
    verdict: findings.length > 0 ? 'found' : candidates.length > 0 ? 'nothing' : 'early',
    range: first && last ? { from: first.entry.date, to: last.entry.date } : null,
    logged: days.length,
    findings,
    checks: factors.map(({ exposure: { factor, median, present }, shortfall }) => ({
      factor,
      median,
      days: present.filter(Boolean).length,
      shortfall,
    })),
  };
}
