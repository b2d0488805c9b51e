import { memo } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '@/components/Card';
import { Loaded } from '@/components/Loaded';
import { Swipe } from '@/components/Swipe';
import { rangeOf, turned, type CalendarPage } from '@/domain/calendar';
import type { Day } from '@/domain/day';
import { usePageDays } from '@/stores/calendar.store';
import { useCalendarPage } from '../hooks/useCalendarPage';
import { useWithBackdrop } from '../hooks/useWithBackdrop';
import { Figures } from './figures/Figures';
import { Legend } from './grid/Legend';
import { MonthGrid } from './grid/MonthGrid';
import { YearGrid } from './grid/YearGrid';
import { PageBar } from './PageBar';
import { RoutineChanges } from './RoutineChanges';
import { NearestMatch } from './search/NearestMatch';
import { ViewSwitch } from './ViewSwitch';

/** On a narrower screen the card runs edge to edge, so that seven days stay 44 points wide. */
const INSET_CARD_WIDTH = 356;

/** A month or a year with its figures. During a search, only its matches stand out. */
export const CalendarPages = memo(function CalendarPages({
  matches,
}: {
  matches: ReadonlySet<Day> | null;
}) {
  const { page, show } = useCalendarPage();
  const query = useWithBackdrop(usePageDays(page));
  const narrow = useSafeAreaFrame().width < INSET_CARD_WIDTH;
  const turn = (count: number) => show(turned(page, count));

  return (
    <>
      <ViewSwitch page={page} onShow={show} />
      <Loaded query={query}>
        {({ page: shown, days, daysBefore, products, cycles }) => (
          <>
            <Card className={`gap-1 pt-2 pb-3 ${narrow ? '-mx-4 px-1.5' : 'px-2'}`}>
              <PageBar page={shown} onTurn={turn} onShow={show} />
              <Swipe onPrevious={() => turn(-1)} onNext={() => turn(1)}>
                {shown.unit === 'month' ? (
                  <MonthGrid month={shown} {...{ days, products, cycles, matches }} />
                ) : (
                  <YearGrid year={shown.year} days={days} matches={matches} onOpen={show} />
                )}
              </Swipe>
              {matches ? (
                <NearestMatch page={shown} matches={matches} onShow={show} />
              ) : (
                <Legend unit={shown.unit} hasPeriods={cycles.length > 0} />
              )}
            </Card>
            {!matches && <Figures page={shown} days={days} daysBefore={daysBefore} />}
            {!matches && <RoutineChanges products={products} range={rangeOf(shown)} />}
            <ReadAhead page={turned(shown, -1)} />
            <ReadAhead page={turned(shown, 1)} />
          </>
        )}
      </Loaded>
    </>
  );
});

/** Keeps a neighbouring page loaded, so that turning to it waits for nothing. */
function ReadAhead({ page }: { page: CalendarPage }) {
  usePageDays(page);
  return null;
}
