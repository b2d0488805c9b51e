import { useEffect } from 'react';
import { pageOf } from '@/domain/calendar';
import { dayOf } from '@/domain/day';
import { backdropQuery, pageDaysQuery } from '@/stores/calendar.store';
import { progressQuery } from '@/stores/progress.store';
import { useReadAhead } from '@/stores/query';

/** Leaves the launch to Today. */
const DELAY_MS = 300;
const KEPT = { gcTime: 600_000 };

/** Reads what Calendar and Progress open with, so that each is drawn once and whole. */
export function useTabsAhead(): void {
  const readAhead = useReadAhead();
  useEffect(() => {
    const timer = setTimeout(async () => {
      const today = dayOf(new Date());
      await readAhead({ ...progressQuery(today), ...KEPT });
      await readAhead({ ...pageDaysQuery(pageOf(today)), ...KEPT });
      await readAhead(backdropQuery);
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [readAhead]);
}
