import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { weekdayName, weekdaysText, weekFrom } from '@/domain/routine/reminder';
import { toggled } from '@/lib/toggled';
import { useDevice, useFormat } from '@/stores/context';
import type { ReminderControl } from '../hooks/useReminderForm';

export function WeekdaysField({ control }: { control: ReminderControl }) {
  const format = useFormat();
  const { firstWeekday } = useDevice().system.locale();
  const {
    field: { value: weekdays, onChange },
    fieldState: { error },
  } = useController({ control, name: 'weekdays' });

  return (
    <Field label="Days" aside={weekdaysText(format, weekdays, firstWeekday)} error={error?.message}>
      <View role="group" aria-label="Days" className="flex-row flex-wrap gap-1.5">
        {weekFrom(firstWeekday).map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={weekdayName(format, weekday, 'weekdayShort')}
            spoken={weekdayName(format, weekday)}
            selected={weekdays.includes(weekday)}
            onPress={() => onChange(toggled(weekdays, weekday).sort())}
            className="px-1.5"
          />
        ))}
      </View>
    </Field>
  );
}
