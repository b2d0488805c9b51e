import { rangeOf, turned, type CalendarPage } from '@/domain/calendar';
import { cyclesOf } from '@/domain/cycle/cycle';
import type { Day } from '@/domain/day';
import { isBlank, type Search } from '@/domain/search';
import { findFirstDate, findNeighbours, listGlances } from '@/storage/queries/calendar';
import { findDay } from '@/storage/queries/entries';
import { listVisiblePeriods } from '@/storage/queries/periods';
import { listProducts } from '@/storage/queries/products';
import { searchDays } from '@/storage/queries/search';
import { diaryQuery, useDiaryQuery } from './query';

export type PageDays = NonNullable<ReturnType<typeof usePageDays>['data']>;
export type Backdrop = NonNullable<ReturnType<typeof useBackdrop>['data']>;

/** The logged days of a month or year, and of the one before. */
export function pageDaysQuery(page: CalendarPage) {
  const range = rangeOf(page);
  return diaryQuery({
    key: ['calendar-page', range],
    reads: ['entries'],
    async load({ diary }) {
      const both = { from: rangeOf(turned(page, -1)).from, to: range.to };
      const glances = await diary.read((db) => listGlances(db, both));
      return {
        page,
        days: glances.filter(({ date }) => date >= range.from),
        daysBefore: glances.filter(({ date }) => date < range.from),
      };
    },
    keepPrevious: true,
  });
}

export function usePageDays(page: CalendarPage) {
  return useDiaryQuery(pageDaysQuery(page));
}

/** The routine and cycles behind every day. Read once, so that turning a page doesn't wait for them. */
export const backdropQuery = diaryQuery({
  key: ['calendar-backdrop'],
  reads: ['products', 'periods', 'settings'],
  load: ({ diary }) =>
    diary.read(async (db) => {
      const [products, periods] = await Promise.all([listProducts(db), listVisiblePeriods(db)]);
      return { products, cycles: cyclesOf(periods) };
    }),
  gcTime: Infinity,
});

export function useBackdrop() {
  return useDiaryQuery(backdropQuery);
}

export function useFirstDate() {
  return useDiaryQuery({
    key: ['calendar-first-date'],
    reads: ['entries'],
    load: ({ diary }) => diary.read(findFirstDate),
  });
}

/** `null` while there is nothing to look for. */
export function useMatches(search: Search | null) {
  const wanted = search && !isBlank(search) ? search : null;
  return useDiaryQuery({
    key: ['calendar-matches', wanted],
    reads: ['entries', 'products'],
    load: async ({ diary }) => wanted && diary.read((db) => searchDays(db, wanted)),
    keepPrevious: true,
  });
}

export function dayDetailQuery(date: Day) {
  return diaryQuery({
    key: ['day-detail', date],
    reads: ['entries'],
    load: ({ diary }) =>
      diary.read(async (db) => {
        const [day, neighbours] = await Promise.all([findDay(db, date), findNeighbours(db, date)]);
        return { date, day, ...neighbours };
      }),
    keepPrevious: true,
  });
}

export function useDayDetail(date: Day) {
  return useDiaryQuery(dayDetailQuery(date));
}
