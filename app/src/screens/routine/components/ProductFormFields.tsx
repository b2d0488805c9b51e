import Plus from 'lucide-react-native/icons/plus';
import { useFormState } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Heading } from '@/components/Text';
import { useToday } from '@/stores/clock';
import type { ProductForm } from '../hooks/useProductForm';
import { CategoryField } from './CategoryField';
import { FormDate } from './FormDate';
import { FormText } from './FormText';
import { PackFields } from './PackFields';

const PART = 'mt-1 border-t border-border pt-4';

/** Every field of a product. */
export function ProductFormFields({ form }: { form: ProductForm }) {
  const today = useToday();
  const { errors } = useFormState({ control: form.control });

  return (
    <>
      <FormText form={form} name="name" label="Name" placeholder="As it says on the pack" />
      <FormText form={form} name="brand" label="Brand" aside="Optional" autoCapitalize="words" />
      <CategoryField form={form} />

      <Heading className={PART}>In your routine</Heading>
      <FormDate form={form} name="startDate" />
      <FormDate
        form={form}
        name="endDate"
        whenEmpty={
          <Field label="No longer using it?" error={errors.endDate?.message}>
            <Chip
              role="button"
              icon={Plus}
              label="Add an end date"
              onPress={() => form.change({ endDate: today })}
              className="self-start"
            />
          </Field>
        }
      />

      <Heading className={PART}>The pack</Heading>
      <PackFields form={form} />
      <FormText form={form} name="barcode" label="Barcode" aside="Optional" inputMode="numeric" />
    </>
  );
}
