import { TAGS, type SkinEntry, type Tag } from '../entry';

export type PatternDay = Pick<
  SkinEntry,
  'date' | 'score' | 'tags' | 'humidityPct' | 'uvIndex' | 'sleepMinutes'
>;

export const FACTORS = [...TAGS, 'humidity', 'uv', 'sleep'] as const;
export type Factor = (typeof FACTORS)[number];

/** Days from a factor to the score that it is set against. */
export const LAGS = [0, 1, 2] as const;
export type Lag = (typeof LAGS)[number];

/** `side` is where a reading must lie to count: above the median or below it. */
const READINGS = {
  humidity: { field: 'humidityPct', side: 1 },
  uv: { field: 'uvIndex', side: 1 },
  sleep: { field: 'sleepMinutes', side: -1 },
} as const;

export function isTag(factor: Factor): factor is Tag {
  return !(factor in READINGS);
}

/** A logged day, `at` days after the first one. */
export interface PlacedDay {
  at: number;
  entry: PatternDay;
}

export interface Exposure {
  factor: Factor;
  /** The person's own median. `null` for a tag, and without any reading. */
  median: number | null;
  /** By `at`: whether the factor was there, or `undefined` where the diary doesn't say. */
  present: (boolean | undefined)[];
}

export function exposureOf(factor: Factor, days: readonly PlacedDay[]): Exposure {
  const present: Exposure['present'] = new Array((days.at(-1)?.at ?? -1) + 1).fill(undefined);
  if (isTag(factor)) {
    for (const { at, entry } of days) present[at] = entry.tags.includes(factor);
    return { factor, median: null, present };
  }

  const { field, side } = READINGS[factor];
  const readings = days
    .map(({ entry }) => entry[field])
    .filter((reading) => reading !== null)
    .sort((a, b) => side * (a - b));
  // Of two middle readings, the one that doesn't count: the line drawn is then a real reading.
  const median = readings[Math.floor((readings.length - 1) / 2)] ?? null;
  for (const { at, entry } of days) {
    const reading = entry[field];
    if (reading !== null && median !== null) present[at] = side * (reading - median) > 0;
  }
  return { factor, median, present };
}
