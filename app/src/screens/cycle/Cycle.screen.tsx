import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import type { Day } from '@/domain/day';
import type { PeriodFields } from '@/domain/period';
import { useToday } from '@/stores/clock';
import { useCycles } from '@/stores/cycle.store';
import { AnalysisLink } from './components/AnalysisLink';
import { CurrentCycle } from './components/CurrentCycle';
import { CyclePage } from './components/CyclePage';
import { PeriodList } from './components/PeriodList';
import { PeriodSheet } from './Period.sheet';

export function CycleScreen() {
  const today = useToday();
  const query = useCycles();
  const [editing, setEditing] = useState<PeriodFields | null>(null);
  const add = (startDate: Day) => setEditing({ id: null, startDate, endDate: null });
  const logPeriod = { label: 'Log period', icon: Plus, onPress: () => add(today) };

  return (
    <CyclePage title="Cycle" footer={!!query.data?.periods.length && <Button {...logPeriod} />}>
      <Loaded query={query}>
        {({ periods, cycles }) => (
          <>
            {periods.length === 0 ? (
              <EmptyState
                icon={Droplet}
                title="No periods logged yet"
                text="Log the day your last period started to see your cycle day and estimated phase."
                action={logPeriod}
              />
            ) : (
              <>
                <CurrentCycle periods={periods} cycles={cycles} onAdd={add} />
                <AnalysisLink />
                <PeriodList periods={periods} cycles={cycles} onEdit={setEditing} onAdd={add} />
              </>
            )}
            {editing && (
              <PeriodSheet periods={periods} initial={editing} onClose={() => setEditing(null)} />
            )}
          </>
        )}
      </Loaded>
    </CyclePage>
  );
}
