import { z } from 'zod';
import { isWithin, type Day, type DayRange } from './day';
import { counted } from './format';
import { mean } from './numbers';

export const SCORES = [1, 2, 3, 4, 5] as const;
export const scoreSchema = z.literal(SCORES, 'Choose a score.');
export type Score = z.infer<typeof scoreSchema>;

/** The one colour ramp, for screens, share card and PDF. `ink` is the text colour on `fill`. */
export const SCORE_SCALE: Record<Score, { word: string; fill: string; ink: string }> = {
  1: { word: 'Calm', fill: '#b4e9f5', ink: '#10231f' },
  2: { word: 'Mild', fill: '#63c4b4', ink: '#10231f' },
  3: { word: 'Moderate', fill: '#dc912a', ink: '#10231f' },
  4: { word: 'Intense', fill: '#c2492f', ink: '#ffffff' },
  5: { word: 'Very intense', fill: '#8a2659', ink: '#ffffff' },
};

/** "Score 3, Moderate". */
export function scoreName(score: Score): string {
  return `Score ${score}, ${SCORE_SCALE[score].word}`;
}

export interface ScoredDay {
  date: Day;
  score: Score;
}

export interface ScoreTally {
  logged: number;
  /** Days scored 1 or 2. */
  good: number;
  /** A whole percent of the logged days; `null` without any. */
  goodPercent: number | null;
  mean: number | null;
}

export function tally(scores: readonly Score[]): ScoreTally {
  const logged = scores.length;
  const good = scores.filter((score) => score <= 2).length;
  if (logged === 0) return { logged, good, goodPercent: null, mean: null };
  return { logged, good, goodPercent: Math.round((100 * good) / logged), mean: mean(scores) };
}

export function tallyWithin(range: DayRange, days: readonly ScoredDay[]): ScoreTally {
  return tally(days.filter(({ date }) => isWithin(date, range)).map(({ score }) => score));
}

export interface ScoreCount {
  score: Score;
  count: number;
}

/** How many days had each of the five scores. */
export function spreadOf(scores: readonly Score[]): ScoreCount[] {
  return SCORES.map((score) => ({ score, count: scores.filter((one) => one === score).length }));
}

export function meanText(mean: number | null): string {
  // Rounded first, because toFixed alone turns 2.05 into "2.0".
  return mean === null ? '—' : (Math.round(mean * 10) / 10).toFixed(1);
}

/** "average 2.5 over 12 logged days". */
export function averageText({ mean, logged }: Pick<ScoreTally, 'mean' | 'logged'>): string {
  return mean === null
    ? 'nothing logged'
    : `average ${meanText(mean)} over ${counted(logged, 'logged day')}`;
}

/** The difference of two means as they are shown, so that the three figures add up for a reader. */
export function meanChange(before: number | null, after: number | null): number | null {
  if (before === null || after === null) return null;
  return (Math.round(after * 10) - Math.round(before * 10)) / 10;
}

export function percentText(percent: number | null): string {
  return percent === null ? '—' : `${percent}%`;
}
