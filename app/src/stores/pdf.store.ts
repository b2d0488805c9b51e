import type { DayRange } from '@/domain/day';
import { findNarrative, makePdf, type PdfOrder } from '@/services/pdf';
import { useDiaryQuery } from './query';

/** The last PDF stays while another is made. It matches the order only when nothing is fetching. */
export function usePdf(order: PdfOrder) {
  return useDiaryQuery({
    key: ['pdf', order],
    reads: ['entries', 'products', 'periods'],
    load: (session) => makePdf(session, order),
    keepPrevious: true,
    gcTime: 0,
  });
}

export function useNarrativeFor(range: DayRange) {
  return useDiaryQuery({
    key: ['narrative-for', range],
    reads: ['reports', 'settings'],
    load: (session) => findNarrative(session, range),
    gcTime: 0,
  });
}
