import { useCallback, useState } from 'react';
import { pageOf, rangeOf, turned, YEAR_LIMITS, type CalendarPage } from '@/domain/calendar';
import { nearestMatch, type SearchResult } from '@/domain/search';
import { useToday } from '@/stores/clock';

/**
 * The month or year on show. Left on the present, it moves on with the date. A new search without
 * a match on it turns to the nearest page that has one.
 */
export function useCalendarPage(result: SearchResult | null) {
  const today = useToday();
  const [page, setPage] = useState(() => pageOf(today));

  const [seenToday, setSeenToday] = useState(today);
  if (seenToday !== today) {
    setSeenToday(today);
    const { year, month } = pageOf(seenToday);
    if (page.year === year && page.month === month) setPage(pageOf(today, page.unit));
  }

  const [seenSearch, setSeenSearch] = useState(result?.search);
  if (seenSearch !== result?.search) {
    setSeenSearch(result?.search);
    const nearest = result && nearestMatch(result.dates, rangeOf(page));
    if (nearest) setPage(pageOf(nearest, page.unit));
  }

  const turn = useCallback(
    (count: number) =>
      setPage((shown) => {
        const next = turned(shown, count);
        return next.year >= YEAR_LIMITS.first && next.year <= YEAR_LIMITS.last ? next : shown;
      }),
    [],
  );
  const setUnit = useCallback(
    (unit: CalendarPage['unit']) => setPage((shown) => ({ ...shown, unit })),
    [],
  );
  return { page, show: setPage, turn, setUnit };
}
