import X from 'lucide-react-native/icons/x';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import type { Search } from '@/domain/search';
import { useFilters } from '../../hooks/useFilters';

interface ActiveFiltersProps {
  search: Search;
  onChange(search: Search): void;
}

export function ActiveFilters({ search, onChange }: ActiveFiltersProps) {
  const active = useFilters(search)
    .flatMap(({ filters }) => filters)
    .filter(({ selected }) => selected);
  if (active.length === 0) return null;

  return (
    <View className="-mt-4 -mb-2 flex-row flex-wrap gap-x-2">
      {active.map(({ id, label, switched }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Remove filter ${label}`}
          onPress={() => onChange(switched)}
          className="min-h-11 max-w-full justify-center py-1 active:opacity-60"
        >
          <Badge tone="accent" icon={X} label={label} />
        </Pressable>
      ))}
    </View>
  );
}
