import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { TIMES_LIMIT, unusedTime } from '@/domain/routine/reminder';
import { PickerField } from '@/features/picker/PickerField';
import type { ReminderControl } from '../hooks/useReminderForm';

export function TimesField({ control }: { control: ReminderControl }) {
  const { value: times, onChange } = useController({ control, name: 'times' }).field;
  const replace = (index: number, by: string[]) =>
    onChange(times.flatMap((time, position) => (position === index ? by : time)));

  return (
    <View className="gap-3">
      {times.map((time, index) => (
        <PickerField
          key={index}
          mode="time"
          label={times.length === 1 ? 'Time' : `Time ${index + 1}`}
          hint={times.indexOf(time) < index ? 'Listed twice, so it is kept once.' : undefined}
          value={time}
          onChange={(picked) => replace(index, [picked])}
          onClear={times.length > 1 ? () => replace(index, []) : undefined}
        />
      ))}
      {times.length < TIMES_LIMIT && (
        <Chip
          role="button"
          icon={Plus}
          label="Add a time"
          onPress={() => onChange([...times, unusedTime(times)])}
          className="self-start"
        />
      )}
    </View>
  );
}
