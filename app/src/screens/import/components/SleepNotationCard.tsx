import { quoted } from '@/domain/csv/cells';
import { readSleep } from '@/domain/csv/sleep';
import { durationText } from '@/domain/format';
import type { StepProps } from '../hooks/useCsvImport';
import { ReadingCard } from './ReadingCard';

const NOTATIONS = [
  { way: 'clock', title: 'Hours and minutes' },
  { way: 'decimal', title: 'Decimal hours' },
] as const;

export function SleepNotationCard({ flow: { survey, mapping, answer } }: StepProps) {
  const { settled, example } = survey.sleep;
  if (example === null) return null;

  return (
    <ReadingCard
      question={`How much sleep is ${quoted(example)}?`}
      label="How sleep is written"
      values="nights"
      settled={settled !== null}
      ways={NOTATIONS.map(({ way, title }) => {
        const minutes = readSleep(example, survey.sleep, way);
        return { way, title, reading: minutes === null ? 'Can’t be read' : durationText(minutes) };
      })}
      chosen={mapping.notation}
      onChoose={(notation) => answer({ notation })}
    />
  );
}
