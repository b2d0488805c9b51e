import { addDays, compareDays, daysBetween, daysIn, type Day, type DayRange } from '../day';
import { mean, median } from '../numbers';
import { periodDays, type PeriodLog } from './period';

export const PHASES = ['menstrual', 'follicular', 'ovulation', 'luteal'] as const;
export type Phase = (typeof PHASES)[number];

export const PHASE_NAMES: Record<Phase, string> = {
  menstrual: 'Menstrual',
  follicular: 'Follicular',
  ovulation: 'Ovulation window',
  luteal: 'Luteal',
};

const DEFAULT_LENGTH = 28;
const RECENT_GAPS = 5;

/** From one period's start to the day before the next. */
export interface Cycle {
  start: Day;
  /** The logged end, or the fifth day. */
  periodEnd: Day;
  /** A finished cycle's own length; the estimate for the latest one. */
  length: number;
  finished: boolean;
  /** Over twice the median gap, so a period may be missing from it. */
  unusuallyLong: boolean;
}

export interface CycleDay {
  cycle: Cycle;
  /** 1 on the start date. */
  number: number;
  /** `null` when too long has passed since a logged period to estimate one. */
  phase: Phase | null;
  /** Past the estimated length. */
  late: boolean;
}

/** Oldest first. */
export function cyclesOf(periods: readonly PeriodLog[]): Cycle[] {
  const sorted = [...periods].sort((one, other) => compareDays(one.startDate, other.startDate));
  const gaps = sorted.flatMap(({ startDate }, index) => {
    const next = sorted[index + 1];
    return next ? daysBetween(startDate, next.startDate) : [];
  });
  const estimate = gaps.length ? Math.round(mean(gaps.slice(-RECENT_GAPS))) : DEFAULT_LENGTH;
  const longest = 2 * median(gaps);

  return sorted.map((period, index) => {
    const gap = gaps[index];
    return {
      start: period.startDate,
      periodEnd: periodDays(period).to,
      length: gap ?? estimate,
      finished: gap !== undefined,
      unusuallyLong: gap !== undefined && gap > longest,
    };
  });
}

function phaseOf({ periodEnd, length, unusuallyLong }: Cycle, day: Day, number: number) {
  if (day <= periodEnd) return 'menstrual';
  if (unusuallyLong || number > 2 * length) return null;
  if (number < length - 15) return 'follicular';
  return number <= length - 13 ? 'ovulation' : 'luteal';
}

/** Where the day falls in its cycle; `null` before the first logged period. */
export function cycleDayOf(cycles: readonly Cycle[], day: Day): CycleDay | null {
  const cycle = cycles.findLast(({ start }) => start <= day);
  if (!cycle) return null;
  const number = daysBetween(cycle.start, day) + 1;
  return { cycle, number, phase: phaseOf(cycle, day, number), late: number > cycle.length };
}

/** The finished cycles that the estimated length rests on. */
export function estimateBasis(cycles: readonly Cycle[]): Cycle[] {
  return cycles.filter(({ finished }) => finished).slice(-RECENT_GAPS);
}

export function cycleDays({ start, length }: Cycle): DayRange {
  return { from: start, to: addDays(start, length - 1) };
}

export interface PhaseSpan extends DayRange {
  phase: Phase;
}

/** The cycle's phases in order. A short cycle or a long period leaves some out. */
export function phaseSpans(cycle: Cycle): PhaseSpan[] {
  const spans: PhaseSpan[] = [];
  daysIn(cycleDays(cycle)).forEach((day, index) => {
    const phase = phaseOf(cycle, day, index + 1);
    const last = spans.at(-1);
    if (last?.phase === phase) last.to = day;
    else if (phase) spans.push({ phase, from: day, to: day });
  });
  return spans;
}

/** Where the date field starts for a period missing from `gap`: one median cycle in. */
export function missedStart(cycles: readonly Cycle[], gap: Cycle): Day {
  const lengths = cycles.filter(({ finished }) => finished).map(({ length }) => length);
  return addDays(gap.start, Math.round(median(lengths)));
}

/** "Luteal (estimated)". A phase is never shown without that word. */
export function phaseLabel(phase: Phase): string {
  return `${PHASE_NAMES[phase]} (estimated)`;
}
