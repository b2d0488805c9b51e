import { useCSSVariable } from 'uniwind';
import { PHASES, type Phase } from '@/domain/cycle/cycle';

const VARIABLES = PHASES.map((phase) => `--phase-${phase}`);

export function usePhaseColours(): (phase: Phase) => string {
  const colours = useCSSVariable(VARIABLES);
  return (phase) => String(colours[PHASES.indexOf(phase)]);
}
