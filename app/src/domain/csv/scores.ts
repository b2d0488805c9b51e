import { SCORES, type Score } from '../score';
import { isBlank, keyOf, numberIn, plain, remembering } from './cells';
import { cellOf, type Column, type Table } from './table';

export interface Scale {
  min: number;
  max: number;
}

/** What the high end of a scale stands for. */
export type Direction = 'intense' | 'calm';

/** Narrowest first. */
const COMMON_SCALES: Scale[] = [
  { min: 1, max: 5 },
  { min: 0, max: 3 },
  { min: 0, max: 4 },
  { min: 0, max: 5 },
  { min: 1, max: 10 },
  { min: 0, max: 10 },
  { min: 0, max: 100 },
];

/** Our words, the usual ones for severity, and Daylio's in English, German, French and Italian. */
const WORDS: Record<Score, RegExp> = {
  1: /^(calm|clear|none|great|excellent|very good|rad|super|alla grande)$/,
  2: /^(mild|slight|almost clear|good|gut|bien|bene)$/,
  3: /^(moderate|medium|ok|okay|average|fair|meh|mouais|cosi cosi)$/,
  4: /^(intense|severe|poor|bad|schlecht|mauvais|male)$/,
  5: /^(very (intense|severe|bad)|extreme|terrible|awful|lausig|horrible|malissimo)$/,
};

/** One of the distinct values in the score column. */
export interface ScoreValue {
  key: string;
  label: string;
  number: number | null;
  rows: number;
}

/** The number in "7", "7,5", "7/10" or "3 - Moderate". A range such as "3-4" has none. */
function numberOf(cell: string): number | null {
  const text = plain(cell);
  const [, start] = /^([\d.,]+)(?: ?(?:\/|out of) ?\d+| ?%| [^\d]+)$/.exec(text) ?? [];
  return numberIn(start ?? text);
}

export const scoreKey = (cell: string) => String(numberOf(cell) ?? keyOf(cell));

const scoreOfWord = (key: string) => SCORES.find((score) => WORDS[score].test(key)) ?? null;

export function isScoreLike(cell: string): boolean {
  const number = numberOf(cell);
  return number === null ? scoreOfWord(keyOf(cell)) !== null : number >= 0 && number <= 10;
}

/** Numbers in rising order, then familiar words from calm to intense, then the commonest others. */
export function scoreValuesOf({ rows }: Table, column: Column | undefined): ScoreValue[] {
  const values = new Map<string, ScoreValue>();
  const keyFor = remembering(scoreKey);
  for (const row of rows) {
    const label = cellOf(row, column).trim();
    if (isBlank(label)) continue;
    const key = keyFor(label);
    const value = values.get(key) ?? { key, label, number: numberOf(label), rows: 0 };
    value.rows++;
    values.set(key, value);
  }
  const rank = ({ key, number }: ScoreValue) => (number === null ? (scoreOfWord(key) ?? 6) : 0);
  return [...values.values()].sort(
    (one, other) =>
      rank(one) - rank(other) || (one.number ?? 0) - (other.number ?? 0) || other.rows - one.rows,
  );
}

export const scaleName = ({ min, max }: Scale) => `${min} to ${max}`;

/** The scales that the numbers could be on, likeliest first. A few strays don't widen the first. */
export function scalesFor(values: readonly ScoreValue[], columnKey: string): Scale[] {
  const numbers = values.flatMap(({ number, rows }) => (number === null ? [] : { number, rows }));
  const [lowest, highest] = [numbers[0], numbers.at(-1)];
  if (!lowest || !highest) return [];
  const rowsOn = ({ min, max }: Scale) =>
    numbers.reduce((sum, { number, rows }) => sum + (min <= number && number <= max ? rows : 0), 0);

  const seen = { min: lowest.number, max: highest.number };
  const [, from, to] = /\b(\d) ?(?:[-–]|to| ) ?(\d{1,3})\b/.exec(columnKey) ?? [];
  const [, outOf] = /(?:\/|out of) ?(\d+)/.exec(`${columnKey} ${values[0]?.label}`) ?? [];
  const fitting = COMMON_SCALES.filter((scale) => rowsOn(scale) >= 0.95 * rowsOn(seen));
  const scales = [
    { min: Number(from), max: Number(to) },
    { min: Math.min(1, seen.min), max: Number(outOf) },
    // A wide scale isn't offered for numbers that would all sit at its very start.
    ...fitting.filter(({ max }) => max <= 10 || seen.max > 10),
    { min: Math.min(1, seen.min), max: Math.ceil(seen.max) },
    ...COMMON_SCALES.slice(0, 1),
  ].filter(({ min, max }) => min < max);
  return [...new Map(scales.map((scale) => [scaleName(scale), scale])).values()];
}

const SYMPTOM = /^(severity|intensity|itch\w*|redness|pain|flare)$/;
const NEUTRAL = /^(score|level|rating|scale|overall|daily|skin|acne|eczema|rosacea|out|of|to)$/;

/**
 * Only where the column's name leaves no doubt. A "score" or "rating" can run either way, and any
 * other word can turn a symptom round, as in "itch relief".
 */
export function guessDirection(columnKey: string): Direction | null {
  const words = (columnKey.match(/\p{L}+/gu) ?? []).filter((word) => !NEUTRAL.test(word));
  return words.length > 0 && words.every((word) => SYMPTOM.test(word)) ? 'intense' : null;
}

export function suggestScore(
  { key, number }: ScoreValue,
  scale: Scale | undefined,
  direction: Direction | null,
): Score | null {
  if (number === null) return scoreOfWord(key);
  if (!scale || !direction || number < scale.min || number > scale.max) return null;
  const fromCalm = direction === 'intense' ? number - scale.min : scale.max - number;
  return SCORES[Math.round((4 * fromCalm) / (scale.max - scale.min))] ?? null;
}
