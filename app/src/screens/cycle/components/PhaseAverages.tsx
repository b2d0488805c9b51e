import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { phaseObservation } from '@/domain/cycle/analysis';
import { cycleDays, type Phase } from '@/domain/cycle/cycle';
import { counted } from '@/domain/format';
import type { CycleAnalysis } from '@/services/cycle';
import { useFormat } from '@/stores/context';
import { EstimateNote } from './EstimateNote';
import { PhaseChart } from './PhaseChart';

interface PhaseAveragesProps {
  analysis: CycleAnalysis;
  selected: Phase;
  onSelect(phase: Phase): void;
}

export function PhaseAverages({
  analysis: { cycles, range, phases },
  ...choice
}: PhaseAveragesProps) {
  const format = useFormat();
  const skipped = cycles.filter(({ unusuallyLong }) => unusuallyLong);
  const gaps = skipped.map((gap) => `${format.range(cycleDays(gap))} (${gap.length} days)`);

  return (
    <>
      <Card
        title="Average by estimated phase"
        caption={`${counted(cycles.length - skipped.length, 'cycle')}, ${format.range(range)}. Lower is calmer.`}
      >
        <PhaseChart phases={phases} {...choice} />
        <Text variant="small">
          {phaseObservation(phases) ?? 'Too few days are logged so far to compare the phases.'}
        </Text>
        <EstimateNote />
      </Card>
      {gaps.length > 0 && (
        <Notice
          title={`${counted(gaps.length, 'long gap')} left out`}
          text={`${gaps.join(', ')}. That is over twice your usual gap, so a period may not have been logged.`}
        />
      )}
    </>
  );
}
