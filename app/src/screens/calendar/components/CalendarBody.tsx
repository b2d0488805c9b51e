import { Loaded } from '@/components/Loaded';
import type { Search } from '@/domain/search';
import { useMatches } from '@/stores/calendar.store';
import { CalendarViews } from './CalendarViews';
import { ActiveFilters } from './search/ActiveFilters';
import { ListHeading } from './search/ListHeading';
import { MatchList } from './search/MatchList';

interface CalendarBodyProps {
  search: Search | null;
  onChange(search: Search): void;
  onClear(): void;
}

/** The grid and, during a search, the matches under it. */
export function CalendarBody({ search, onChange, onClear }: CalendarBodyProps) {
  const query = useMatches(search);
  const result = (search && query.data) ?? null;

  return (
    <MatchList result={result}>
      {search && <ActiveFilters search={search} onChange={onChange} />}
      <CalendarViews searching={search !== null} result={result} />
      {search && (
        <Loaded query={query}>
          {() => <ListHeading count={result?.dates.length} onClear={onClear} />}
        </Loaded>
      )}
    </MatchList>
  );
}
