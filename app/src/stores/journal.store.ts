import type { Day, DayRange } from '@/domain/day';
import type { EntryFields } from '@/domain/draft';
import { attachConditions } from '@/services/conditions/conditions';
import { saveDay } from '@/services/journal';
import { findDay, listDays } from '@/storage/queries/entries';
import { useAction, useDiaryQuery } from './query';

export function useDay(date: Day) {
  return useDiaryQuery({
    key: ['day', date],
    reads: ['entries'],
    load: ({ diary }) => diary.read((db) => findDay(db, date)),
  });
}

export function useDays(range: DayRange) {
  return useDiaryQuery({
    key: ['days', range],
    reads: ['entries'],
    load: ({ diary }) => diary.read((db) => listDays(db, range)),
  });
}

export function useSaveDay() {
  return useAction(
    async (session, { date, fields }: { date: Day; fields: EntryFields }) => {
      await saveDay(session, date, fields, new Date());
      void attachConditions(session, date);
    },
    { inlineError: true },
  );
}
