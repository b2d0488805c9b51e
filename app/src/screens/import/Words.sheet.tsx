import { useState } from 'react';
import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { keyOf } from '@/domain/csv/cells';
import type { Word } from '@/domain/csv/tags';
import { TAG_NAMES, type Tag } from '@/domain/entry';

const MOST_SHOWN = 40;

interface WordsSheetProps {
  tag: Tag;
  words: readonly Word[];
  tags: ReadonlyMap<string, Tag | null>;
  onChange(key: string, tag: Tag | null): void;
  onClose(): void;
}

export function WordsSheet({ tag, words, tags, onChange, onClose }: WordsSheetProps) {
  const [search, setSearch] = useState('');
  const wanted = keyOf(search);
  const free = words.filter(({ key }) => (tags.get(key) ?? tag) === tag);
  const found = free.filter(({ key }) => key.includes(wanted));
  const isLong = free.length > MOST_SHOWN;

  return (
    <Sheet
      title={TAG_NAMES[tag]}
      tall={isLong}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {isLong && <SearchField label="Search words" value={search} onChangeText={setSearch} />}
      <ChipGroup label="Words in your file that stand for it">
        {found.slice(0, MOST_SHOWN).map(({ key, label }) => (
          <Chip
            key={key}
            role="checkbox"
            label={label}
            selected={tags.get(key) === tag}
            onPress={() => onChange(key, tags.get(key) ? null : tag)}
          />
        ))}
      </ChipGroup>
      {found.length === 0 && (
        <Text className="text-muted">
          {search ? 'No word matches.' : 'Every word already stands for another tag.'}
        </Text>
      )}
      {found.length > MOST_SHOWN && (
        <Text variant="caption">Search to find the other {found.length - MOST_SHOWN}.</Text>
      )}
    </Sheet>
  );
}
