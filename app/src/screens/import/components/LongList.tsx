import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { ListSection } from '@/components/List';
import { Text } from '@/components/Text';

const MORE = 50;

interface LongListProps<Item> {
  title?: string;
  footnote?: string;
  nested?: boolean;
  items: readonly Item[];
  /** How many show at first. */
  first: number;
  children(item: Item): ReactNode;
}

/** A list that can run to thousands of rows, and draws more of them on request. */
export function LongList<Item>({ items, first, children, ...section }: LongListProps<Item>) {
  const [shown, setShown] = useState(first);
  const left = items.length - shown;
  if (items.length === 0) return null;
  return (
    <ListSection {...section}>
      {items.slice(0, shown).map((item) => children(item))}
      {left > 0 && (
        <Pressable
          role="button"
          onPress={() => setShown(shown + MORE)}
          className="min-h-12 items-center justify-center border-t border-border px-4 py-2 active:bg-default"
        >
          <Text variant="small" className="text-center font-semibold text-accent">
            {left > MORE ? `Show ${MORE} more of ${left}` : `Show ${left} more`}
          </Text>
        </Pressable>
      )}
    </ListSection>
  );
}
