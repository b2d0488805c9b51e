import { counted } from '../format';
import type { PhaseTally } from '../report/cycle';
import { meanText, type ScoredDay } from '../score';
import { cycleDayOf, PHASE_NAMES, type Cycle, type Phase } from './cycle';

/** The days behind a phase's average, cycle by cycle, newest cycle first. */
export function daysBehind(phase: Phase, cycles: readonly Cycle[], days: readonly ScoredDay[]) {
  const byCycle = new Map<Cycle, ScoredDay[]>();
  for (const day of days) {
    const place = cycleDayOf(cycles, day.date);
    if (place?.phase !== phase || place.cycle.unusuallyLong) continue;
    byCycle.set(place.cycle, [...(byCycle.get(place.cycle) ?? []), day]);
  }
  return [...byCycle].map(([cycle, inPhase]) => ({ cycle, days: inPhase })).reverse();
}

/** A phase with fewer logged days isn't called the highest or the lowest. */
const FEWEST_DAYS = 3;

/** One sentence on the averages as they are shown, or `null` when too little is logged. */
export function phaseObservation(phases: readonly PhaseTally[]): string | null {
  const compared = phases.filter(({ logged }) => logged >= FEWEST_DAYS);
  if (compared.length < 2) return null;
  const shown = compared.map(({ mean }) => meanText(mean)).sort();
  const [lowest, highest] = [shown.at(0), shown.at(-1)];
  const named = (value: string | undefined) =>
    compared
      .filter(({ mean }) => meanText(mean) === value)
      .map(
        ({ phase }) =>
          `the ${PHASE_NAMES[phase].toLowerCase()}${phase === 'ovulation' ? '' : ' phase'}`,
      )
      .join(' and ');

  const subject = phases.some(({ logged }) => logged > 0 && logged < FEWEST_DAYS)
    ? `Among phases with at least ${counted(FEWEST_DAYS, 'logged day')}, your average`
    : 'Your average';
  return lowest === highest
    ? `${subject} was the same in each phase (${lowest}).`
    : `${subject} was highest in ${named(highest)} (${highest}) and lowest in ${named(lowest)} (${lowest}).`;
}
