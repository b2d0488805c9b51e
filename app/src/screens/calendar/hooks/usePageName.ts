import { rangeOf, type CalendarPage } from '@/domain/calendar';
import { useFormat } from '@/stores/context';

/** A year is named by its number, and a month in the style given. */
export function usePageName() {
  const format = useFormat();
  return (page: CalendarPage, style: 'monthYear' | 'month' | 'monthShort' = 'monthYear') =>
    page.unit === 'year' ? String(page.year) : format.day(rangeOf(page).from, style);
}
