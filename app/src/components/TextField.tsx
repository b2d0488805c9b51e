import { Input } from 'heroui-native/input';
import type { ReactNode, Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Field, type FieldProps } from './Field';

interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** An icon button inside the field's end. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  aside,
  hint,
  error,
  trailing,
  className,
  ...input
}: TextFieldProps) {
  return (
    <Field label={label} aside={aside} hint={hint} error={error}>
      <View className="justify-center">
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          isInvalid={error !== undefined}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={twMerge(
            'text-[1rem] android:border-field-border',
            input.multiline && 'min-h-24 py-3',
            error !== undefined && 'border-danger android:border-danger',
            trailing !== undefined && 'pr-12',
            className,
          )}
          {...input}
        />
        {trailing !== undefined && <View className="absolute right-1">{trailing}</View>}
      </View>
    </Field>
  );
}
