import KeyRound from 'lucide-react-native/icons/key-round';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { PASSWORD_MINIMUM, type NewPasswordFields } from '@/domain/backup';
import { PasswordField } from './PasswordField';

interface NewPasswordProps {
  form: UseFormReturn<NewPasswordFields>;
  onSubmit(): void;
}

export function NewPassword({ form, onSubmit }: NewPasswordProps) {
  const fields = [
    {
      name: 'password',
      label: 'Password',
      aside: `${PASSWORD_MINIMUM} characters or more`,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus('repeated'),
    },
    {
      name: 'repeated',
      label: 'Repeat password',
      returnKeyType: 'done',
      onSubmitEditing: () => onSubmit(),
    },
  ] as const;

  return (
    <Card>
      {fields.map(({ name, ...props }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          rules={{ deps: 'repeated' }}
          render={({ field, fieldState }) => (
            <PasswordField
              ref={field.ref}
              autoComplete="new-password"
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
              {...props}
            />
          )}
        />
      ))}
      <Notice
        tone="warning"
        icon={KeyRound}
        text="Keep this password safe. Nobody can reset it, and nothing else opens the backup."
      />
    </Card>
  );
}
