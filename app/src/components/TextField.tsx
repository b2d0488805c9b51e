import { Input } from 'heroui-native/input';
import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Field, type FieldProps } from './Field';

type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, aside, hint, error, className, ...input }: TextFieldProps) {
  return (
    <Field label={label} aside={aside} hint={hint} error={error}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={error !== undefined}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={twMerge(
          'text-[1rem] android:border-field-border',
          input.multiline && 'min-h-24 py-3',
          error !== undefined && 'border-danger android:border-danger',
          className,
        )}
        {...input}
      />
    </Field>
  );
}
