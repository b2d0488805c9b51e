import { cyclesOf } from '@/domain/cycle/cycle';
import type { PeriodFields } from '@/domain/cycle/period';
import type { Day } from '@/domain/day';
import { deletePeriod, loadAnalysis, savePeriod } from '@/services/cycle';
import { listVisiblePeriods } from '@/storage/queries/periods';
import { useAction, useDiaryQuery } from './query';

/** The periods and the cycle that each begins, both oldest first. */
export function useCycles() {
  return useDiaryQuery({
    key: ['cycles'],
    reads: ['periods', 'settings'],
    async load({ diary }) {
      const periods = await diary.read(listVisiblePeriods);
      return { periods, cycles: cyclesOf(periods) };
    },
  });
}

export function useCycleAnalysis(count: number | 'all', today: Day) {
  return useDiaryQuery({
    key: ['cycle-analysis', count, today],
    reads: ['entries', 'periods', 'settings'],
    load: (session) => loadAnalysis(session, count, today),
    keepPrevious: true,
  });
}

export function useSavePeriod(options?: { inlineError: boolean }) {
  return useAction(
    (session, fields: PeriodFields) => savePeriod(session, fields, new Date()),
    options,
  );
}

export function useDeletePeriod() {
  return useAction(deletePeriod, { inlineError: true });
}
