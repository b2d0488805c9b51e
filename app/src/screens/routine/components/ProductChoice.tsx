import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { matchesSearch, type Product } from '@/domain/routine/product';
import type { ReminderControl } from '../hooks/useReminderForm';
import { ProductArt } from './ProductArt';

const LABEL = 'Product or medication';
const OFFERED_AT_ONCE = 12;

interface ProductChoiceProps {
  control: ReminderControl;
  products: readonly Product[];
}

export function ProductChoice({ control, products }: ProductChoiceProps) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'productId' });
  const [changing, setChanging] = useState(false);
  const [search, setSearch] = useState('');
  const chosen = products.find(({ id }) => id === value);

  if (chosen && !changing) {
    return (
      <Field label={LABEL}>
        <Pressable
          role="button"
          aria-label={`${chosen.name}, change product`}
          onPress={() => setChanging(true)}
          className="flex-row items-center gap-3 rounded-2xl bg-surface-secondary py-2 pr-4 pl-2 active:opacity-70"
        >
          <ProductArt category={chosen.category} size={40} />
          <Text variant="label" numberOfLines={2} className="flex-1">
            {chosen.name}
          </Text>
          <Icon icon={ChevronsUpDown} size={18} colour="muted" />
        </Pressable>
      </Field>
    );
  }

  const isLong = products.length > OFFERED_AT_ONCE;
  const matches = products.filter((product) => matchesSearch(product, search));
  const offered = matches.slice(0, OFFERED_AT_ONCE);
  return (
    <>
      {isLong && <SearchField label="Name or brand" value={search} onChangeText={setSearch} />}
      <Field
        label={LABEL}
        aside={isLong ? `${offered.length} of ${products.length}` : undefined}
        error={error?.message}
      >
        <View role="radiogroup" aria-label={LABEL} className="flex-row flex-wrap gap-2">
          {offered.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              selected={id === value}
              onPress={() => {
                onChange(id);
                setChanging(false);
              }}
            />
          ))}
        </View>
      </Field>
    </>
  );
}
