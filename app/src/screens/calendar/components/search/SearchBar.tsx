import { Input } from 'heroui-native/input';
import SearchIcon from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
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
  const type = (text: string) => onChange({ ...search, text });

  return (
    <View className="flex-row items-center gap-2 px-4 pt-3 pb-1">
      <View className="flex-1 justify-center">
        <Input
          aria-label="Search notes"
          placeholder="Search notes"
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          maxLength={NOTE_LIMIT}
          value={search.text}
          onChangeText={type}
          className="rounded-3xl px-11 text-[1rem] android:border-field-border"
        />
        <View className="pointer-events-none absolute left-4">
          <Icon icon={SearchIcon} size={18} colour="muted" />
        </View>
        {search.text !== '' && (
          <IconButton
            icon={X}
            label="Clear text"
            colour="muted"
            onPress={() => type('')}
            className="absolute right-0.5 bg-transparent"
          />
        )}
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
