import { View } from 'react-native';
import { Segmented } from '@/components/Segmented';
import { TextField } from '@/components/TextField';
import type { ShelfFilter } from '../hooks/useShelfFilter';

const SCOPES = [
  { value: 'all', label: 'All' },
  { value: 'expiring', label: 'Expiring' },
  { value: 'stopped', label: 'Stopped' },
] as const;

export function ShelfFilters({ filter }: { filter: ShelfFilter }) {
  return (
    <View className="gap-2">
      <TextField
        label="Search products"
        placeholder="Name or brand"
        returnKeyType="search"
        clearButtonMode="while-editing"
        autoCorrect={false}
        value={filter.search}
        onChangeText={(search) => filter.change({ search })}
      />
      <Segmented
        role="radio"
        label="Show"
        options={SCOPES}
        value={filter.scope}
        onChange={(scope) => filter.change({ scope })}
      />
    </View>
  );
}
