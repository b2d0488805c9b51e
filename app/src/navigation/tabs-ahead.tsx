import { createContext, startTransition, use, useEffect, useState, type ReactNode } from 'react';
import { pageOf } from '@/domain/calendar';
import { dayOf, type Day } from '@/domain/day';
import { useOpened } from '@/lib/useOpened';
import { backdropQuery, pageDaysQuery } from '@/stores/calendar.store';
import { useSession } from '@/stores/context';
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
/** Lets the screen that made a change show it first. */
const REST_MS = 150;

const BuiltContext = createContext<readonly string[]>([]);

/**
 * Builds one tab after another in the background, and brings them up to date after a write, so that
 * each opens at once and shows no old figure first.
 */
export function TabsAhead({ children }: { children: ReactNode }) {
  const { diary } = useSession();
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

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const refresh = () => AHEAD.flatMap(({ reads }) => reads(dayOf(new Date()))).forEach(readAhead);
    const stop = diary.onChange(() => {
      clearTimeout(timer);
      timer = setTimeout(refresh, REST_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [diary, readAhead]);

  return <BuiltContext value={built}>{children}</BuiltContext>;
}

/** Holds a tab back until it is opened or its turn has come. */
export function WhenDue({ tab, children }: { tab: string; children: ReactNode }) {
  return useOpened() || use(BuiltContext).includes(tab) ? children : null;
}
