import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Droplet from 'lucide-react-native/icons/droplet';
import { Fragment, useState } from 'react';
import { Button } from '@/components/Button';
import { ListRow, ListSection } from '@/components/List';
import { missedStart, type Cycle } from '@/domain/cycle/cycle';
import { periodDays, type PeriodLog } from '@/domain/cycle/period';
import { rangeLength, type Day } from '@/domain/day';
import { counted } from '@/domain/format';
import { useFormat } from '@/stores/context';

const FIRST_ROWS = 6;
const MORE_ROWS = 24;

interface PeriodListProps {
  periods: readonly PeriodLog[];
  cycles: readonly Cycle[];
  onEdit(period: PeriodLog): void;
  onAdd(start: Day): void;
}

export function PeriodList({ periods, cycles, onEdit, onAdd }: PeriodListProps) {
  const format = useFormat();
  const [rows, setRows] = useState(FIRST_ROWS);

  return (
    <>
      <ListSection title="Periods">
        {periods
          .slice(-rows)
          .reverse()
          .map((period) => {
            const cycle = cycles.find(({ start }) => start === period.startDate);
            const days = periodDays(period);
            const lasted = period.endDate ? counted(rangeLength(days), 'day') : 'No end date';
            return (
              <Fragment key={period.id}>
                {cycle?.unusuallyLong && (
                  <ListRow
                    icon={CalendarPlus}
                    tone="muted"
                    title={`Gap of ${cycle.length} days`}
                    description="Add a period if one is missing"
                    onPress={() => onAdd(missedStart(cycles, cycle))}
                  />
                )}
                <ListRow
                  icon={Droplet}
                  title={period.endDate ? format.range(days) : `Started ${format.day(days.from)}`}
                  description={`${lasted} · ${cycle?.finished ? `${cycle.length}-day cycle` : 'current cycle'}`}
                  onPress={() => onEdit(period)}
                />
              </Fragment>
            );
          })}
      </ListSection>
      {periods.length > rows && (
        <Button
          label="Show earlier periods"
          variant="tertiary"
          onPress={() => setRows(rows + MORE_ROWS)}
        />
      )}
    </>
  );
}
