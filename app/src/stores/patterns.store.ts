import type { Day } from '@/domain/day';
import { loadPatterns } from '@/services/reports/patterns';
import { useDiaryQuery } from './query';

export function usePatterns(today: Day) {
  return useDiaryQuery({
    key: ['patterns', today],
    reads: ['entries'],
    load: (session) => loadPatterns(session, today),
    keepPrevious: true,
  });
}
