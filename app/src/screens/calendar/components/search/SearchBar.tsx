import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { NOTE_LIMIT } from '@/domain/entry';
import { filterCount, type Search } from '@/domain/search';
import { FiltersSheet } from '../../Filters.sheet';

interface SearchBarProps {
  search: Search;
  onChange(search: Search): void;
}

export function SearchBar({ search, onChange }: SearchBarProps) {
  const [filtering, setFiltering] = useState(false);
  const count = filterCount(search);

  return (
    <View className="flex-row items-center gap-2 px-4 pt-3 pb-1">
      <View className="flex-1">
        <SearchField
          label="Search notes"
          autoFocus
          maxLength={NOTE_LIMIT}
          value={search.text}
          onChangeText={(text) => onChange({ ...search, text })}
        />
      </View>
      <IconButton
        icon={SlidersHorizontal}
        label={count > 0 ? `Filters, ${count} on` : 'Filters'}
        colour={count > 0 ? 'accent-foreground' : 'foreground'}
        className={count > 0 ? 'bg-accent' : undefined}
        onPress={() => {
          Keyboard.dismiss();
          setFiltering(true);
        }}
      />
      {filtering && (
        <FiltersSheet search={search} onChange={onChange} onClose={() => setFiltering(false)} />
      )}
    </View>
  );
}
