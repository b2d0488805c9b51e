import { memo, useDeferredValue, useMemo } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '@/components/Card';
import { Loaded } from '@/components/Loaded';
import { Swipe } from '@/components/Swipe';
import { rangeOf, turned, type CalendarPage } from '@/domain/calendar';
import type { Day } from '@/domain/day';
import { RoutineChanges } from '@/features/routine/RoutineChanges';
import { usePageDays } from '@/stores/calendar.store';
import { useWithBackdrop } from '../hooks/useWithBackdrop';
import { Figures } from './figures/Figures';
import { Legend } from './grid/Legend';
import { MonthGrid } from './grid/MonthGrid';
import { YearGrid } from './grid/YearGrid';
import { PageBar } from './PageBar';
import { NearestMatch } from './search/NearestMatch';

/** On a narrower screen the card runs edge to edge, so that seven days stay 44 points wide. */
const INSET_CARD_WIDTH = 356;

interface CalendarPagesProps {
  page: CalendarPage;
  searching: boolean;
  /** The matches of a search. Only they then stand out. */
  dates: readonly Day[] | undefined;
  onShow(page: CalendarPage): void;
}

/** A month or a year with its figures. */
export const CalendarPages = memo(function CalendarPages({
  page,
  searching,
  dates,
  onShow,
}: CalendarPagesProps) {
  const matches = useMemo(() => (dates ? new Set(dates) : null), [dates]);
  const pageDays = usePageDays(page);
  const query = useWithBackdrop(pageDays);
  // The grid is painted first, and what stands under it follows.
  const summed = useDeferredValue(pageDays.data);
  const narrow = useSafeAreaFrame().width < INSET_CARD_WIDTH;
  const turn = (count: number) => onShow(turned(page, count));

  return (
    <Loaded query={query}>
      {({ page: shown, days, products, cycles }) => (
        <>
          <Card className={`gap-1 pt-2 pb-3 ${narrow ? '-mx-4 px-1' : 'px-2'}`}>
            <PageBar page={shown} onTurn={turn} onShow={onShow} />
            {dates && <NearestMatch page={shown} dates={dates} onShow={onShow} />}
            <Swipe onPrevious={() => turn(-1)} onNext={() => turn(1)}>
              {shown.unit === 'month' ? (
                <MonthGrid
                  month={shown}
                  compact={searching}
                  {...{ days, products, cycles, matches }}
                />
              ) : (
                <YearGrid year={shown.year} days={days} matches={matches} onOpen={onShow} />
              )}
            </Swipe>
            {!searching && <Legend unit={shown.unit} hasPeriods={cycles.length > 0} />}
          </Card>
          {!searching && summed && <Figures {...summed} />}
          {!searching && summed && <RoutineChanges products={products} {...rangeOf(summed.page)} />}
          <ReadAhead page={turned(shown, -1)} />
          <ReadAhead page={turned(shown, 1)} />
        </>
      )}
    </Loaded>
  );
});

/** Keeps a neighbouring page loaded, so that turning to it waits for nothing. */
function ReadAhead({ page }: { page: CalendarPage }) {
  usePageDays(page);
  return null;
}
