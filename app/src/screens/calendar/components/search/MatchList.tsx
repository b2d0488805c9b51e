import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { FlatList, View, type ListRenderItem } from 'react-native';
import type { Day } from '@/domain/day';
import type { SearchResult } from '@/domain/search';
import { LazyMatchRow, MatchRow } from './MatchRow';

const keyOf = (date: Day) => date;

interface MatchListProps {
  result: SearchResult | null;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function MatchList({ result, children }: MatchListProps) {
  const list = useRef<FlatList<Day>>(null);
  const search = result?.search;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);

  const renderRow = useCallback<ListRenderItem<Day>>(
    ({ item: date }) => {
      const text = result?.search.text ?? '';
      const day = result?.newest.find((newest) => newest.date === date);
      return day ? <MatchRow day={day} text={text} /> : <LazyMatchRow date={date} text={text} />;
    },
    [result],
  );

  return (
    <FlatList
      ref={list}
      testID="calendar-list"
      data={result?.dates}
      keyExtractor={keyOf}
      renderItem={renderRow}
      initialNumToRender={1}
      maxToRenderPerBatch={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="p-4"
      ListHeaderComponent={<View className="gap-4">{children}</View>}
    />
  );
}
