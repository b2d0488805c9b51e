import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useThemeColor } from 'heroui-native/hooks';
import { Platform, Pressable, Text } from 'react-native';
import { dayOf, momentOf } from '@/domain/day';
import { createFormat } from '@/domain/format';
import type { PickerProps } from '@/ports/views';
import { system } from '../system';

function optionsFor({ mode, value, min, max, onChange }: PickerProps) {
  if (mode === 'time') {
    // Picked in UTC, where no clock change skips an hour.
    return {
      mode,
      timeZoneName: 'UTC',
      value: new Date(`2000-01-01T${value}:00Z`),
      onValueChange: (_: unknown, picked: Date) => onChange(picked.toISOString().slice(11, 16)),
    };
  }
  return {
    mode,
    value: momentOf(value),
    minimumDate: min ? momentOf(min, '00:00') : undefined,
    maximumDate: max ? momentOf(max, '23:59') : undefined,
    onValueChange: (_: unknown, picked: Date) => onChange(dayOf(picked)),
  };
}

/** Given no locale, it follows the phone's own, with its 24-hour switch. */
function CompactPicker(props: PickerProps) {
  return (
    <DateTimePicker
      {...optionsFor(props)}
      display="compact"
      accentColor={useThemeColor('accent')}
      accessibilityLabel={props.label}
    />
  );
}

function DialogPicker(props: PickerProps) {
  const locale = system.locale();
  const format = createFormat(locale);
  const text = props.mode === 'date' ? format.day(props.value) : format.time(props.value);
  const open = () =>
    DateTimePickerAndroid.open({
      ...optionsFor(props),
      is24Hour: locale.uses24HourClock,
      firstDayOfWeek: (locale.firstWeekday % 7) as AndroidNativeProps['firstDayOfWeek'],
    });

  return (
    <Pressable
      role="button"
      aria-label={`${props.label}, ${text}`}
      className="min-h-12 justify-center rounded-xl bg-default px-4 active:opacity-70"
      onPress={open}
    >
      <Text className="font-medium text-base text-foreground">{text}</Text>
    </Pressable>
  );
}

export const Picker = Platform.OS === 'ios' ? CompactPicker : DialogPicker;
