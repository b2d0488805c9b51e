import { phaseLabel, type CycleDay } from '@/domain/cycle/cycle';
import { counted } from '@/domain/format';

/** Where today stands in the cycle, in words. */
export function standingOf({ cycle, number, phase, late }: CycleDay) {
  if (phase === null) {
    return {
      title: 'No phase estimated',
      detail: `The last period you logged started ${counted(number - 1, 'day')} ago. Log your latest one to see a phase again.`,
    };
  }
  return {
    title: phaseLabel(phase),
    detail: `Cycle day ${number}${late ? ', later than estimated' : ` of about ${cycle.length}`}`,
  };
}
