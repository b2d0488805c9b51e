import { Input } from 'heroui-native/input';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
  maxLength?: number;
}

export function SearchField({ label, ...input }: SearchFieldProps) {
  return (
    <View className="justify-center">
      <Input
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className="rounded-3xl px-11 text-[1rem] android:border-field-border"
        {...input}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon icon={Search} size={18} colour="muted" />
      </View>
      {input.value !== '' && (
        <IconButton
          icon={X}
          label="Clear text"
          colour="muted"
          onPress={() => input.onChangeText('')}
          className="absolute right-0.5 bg-transparent"
        />
      )}
    </View>
  );
}
