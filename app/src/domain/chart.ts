import type { Size } from '@/ports/images';
import { addDays, daysBetween, rangeLength, type Day, type DayRange } from './day';
import { clamp } from './numbers';
import { SCORES, type Score, type ScoredDay } from './score';
import { letterOf } from './text';

/** Where some days lie on the time axis of `range`, as fractions of its width. */
export function spanOnAxis(range: DayRange, span: DayRange): { start: number; size: number } {
  const length = rangeLength(range);
  return { start: daysBetween(range.from, span.from) / length, size: rangeLength(span) / length };
}

/** The middle of a day's bar, as a fraction of the width. */
export function dayOnAxis(range: DayRange, day: Day): number {
  return (daysBetween(range.from, day) + 0.5) / rangeLength(range);
}

/** The day at that fraction of the width, or the nearest one in the range. */
export function dayAt(range: DayRange, fraction: number): Day {
  const length = rangeLength(range);
  return addDays(range.from, clamp(Math.floor(fraction * length), 0, length - 1));
}

const WIDEST_BAR = 28;
const NARROWEST_SLOT = 2;
const short = (value: number) => Number(value.toFixed(2));

/**
 * One SVG path per score colour, with a bar for each logged day. An unlogged day has no bar. Bars
 * too thin to tell apart touch, and are coloured in layers: each level takes its own score's colour.
 */
export function scoreBars(
  range: DayRange,
  days: readonly ScoredDay[],
  { width, height }: Size,
): { score: Score; path: string }[] {
  const slot = width / rangeLength(range);
  const level = height / SCORES.length;
  const layered = slot < NARROWEST_SLOT;
  const bar = layered ? slot : Math.min(slot * 0.74, WIDEST_BAR);
  const radius = short(Math.min(bar / 2.5, 7, level));
  const corner = `a${radius} ${radius} 0 0 1 ${radius}`;
  const placed = days.map(({ date, score }) => ({
    score,
    x: short(daysBetween(range.from, date) * slot + (slot - bar) / 2),
  }));

  return SCORES.map((score) => {
    const side = short(level * score - radius);
    const shape = layered
      ? `${short(height - level * score)}v${short(level)}h${short(bar)}v-${short(level)}z`
      : `${height}v-${side}${corner} -${radius}h${short(bar - 2 * radius)}${corner} ${radius}v${side}z`;
    const path = placed
      .filter((day) => (layered ? day.score >= score : day.score === score))
      .map(({ x }) => `M${x} ${shape}`)
      .join('');
    return { score, path };
  }).filter(({ path }) => path !== '');
}

/**
 * The flags over a chart. They have letters, since a digit over a bar would be read as a score.
 * Marks (oldest first) that lie closer than `spacing` share one: "B–D".
 */
export function pinsOf(range: DayRange, marks: readonly Day[], width: number, spacing: number) {
  const pins: { x: number; first: string; last?: string }[] = [];
  marks.forEach((day, index) => {
    const x = dayOnAxis(range, day) * width;
    const before = pins.at(-1);
    if (before && x - before.x < spacing) before.last = letterOf(index);
    else pins.push({ x, first: letterOf(index) });
  });
  return pins.map(({ x, first, last }) => ({ x, label: last ? `${first}–${last}` : first }));
}
