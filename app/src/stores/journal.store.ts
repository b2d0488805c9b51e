import type { Day, DayRange } from '@/domain/day';
import type { EntryFields } from '@/domain/draft';
import { attachConditions } from '@/services/conditions';
import { deleteDay, saveDay } from '@/services/journal';
import { findDay, listDays } from '@/storage/queries/entries';
import { listProducts } from '@/storage/queries/products';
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

/** Every course that an entry can list, stopped and deleted ones included. */
export function useProducts() {
  return useDiaryQuery({
    key: ['products'],
    reads: ['products'],
    load: ({ diary }) => diary.read(listProducts),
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

export function useDeleteDay() {
  return useAction(deleteDay);
}
