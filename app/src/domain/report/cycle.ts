import { cycleDayOf, cyclesOf, PHASES, type Cycle, type Phase } from '../cycle/cycle';
import type { PeriodLog } from '../cycle/period';
import type { DayRange } from '../day';
import { sum } from '../numbers';
import { tally, type ScoredDay, type ScoreTally } from '../score';

export interface PhaseTally extends ScoreTally {
  phase: Phase;
}

export interface CycleFigures {
  /** Period days, cut to the report's range. */
  periods: DayRange[];
  /** In the order of `PHASES`. */
  phases: PhaseTally[];
  /** Logged days that are in no phase: before the first period, or in a long gap. */
  unplaced: number;
}

/** Leaves out cycles so long that a period may be missing from them. */
export function tallyByPhase(cycles: readonly Cycle[], days: readonly ScoredDay[]): PhaseTally[] {
  const placed = days.flatMap(({ date, score }) => {
    const place = cycleDayOf(cycles, date);
    return place && !place.cycle.unusuallyLong ? { phase: place.phase, score } : [];
  });
  return PHASES.map((phase) => ({
    phase,
    ...tally(placed.filter((day) => day.phase === phase).map(({ score }) => score)),
  }));
}

/** `null` when the logged periods say nothing about the range. */
export function cycleFiguresOf(
  range: DayRange,
  logs: readonly PeriodLog[],
  days: readonly ScoredDay[],
): CycleFigures | null {
  const cycles = cyclesOf(logs);
  const phases = tallyByPhase(cycles, days);
  const periods = cycles
    .filter(({ start, periodEnd }) => start <= range.to && periodEnd >= range.from)
    .map(({ start, periodEnd }) => ({
      from: start < range.from ? range.from : start,
      to: periodEnd > range.to ? range.to : periodEnd,
    }));
  const placed = sum(phases.map(({ logged }) => logged));
  return periods.length + placed > 0 ? { periods, phases, unplaced: days.length - placed } : null;
}
