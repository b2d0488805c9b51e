import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { counted } from '@/domain/format';
import { filterCount, NO_FILTERS, type Search } from '@/domain/search';
import { useMatches } from '@/stores/calendar.store';
import { useFilters } from './hooks/useFilters';

interface FiltersProps {
  search: Search;
  onChange(search: Search): void;
  onClose(): void;
}

/** Each choice applies at once, and the button counts what is left. */
export function FiltersSheet({ search, onChange, onClose }: FiltersProps) {
  const groups = useFilters(search);
  const result = useMatches(search).data;

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Reset"
            variant="tertiary"
            className="grow"
            disabled={filterCount(search) === 0}
            onPress={() => onChange({ ...search, ...NO_FILTERS })}
          />
          <Button
            label={result ? `Show ${counted(result.dates.length, 'day')}` : 'Done'}
            className="max-w-full grow-3"
            onPress={onClose}
          />
        </View>
      }
    >
      {groups.map(({ title, filters }) => (
        <ChipGroup key={title} label={title}>
          {filters.map(({ id, switched, ...chip }) => (
            <Chip key={id} role="checkbox" {...chip} onPress={() => onChange(switched)} />
          ))}
        </ChipGroup>
      ))}
    </Sheet>
  );
}
