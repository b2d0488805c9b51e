import type { DayRange } from '@/domain/day';
import type { Product } from '@/domain/routine/product';
import type { ProductFields } from '@/domain/routine/product-form';
import type { Routine } from '@/domain/routine/reminder-slots';
import { deleteCourses, saveProduct } from '@/services/routine/products';
import { deleteReminder, saveReminder } from '@/services/routine/reminders';
import { countDaysListing, countListings } from '@/storage/queries/products';
import { readRoutine } from '@/storage/queries/reminders';
import { listScores } from '@/storage/queries/scores';
import { useAction, useDiaryQuery, type DiaryQuery } from './query';

export const routineQuery: DiaryQuery<Routine> = {
  key: ['routine'],
  reads: ['products', 'reminders', 'settings'],
  load: ({ diary }) => diary.read(readRoutine),
  gcTime: Infinity,
};

export function useRoutine() {
  return useDiaryQuery(routineQuery);
}

export function useListings(id: string, range: DayRange) {
  return useDiaryQuery({
    key: ['listings', id, range],
    reads: ['entries'],
    load: ({ diary }) => diary.read((db) => countListings(db, id, range)),
    keepPrevious: true,
  });
}

/** The result carries its range, so that a chart stays whole while another range loads. */
export function useScoresIn(range: DayRange) {
  return useDiaryQuery({
    key: ['scores-in', range],
    reads: ['entries'],
    load: async ({ diary }) => ({ range, days: await diary.read((db) => listScores(db, range)) }),
    keepPrevious: true,
  });
}

export function useCountDaysListing() {
  return useAction(({ diary }, ids: string[]) => diary.read((db) => countDaysListing(db, ids)));
}

export function useSaveProduct() {
  return useAction((session, fields: ProductFields) => saveProduct(session, fields, new Date()), {
    inlineError: true,
  });
}

export function useDeleteCourses() {
  return useAction((session, courses: readonly Product[]) =>
    deleteCourses(session, courses, new Date()),
  );
}

export function useSaveReminder(options?: { inlineError: boolean }) {
  return useAction(saveReminder, options);
}

export function useDeleteReminder() {
  return useAction(deleteReminder, { inlineError: true });
}
