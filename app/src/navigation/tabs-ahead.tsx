import { createContext, startTransition, use, useEffect, useState, type ReactNode } from 'react';
import { pageOf } from '@/domain/calendar';
import { dayOf, type Day } from '@/domain/day';
import { useOpened } from '@/lib/useOpened';
import { backdropQuery, pageDaysQuery } from '@/stores/calendar.store';
import { progressQuery } from '@/stores/progress.store';
import { useReadAhead, type DiaryQuery } from '@/stores/query';
import { routineQuery } from '@/stores/routine.store';

const AHEAD: { tab: string; reads(today: Day): DiaryQuery<unknown>[] }[] = [
  { tab: 'Calendar', reads: (today) => [pageDaysQuery(pageOf(today)), backdropQuery] },
  { tab: 'Progress', reads: (today) => [progressQuery(today)] },
  { tab: 'Routine', reads: () => [routineQuery] },
];

/** Lets the screen in view be painted and tapped between two tabs. */
const PAUSE_MS = 50;

const BuiltContext = createContext<readonly string[]>([]);

/** After launch, reads and builds one tab after another in the background, so that each opens at once. */
export function TabsAhead({ children }: { children: ReactNode }) {
  const readAhead = useReadAhead();
  const [built, setBuilt] = useState<readonly string[]>([]);

  useEffect(() => {
    const next = AHEAD[built.length];
    if (!next) return;
    const timer = setTimeout(async () => {
      await Promise.all(next.reads(dayOf(new Date())).map(readAhead));
      startTransition(() => setBuilt([...built, next.tab]));
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [built, readAhead]);

  return <BuiltContext value={built}>{children}</BuiltContext>;
}

/** Holds a tab back until it is opened or its turn has come. */
export function WhenDue({ tab, children }: { tab: string; children: ReactNode }) {
  return useOpened() || use(BuiltContext).includes(tab) ? children : null;
}
