import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { rangeOf, turned, type CalendarPage } from '@/domain/calendar';
import { cyclesOf } from '@/domain/cycle/cycle';
import type { Day } from '@/domain/day';
import { isBlank, type Search } from '@/domain/search';
import type { Session } from '@/services/session';
import { findFirstDate, findNeighbours, listGlances } from '@/storage/queries/calendar';
import { findDay } from '@/storage/queries/entries';
import { listVisiblePeriods } from '@/storage/queries/periods';
import { listProducts } from '@/storage/queries/products';
import { searchDays } from '@/storage/queries/search';
import { useSession } from './context';
import { optionsOf, useDiaryQuery } from './query';

export type PageDays = NonNullable<ReturnType<typeof usePageDays>['data']>;
export type Backdrop = NonNullable<ReturnType<typeof useBackdrop>['data']>;

/** The logged days of a month or year, and of the one before. */
export function usePageDays(page: CalendarPage) {
  const range = rangeOf(page);
  return useDiaryQuery({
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

/** The routine and cycles behind every day. Read once, so that turning a page doesn't wait for them. */
export function useBackdrop() {
  return useDiaryQuery({
    key: ['calendar-backdrop'],
    reads: ['products', 'periods', 'settings'],
    load: ({ diary }) =>
      diary.read(async (db) => {
        const [products, periods] = await Promise.all([listProducts(db), listVisiblePeriods(db)]);
        return { products, cycles: cyclesOf(periods) };
      }),
    gcTime: Infinity,
  });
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

function dayDetail(date: Day) {
  return {
    key: ['day-detail', date],
    reads: ['entries'] as const,
    load: ({ diary }: Session) =>
      diary.read(async (db) => {
        const [day, neighbours] = await Promise.all([findDay(db, date), findNeighbours(db, date)]);
        return { date, day, ...neighbours };
      }),
    keepPrevious: true,
  };
}

export function useDayDetail(date: Day) {
  return useDiaryQuery(dayDetail(date));
}

/** Starts reading a day while the finger is still on it. */
export function useDayPrefetch() {
  const client = useQueryClient();
  const session = useSession();
  return useCallback(
    (date: Day) => void client.prefetchQuery(optionsOf(session, dayDetail(date))),
    [client, session],
  );
}
