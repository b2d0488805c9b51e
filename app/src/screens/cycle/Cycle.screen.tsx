import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { cycleDayOf, type Cycle } from '@/domain/cycle/cycle';
import type { PeriodFields } from '@/domain/cycle/period';
import { addDays, type Day } from '@/domain/day';
import { useToday } from '@/stores/clock';
import { useCycles } from '@/stores/cycle.store';
import { AnalysisLink } from './components/AnalysisLink';
import { CurrentCycle } from './components/CurrentCycle';
import { CyclePage } from './components/CyclePage';
import { PeriodList } from './components/PeriodList';
import { PeriodSheet } from './Period.sheet';

/** No period can start during one, so then the offer is the one before the first. */
function offerFor(cycles: readonly Cycle[], today: Day) {
  const place = cycleDayOf(cycles, today);
  return cycles[0] && place?.phase === 'menstrual'
    ? { label: 'Log an earlier period', start: addDays(cycles[0].start, -place.cycle.length) }
    : { label: 'Log period', start: today };
}

export function CycleScreen() {
  const today = useToday();
  const query = useCycles();
  const [editing, setEditing] = useState<PeriodFields | null>(null);
  const add = (startDate: Day) => setEditing({ id: null, startDate, endDate: null });
  const { label, start } = offerFor(query.data?.cycles ?? [], today);
  const logPeriod = { label, icon: Plus, onPress: () => add(start) };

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
