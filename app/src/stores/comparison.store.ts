import type { ComparisonChoice } from '@/domain/photos/comparison';
import {
  findNearestPhotoDay,
  loadComparison,
  type NearestPhoto,
} from '@/services/photos/comparison';
import { diaryQuery, useDiaryQuery } from './query';

export function comparisonQuery(choice: ComparisonChoice) {
  return diaryQuery({
    key: ['comparison', choice],
    reads: ['entries', 'products'],
    load: (session) => loadComparison(session, choice),
    keepPrevious: true,
    gcTime: 0,
  });
}

export function useComparison(choice: ComparisonChoice) {
  return useDiaryQuery(comparisonQuery(choice));
}

export function useNearestPhotoDay(wanted: NearestPhoto) {
  return useDiaryQuery({
    key: ['nearest-photo-day', wanted],
    reads: ['entries'],
    load: (session) => findNearestPhotoDay(session, wanted),
  });
}
