import SearchIcon from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { NO_FILTERS, type Search } from '@/domain/search';
import { Page } from '@/layouts/Page.layout';
import { useMatches } from '@/stores/calendar.store';
import { CalendarPages } from './components/CalendarPages';
import { ActiveFilters } from './components/search/ActiveFilters';
import { ListHeading } from './components/search/ListHeading';
import { MatchCount } from './components/search/MatchCount';
import { MatchList } from './components/search/MatchList';
import { SearchBar } from './components/search/SearchBar';
import { TodayButton } from './components/TodayButton';
import { ViewSwitch, type CalendarView } from './components/ViewSwitch';
import { useCalendarPage } from './hooks/useCalendarPage';

const NEW_SEARCH: Search = { text: '', ...NO_FILTERS };

export function CalendarScreen() {
  const [search, setSearch] = useState<Search | null>(null);
  const [listOnly, setListOnly] = useState(false);
  const query = useMatches(search);
  const result = (search && query.data) ?? null;
  const count = result?.dates.length;
  const { page, show } = useCalendarPage(result);

  function toggleSearch() {
    setSearch(search ? null : NEW_SEARCH);
    setListOnly(false);
  }

  function switchTo(view: CalendarView) {
    setListOnly(view === 'list');
    if (view !== 'list') show({ ...page, unit: view });
  }

  return (
    <Page
      title="Calendar"
      scroll={false}
      actions={
        <IconButton
          icon={search ? X : SearchIcon}
          label={search ? 'Close search' : 'Search'}
          onPress={toggleSearch}
        />
      }
    >
      {search && <SearchBar search={search} onChange={setSearch} />}
      <MatchList result={result}>
        {search && <ActiveFilters search={search} onChange={setSearch} />}
        <ViewSwitch value={listOnly ? 'list' : page.unit} hasList={!!search} onChange={switchTo}>
          {search ? <MatchCount count={count} /> : <TodayButton page={page} onShow={show} />}
        </ViewSwitch>
        {!listOnly && count !== 0 && !query.error && (
          <CalendarPages page={page} dates={result?.dates} onShow={show} />
        )}
        {(result || listOnly || query.error) && (
          <Loaded query={query}>
            {() => <ListHeading count={count} onClear={() => setSearch(NEW_SEARCH)} />}
          </Loaded>
        )}
      </MatchList>
    </Page>
  );
}
