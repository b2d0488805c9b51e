import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { Segmented } from '@/components/Segmented';
import { isInUse, matchesSearch } from '@/domain/routine/product';
import { isRunningOut, type ShelfItem } from '@/domain/routine/shelf';
import { ProductList } from './ProductList';

const SCOPES = [
  { value: 'all', label: 'All' },
  { value: 'expiring', label: 'Expiring' },
  { value: 'stopped', label: 'Stopped' },
] as const;

const IN_SCOPE = {
  all: () => true,
  expiring: isRunningOut,
  stopped: ({ product }: ShelfItem) => !isInUse(product),
};

export function ProductSearch({ items }: { items: readonly ShelfItem[] }) {
  const [search, setSearch] = useState('');
  const [scope, setScope] = useState<keyof typeof IN_SCOPE>('all');

  function showAll() {
    setSearch('');
    setScope('all');
  }

  return (
    <ProductList
      items={items.filter((item) => IN_SCOPE[scope](item) && matchesSearch(item.product, search))}
      header={
        <View className="gap-3">
          <SearchField label="Name or brand" autoFocus value={search} onChangeText={setSearch} />
          <Segmented role="radio" label="Show" options={SCOPES} value={scope} onChange={setScope} />
        </View>
      }
      empty={
        <EmptyState
          icon={SearchX}
          tone="muted"
          title="No products match"
          text="Try another name or brand, or look at all of them."
          action={{ label: 'Show all products', variant: 'tertiary', onPress: showAll }}
        />
      }
    />
  );
}
