import { memo, useMemo } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '@/components/Card';
import { Deferred } from '@/components/Deferred';
import { Loaded } from '@/components/Loaded';
import { Swipe } from '@/components/Swipe';
import { rangeOf, type CalendarPage } from '@/domain/calendar';
import type { Day } from '@/domain/day';
import { RoutineChanges } from '@/features/routine/RoutineChanges';
import { usePageDays } from '@/stores/calendar.store';
import { useWithBackdrop } from '../hooks/useWithBackdrop';
import { Figures } from './figures/Figures';
import { Legend } from './grid/Legend';
import { Months } from './grid/Months';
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
  onTurn(count: number): void;
}

/** A month or a year with its figures. */
export const CalendarPages = memo(function CalendarPages({
  page,
  searching,
  dates,
  onShow,
  onTurn,
}: CalendarPagesProps) {
  const matches = useMemo(() => (dates ? new Set(dates) : null), [dates]);
  const query = useWithBackdrop(usePageDays(page));
  const narrow = useSafeAreaFrame().width < INSET_CARD_WIDTH;

  return (
    <Loaded query={query}>
      {({ page: shown, days, daysBefore, products, cycles }) => (
        <>
          <Card className={`gap-1 pt-2 pb-3 ${narrow ? '-mx-4 px-1' : 'px-2'}`}>
            <PageBar page={shown} onTurn={onTurn} onShow={onShow} />
            {dates && <NearestMatch page={shown} dates={dates} onShow={onShow} />}
            <Swipe onPrevious={() => onTurn(-1)} onNext={() => onTurn(1)}>
              {shown.unit === 'month' ? (
                <Months month={shown} compact={searching} {...{ products, cycles, matches }} />
              ) : (
                <YearGrid year={shown.year} days={days} matches={matches} onOpen={onShow} />
              )}
            </Swipe>
            {!searching && <Legend unit={shown.unit} hasPeriods={cycles.length > 0} />}
          </Card>
          {!searching && (
            <Deferred>
              <Figures page={shown} days={days} daysBefore={daysBefore} />
              <RoutineChanges products={products} {...rangeOf(shown)} />
            </Deferred>
          )}
        </>
      )}
    </Loaded>
  );
});
