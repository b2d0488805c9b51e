import type { Seed, SeedEntry } from '../../dev/stand-ins/seed';
import { daysAgo } from '.';

/** Ends yesterday. */
export function diaryOf(length: number, dayAt: (ago: number) => Omit<SeedEntry, 'date'>): Seed {
  const agos = Array.from({ length }, (_, index) => index + 1);
  return { entries: agos.map((ago) => ({ date: daysAgo(ago), ...dayAt(ago) })) };
}

/** Stress every fourth day, and scores that take no notice of it. */
export const QUIET_DIARY = diaryOf(60, (ago) => ({
  score: ago % 5 < 2 ? 3 : 2,
  tags: ago % 4 === 0 ? ['stress'] : ago % 25 === 0 ? ['poor_sleep'] : [],
}));

/** Every third day is humid and scored 1. The others are scored 3. */
export const WEATHER_DIARY = diaryOf(27, (ago) =>
  ago % 3 === 0 ? { score: 1, humidityPct: 80 } : { score: 3, humidityPct: 55 },
);
