import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { FlatList, View, type ListRenderItem } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Heading } from '@/components/Text';
import type { Routine } from '@/domain/reminder-slots';
import { grouped, shelfOf, type ShelfItem } from '@/domain/shelf';
import { useToday } from '@/stores/clock';
import { useShelfFilter } from '../hooks/useShelfFilter';
import { ProductRow } from './ProductRow';
import { RoutineOverview } from './RoutineOverview';
import { ShelfFilters } from './ShelfFilters';

type Line = { key: string } & (
  { title: string } | { item: ShelfItem; first: boolean; last: boolean }
);

function linesOf(shown: readonly ShelfItem[]): Line[] {
  return grouped(shown).flatMap(({ title, items }) => [
    { key: title, title },
    ...items.map((item, index) => ({
      key: item.product.id,
      item,
      first: index === 0,
      last: index === items.length - 1,
    })),
  ]);
}

const renderLine: ListRenderItem<Line> = ({ item: line }) =>
  'title' in line ? (
    <Heading variant="small" className="px-2 pt-4 pb-2 font-medium text-muted">
      {line.title}
    </Heading>
  ) : (
    <ProductRow item={line.item} first={line.first} last={line.last} />
  );

/** The products by category. Only the rows near the screen are drawn, however many there are. */
export function Shelf({ routine }: { routine: Routine }) {
  const today = useToday();
  const items = useMemo(() => shelfOf(routine, today), [routine, today]);
  const filter = useShelfFilter(items);
  const lines = useMemo(() => linesOf(filter.shown), [filter.shown]);

  return (
    <FlatList
      data={lines}
      renderItem={renderLine}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow p-4"
      ListHeaderComponent={
        <View className="gap-4">
          <RoutineOverview routine={routine} items={items} />
          {filter.isOffered && <ShelfFilters filter={filter} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          tone="muted"
          title="No products match"
          text="Try another name or brand, or look at all of them."
          action={{ label: 'Show all products', variant: 'tertiary', onPress: filter.clear }}
        />
      }
    />
  );
}
