import SearchIcon from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { CycleButton } from '@/features/cycle/CycleButton';
import { Page } from '@/layouts/Page.layout';
import { useMatches } from '@/stores/calendar.store';
import { CalendarViews } from './components/CalendarViews';
import { ActiveFilters } from './components/search/ActiveFilters';
import { ListHeading } from './components/search/ListHeading';
import { MatchList } from './components/search/MatchList';
import { SearchBar } from './components/search/SearchBar';
import { useSearch } from './hooks/useSearch';

export function CalendarScreen() {
  const { search, change, start, close } = useSearch();
  const query = useMatches(search);
  const result = (search && query.data) ?? null;

  return (
    <Page
      title="Calendar"
      scroll={false}
      actions={
        <>
          <CycleButton />
          <IconButton
            icon={search ? X : SearchIcon}
            label={search ? 'Close search' : 'Search'}
            onPress={search ? close : start}
          />
        </>
      }
    >
      {search && <SearchBar search={search} onChange={change} />}
      <MatchList result={result}>
        {search && <ActiveFilters search={search} onChange={change} />}
        <CalendarViews searching={search !== null} result={result} />
        {search && (
          <Loaded query={query}>
            {() => <ListHeading count={result?.dates.length} onClear={start} />}
          </Loaded>
        )}
      </MatchList>
    </Page>
  );
}
