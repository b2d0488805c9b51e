import type { DayRange } from '@/domain/day';
import { findNarrative, makePdf, type PdfOrder } from '@/services/reports/pdf';
import { useDiaryQuery } from './query';

/**
 * The last PDF stays in `query` while another is made. It may hold what has just been switched
 * off, so only `ready` may be shared or saved.
 */
export function usePdf(order: PdfOrder) {
  const query = useDiaryQuery({
    key: ['pdf', order],
    reads: ['entries', 'products', 'periods'],
    load: (session) => makePdf(session, order),
    keepPrevious: true,
    gcTime: 0,
  });
  const isCurrent = query.isSuccess && !query.isFetching && !query.isPlaceholderData;
  return { query, ready: isCurrent ? query.data : null };
}

export function useNarrativeFor(range: DayRange) {
  return useDiaryQuery({
    key: ['narrative-for', range],
    reads: ['reports', 'settings'],
    load: (session) => findNarrative(session, range),
    gcTime: 0,
  });
}
