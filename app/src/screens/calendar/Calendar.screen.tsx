import SearchIcon from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '@/components/IconButton';
import { CycleButton } from '@/features/cycle/CycleButton';
import { Page } from '@/layouts/Page.layout';
import { CalendarBody } from './components/CalendarBody';
import { SearchBar } from './components/search/SearchBar';
import { useSearch } from './hooks/useSearch';

export function CalendarScreen() {
  const { search, change, start, close } = useSearch();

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
      <CalendarBody search={search} onChange={change} onClear={start} />
    </Page>
  );
}
