import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { PickerField } from '@/features/picker/PickerField';
import { useToday } from '@/stores/clock';
import type { ProductForm } from '../hooks/useProductForm';

const LABELS = { startDate: 'Start date', endDate: 'End date', openedDate: 'Opened date' };

interface FormDateProps {
  form: ProductForm;
  name: keyof typeof LABELS;
  /** Shown while there is no date. With it, the date can be removed. */
  whenEmpty?: ReactNode;
}

export function FormDate({ form, name, whenEmpty }: FormDateProps) {
  const today = useToday();
  const {
    field: { value },
    fieldState: { error },
  } = useController({ control: form.control, name });

  if (value === null) return whenEmpty;
  return (
    <PickerField
      mode="date"
      label={LABELS[name]}
      value={value}
      max={value > today ? value : today}
      error={error?.message}
      onChange={(day) => form.change({ [name]: day })}
      onClear={whenEmpty === undefined ? undefined : () => form.change({ [name]: null })}
    />
  );
}
