import type { ComponentProps } from 'react';
import { Controller } from 'react-hook-form';
import { TextField } from '@/components/TextField';
import type { ProductForm } from '../hooks/useProductForm';

interface FormTextProps extends ComponentProps<typeof TextField> {
  form: ProductForm;
  name: 'name' | 'brand' | 'barcode' | 'paoMonths';
}

export function FormText({ form, name, ...props }: FormTextProps) {
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          {...props}
        />
      )}
    />
  );
}
