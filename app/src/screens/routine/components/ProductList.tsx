import { useMemo, type ReactElement } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { Heading } from '@/components/Text';
import { grouped, type ShelfItem } from '@/domain/routine/shelf';
import { ProductRow } from './ProductRow';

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

interface ProductListProps {
  items: readonly ShelfItem[];
  header: ReactElement;
  empty?: ReactElement;
}

/** Products by category. Only the rows near the screen are drawn, however many there are. */
export function ProductList({ items, header, empty }: ProductListProps) {
  const lines = useMemo(() => linesOf(items), [items]);
  return (
    <FlatList
      data={lines}
      renderItem={renderLine}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerClassName="grow p-4"
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
