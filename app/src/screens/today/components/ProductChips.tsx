import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipGroup } from '@/components/Chip';
import type { Product } from '@/domain/routine/product';
import { toggled } from '@/lib/toggled';
import type { EntryForm } from '../hooks/useEntryForm';

/** Past this many, the chips would bury the form and slow every keystroke. */
const MOST_SHOWN = 16;
const SHOWN_WHEN_FOLDED = 10;

interface ProductChipsProps {
  /** Oldest first. */
  products: readonly Product[];
  control: EntryForm['control'];
}

/** A long routine shows its newest products, and the rest on request. */
export const ProductChips = memo(function ProductChips({ products, control }: ProductChipsProps) {
  const { value: selected, onChange } = useController({ control, name: 'productIds' }).field;
  const [unfolded, setUnfolded] = useState(false);
  const cut = unfolded || products.length <= MOST_SHOWN ? 0 : products.length - SHOWN_WHEN_FOLDED;
  const ticked = products.slice(0, cut).filter(({ id }) => selected.includes(id));

  return (
    <ChipGroup label="Products">
      {products.slice(cut).map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          icon={Plus}
          label={name}
          selected={selected.includes(id)}
          onPress={() => onChange(toggled(selected, id))}
        />
      ))}
      {cut > 0 && (
        <Chip
          role="button"
          icon={ChevronDown}
          label={`${cut} more, ${ticked.length} ticked`}
          onPress={() => setUnfolded(true)}
        />
      )}
    </ChipGroup>
  );
});
