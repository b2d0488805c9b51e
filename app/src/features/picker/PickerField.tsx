import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Field, type FieldProps } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import type { PickerProps } from '@/ports/views';
import { useDevice } from '@/stores/context';

type PickerFieldProps = FieldProps &
  PickerProps & { /** Offers a button that removes the value. */ onClear?(): void };

/** The one date and time field. */
export function PickerField({ aside, hint, error, onClear, ...picker }: PickerFieldProps) {
  const { Picker } = useDevice().views;
  return (
    <Field label={picker.label} aside={aside} hint={hint} error={error}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Picker {...picker} />
        </View>
        {onClear && (
          <IconButton icon={X} label={`Remove ${picker.label.toLowerCase()}`} onPress={onClear} />
        )}
      </View>
    </Field>
  );
}
