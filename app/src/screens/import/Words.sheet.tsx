import { useState } from 'react';
import { Button } from '@/components/Button';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { keyOf } from '@/domain/csv/cells';
import type { CountedWord } from '@/domain/csv/tags';
import { TAG_NAMES, type Tag } from '@/domain/entry';
import { counted } from '@/domain/format';
import { ChoiceRow } from './components/ChoiceRow';
import { LongList } from './components/LongList';

interface WordsSheetProps {
  tag: Tag;
  words: readonly CountedWord[];
  tags: ReadonlyMap<string, Tag | null>;
  onChange(key: string, tag: Tag | null): void;
  onClose(): void;
}

export function WordsSheet({ tag, words, tags, onChange, onClose }: WordsSheetProps) {
  const [search, setSearch] = useState('');
  const wanted = keyOf(search);
  const free = words.filter(({ key }) => (tags.get(key) ?? tag) === tag);
  const found = free.filter(({ key }) => key.includes(wanted));

  return (
    <Sheet
      title={`Words for ${TAG_NAMES[tag]}`}
      tall
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SearchField label="Search words" value={search} onChangeText={setSearch} />
      <LongList nested items={found} first={30}>
        {({ key, label, rows }) => (
          <ChoiceRow
            key={key}
            role="checkbox"
            title={label}
            description={counted(rows, 'row')}
            selected={tags.get(key) === tag}
            onPress={() => onChange(key, tags.get(key) ? null : tag)}
          />
        )}
      </LongList>
      {found.length === 0 && (
        <Text className="py-8 text-center text-muted">
          {search ? 'No word matches.' : 'Every word already stands for another tag.'}
        </Text>
      )}
    </Sheet>
  );
}
