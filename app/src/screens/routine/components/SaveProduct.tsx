import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { ProductForm } from '../hooks/useProductForm';

/** A product sheet's footer. The field at fault may have scrolled out of view, so it says so too. */
export function SaveProduct({ form, label }: { form: ProductForm; label: string }) {
  return (
    <>
      <ErrorNotice error={form.failure} />
      {form.isRefused && (
        <Text variant="caption" className="text-center text-danger">
          Not saved yet. Check the marked fields.
        </Text>
      )}
      <Button label={label} onPress={form.submit} />
    </>
  );
}
