import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps } from 'react';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';

export function PasswordField(field: ComponentProps<typeof TextField>) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={shown ? 'Hide characters' : 'Show characters'}
          colour="muted"
          className="bg-transparent"
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
