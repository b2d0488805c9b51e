import { addDays, dayOf, daysBetween, type Day } from '@/domain/day';
import { TAGS } from '@/domain/entry';
import { clamp } from '@/domain/numbers';
import { ANGLES, type Angle } from '@/domain/photos/photo';
import { scoreSchema } from '@/domain/score';
import type { Seed, SeedEntry } from '../seed';
import { NOTES_BY_SCORE, NOTES_BY_TAG } from './notes';
import { createRandom } from './random';
import { sampleRoutine, TREATMENT_STARTED } from './routine';

// Everything is a function of `ago`, the days before today, so diaries of any length end alike.

const CYCLE_LENGTHS = [28, 29, 27, 30, 28, 28];
const LAST_PERIOD = 10;

const SUBJECTS = ['stress', 'week', 'sleep', 'day'] as const;
const diceFor = (subject: (typeof SUBJECTS)[number], ago: number) =>
  createRandom(ago * SUBJECTS.length + SUBJECTS.indexOf(subject));

/** 1 at the peak, fading over about `width` days on each side. */
const bump = (ago: number, peak: number, width: number) => Math.exp(-(((ago - peak) / width) ** 2));

const isBusyWeek = (ago: number) => diceFor('week', Math.floor(ago / 7))() < 0.3;
const isStressed = (ago: number) => diceFor('stress', ago)() < (isBusyWeek(ago) ? 0.45 : 0.16);
const sleptPoorly = (ago: number) => diceFor('sleep', ago)() < 0.18;
const isAway = (ago: number) => ago % 170 >= 43 && ago % 170 <= 46;

/** Newest first. */
function periodStarts(days: number): number[] {
  const starts: number[] = [];
  for (let ago = LAST_PERIOD; ago <= days; ago += CYCLE_LENGTHS[starts.length % 6] ?? 28) {
    starts.push(ago);
  }
  return starts;
}

function scoreOn(ago: number, starts: number[], luck: number) {
  const untreated = clamp((ago - TREATMENT_STARTED + 25) / 25, 0, 1);
  const isBeforePeriod = starts.some((start) => ago >= start && ago <= start + 4);
  const level =
    1.45 +
    untreated * (0.65 + 0.4 * Math.sin(ago / 37)) +
    1.9 * bump(ago % 131, 75, 8) +
    1.3 * bump(ago % 97, 14, 3) +
    (isStressed(ago + 1) ? 0.9 : 0) +
    (sleptPoorly(ago) ? 0.4 : 0) +
    (isBeforePeriod ? 0.5 : 0) +
    1.2 * (luck - 0.5);
  return scoreSchema.parse(clamp(Math.round(level), 1, 5));
}

function anglesOn(ago: number, luck: number): Angle[] {
  if (ago <= 365 && ago % 7 === 1) return [...ANGLES];
  return luck < (ago <= 365 ? 0.7 : 0.25) ? ['front'] : [];
}

/** 0 in midwinter and 1 in midsummer, north of the equator. */
function summerOn(date: Day): number {
  const dayOfYear = daysBetween(`${date.slice(0, 4)}-01-01`, date);
  return (1 - Math.cos((2 * Math.PI * (dayOfYear + 10)) / 365)) / 2;
}

/** A made-up diary that spans `days` days and ends yesterday, with a few days missed. */
export function sampleDiary(days: number, today = dayOf(new Date())): Required<Seed> {
  const { courses, products, reminders } = sampleRoutine(days, today);
  const starts = periodStarts(days);

  function entryOn(ago: number): SeedEntry | [] {
    const random = diceFor('day', ago);
    const isMissed = random() < 0.06 || isAway(ago);
    if (isMissed && ago > 3 && ago < days) return [];

    const date = addDays(today, -ago);
    const summer = summerOn(date);
    const score = scoreOn(ago, starts, random());
    const tagged = {
      stress: isStressed(ago),
      poor_sleep: sleptPoorly(ago),
      new_product: courses.some(({ started }) => started === ago),
    };
    const tags = TAGS.filter((tag) => tagged[tag]);
    const pick = (lines: string[]) => lines[Math.floor(random() * lines.length)];
    const note = [NOTES_BY_SCORE[score], ...tags.map((tag) => NOTES_BY_TAG[tag])]
      .map(pick)
      .join(' ');
    const hasWeather = random() < 0.92 || ago === 1;

    return {
      date,
      score,
      tags,
      note: random() < 0.25 + score / 10 || ago === 1 ? note : '',
      photos: anglesOn(ago, random()),
      humidityPct: hasWeather ? Math.round(66 - 22 * summer + 26 * random()) : null,
      uvIndex: hasWeather ? Math.round((8 + 62 * summer) * (0.5 + 0.6 * random())) / 10 : null,
      sleepMinutes: Math.round((tagged.poor_sleep ? 280 : 395) + 95 * random()),
      products: courses
        .filter(({ started, stopped = 0 }) => stopped <= ago && ago <= started)
        .filter(({ started }) => started === ago || random() < 0.9)
        .map(({ name }) => name),
    };
  }

  return {
    products,
    reminders,
    entries: Array.from({ length: days }, (_, index) => days - index).flatMap(entryOn),
    periods: starts.map((ago) => ({
      startDate: addDays(today, -ago),
      endDate: addDays(today, 4 - ago - (ago % 3 === 0 ? 1 : 0)),
    })),
    settings: { cycleEnabled: true },
  };
}
