import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Segmented } from '@/components/Segmented';
import type { Phase } from '@/domain/cycle/cycle';
import { useToday } from '@/stores/clock';
import { useCycleAnalysis } from '@/stores/cycle.store';
import { CyclePage } from './components/CyclePage';
import { PhaseAverages } from './components/PhaseAverages';
import { PhaseDays } from './components/PhaseDays';

const COUNTS = [3, 6, 12];

export function CycleAnalysisScreen() {
  const { navigate } = useNavigation();
  const [count, setCount] = useState<number | 'all'>(12);
  const [phase, setPhase] = useState<Phase>('menstrual');
  const query = useCycleAnalysis(count, useToday());
  const counts = COUNTS.filter((value) => value < (query.data?.available ?? 0));

  return (
    <CyclePage title="Cycle analysis">
      {counts.length > 0 && (
        <Segmented<typeof count>
          label="Cycles"
          role="radio"
          options={[
            ...counts.map((value) => ({ value, label: `Last ${value}` })),
            { value: 'all', label: 'All cycles' },
          ]}
          value={counts.find((value) => value === count) ?? 'all'}
          onChange={setCount}
        />
      )}
      <Loaded query={query}>
        {(analysis) =>
          analysis ? (
            <>
              <PhaseAverages analysis={analysis} selected={phase} onSelect={setPhase} />
              <PhaseDays analysis={analysis} phase={phase} />
            </>
          ) : (
            <EmptyState
              icon={ChartColumn}
              title="No periods logged yet"
              text="Once you log a period, your scores are averaged by estimated phase here."
              action={{
                label: 'Go to Cycle',
                onPress: () => navigate('Cycle', undefined, { pop: true }),
              }}
            />
          )
        }
      </Loaded>
    </CyclePage>
  );
}
