import SearchIcon from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { NO_FILTERS, type Search } from '@/domain/search';
import { Page } from '@/layouts/Page.layout';
import { useMatches } from '@/stores/calendar.store';
import { CalendarPages } from './components/CalendarPages';
import { MatchList } from './components/search/MatchList';
import { SearchBar } from './components/search/SearchBar';
import { SearchSummary } from './components/search/SearchSummary';

export function CalendarScreen() {
  const [search, setSearch] = useState<Search | null>(null);
  const { data: result = null, error, refetch } = useMatches(search);
  const dates = result?.dates;
  const matches = useMemo(() => (dates ? new Set(dates) : null), [dates]);

  return (
    <Page
      title="Calendar"
      scroll={false}
      actions={
        <IconButton
          icon={search ? X : SearchIcon}
          label={search ? 'Close search' : 'Search'}
          onPress={() => setSearch(search ? null : { text: '', ...NO_FILTERS })}
        />
      }
    >
      {search && <SearchBar search={search} onChange={setSearch} />}
      <MatchList result={result}>
        {search && (
          <SearchSummary
            search={search}
            count={dates?.length ?? null}
            onChange={setSearch}
            onRetry={error ? refetch : undefined}
          />
        )}
        <CalendarPages matches={matches} />
      </MatchList>
    </Page>
  );
}
