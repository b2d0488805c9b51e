import { useCallback, useState } from 'react';
import { pageOf, YEAR_LIMITS, type CalendarPage } from '@/domain/calendar';
import { useToday } from '@/stores/clock';

/** The month or year on show. Left on the present, it moves on with the date. */
export function useCalendarPage() {
  const today = useToday();
  const [page, setPage] = useState(() => pageOf(today));
  const [seenToday, setSeenToday] = useState(today);

  if (seenToday !== today) {
    setSeenToday(today);
    const { year, month } = pageOf(seenToday);
    if (page.year === year && page.month === month) setPage(pageOf(today, page.unit));
  }

  const show = useCallback((wanted: CalendarPage) => {
    if (wanted.year >= YEAR_LIMITS.first && wanted.year <= YEAR_LIMITS.last) setPage(wanted);
  }, []);
  return { page, show };
}
