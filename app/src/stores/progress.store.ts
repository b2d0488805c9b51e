import type { View } from 'react-native';
import type { Day } from '@/domain/day';
import { cardFile, loadProgress } from '@/services/reports/progress';
import { diaryQuery, useAction, useDiaryQuery } from './query';

export function progressQuery(today: Day) {
  return diaryQuery({
    key: ['progress', today],
    reads: ['entries'],
    load: (session) => loadProgress(session, today),
    keepPrevious: true,
  });
}

export function useProgress(today: Day) {
  return useDiaryQuery(progressQuery(today));
}

export function useCardFile(today: Day) {
  return useAction((session, card: View) => cardFile(session, card, today));
}
