import { Button } from '@/components/Button';
import { useToast } from '@/components/toast';
import type { PeriodLog } from '@/domain/cycle/period';
import { daysBetween } from '@/domain/day';
import { useToday } from '@/stores/clock';
import { useSavePeriod } from '@/stores/cycle.store';

const OFFERED_FOR_DAYS = 10;

/** Ends a recent period in one tap. */
export function EndPeriod({ period }: { period: PeriodLog }) {
  const today = useToday();
  const toast = useToast();
  const save = useSavePeriod();
  const age = daysBetween(period.startDate, today);
  if (period.endDate !== null || age < 1 || age >= OFFERED_FOR_DAYS) return null;

  return (
    <Button
      label="End period today"
      variant="secondary"
      onPress={() =>
        save.mutate({ ...period, endDate: today }, { onSuccess: () => toast('End date saved.') })
      }
    />
  );
}
