import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Segmented } from '@/components/Segmented';
import type { SearchResult } from '@/domain/search';
import { useCalendarPage } from '../hooks/useCalendarPage';
import { CalendarPages } from './CalendarPages';
import { MatchCount } from './search/MatchCount';
import { TodayButton } from './TodayButton';

const GRIDS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;
const SEARCH_VIEWS = [...GRIDS, { value: 'list', label: 'List' }] as const;
type CalendarView = (typeof SEARCH_VIEWS)[number]['value'];

const ViewSwitch = memo(Segmented<CalendarView>);

interface CalendarViewsProps {
  searching: boolean;
  result: SearchResult | null;
}

/** Switches between month and year. A search can also put the grid away. */
export const CalendarViews = memo(function CalendarViews({
  searching,
  result,
}: CalendarViewsProps) {
  const { page, show, turn, setUnit } = useCalendarPage(result);
  const [listOnly, setListOnly] = useState(false);
  const view = searching && listOnly ? 'list' : page.unit;
  const count = result?.dates.length;

  const switchTo = useCallback(
    (wanted: CalendarView) => {
      setListOnly(wanted === 'list');
      if (wanted !== 'list') setUnit(wanted);
    },
    [setUnit],
  );

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow-8">
          <ViewSwitch
            label="View"
            role="radio"
            options={searching ? SEARCH_VIEWS : GRIDS}
            value={view}
            onChange={switchTo}
          />
        </View>
        {searching ? <MatchCount count={count} /> : <TodayButton page={page} onShow={show} />}
      </View>
      {view !== 'list' && count !== 0 && (
        <CalendarPages
          page={page}
          searching={searching}
          dates={result?.dates}
          onShow={show}
          onTurn={turn}
        />
      )}
    </>
  );
});
