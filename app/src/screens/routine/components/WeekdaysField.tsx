import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { weekdayName, weekdaysText, weekFrom } from '@/domain/routine/reminder';
import { toggled } from '@/lib/toggled';
import { useDevice, useFormat } from '@/stores/context';
import type { ReminderControl } from '../hooks/useReminderForm';

/** The narrowest screen with room for seven chips that a thumb can hit. */
const ONE_ROW_WIDTH = 360;

export function WeekdaysField({ control }: { control: ReminderControl }) {
  const format = useFormat();
  const { firstWeekday } = useDevice().system.locale();
  const { width, fontScale } = useWindowDimensions();
  const inOneRow = width / Math.max(fontScale, 1) >= ONE_ROW_WIDTH;
  const {
    field: { value: weekdays, onChange },
    fieldState: { error },
  } = useController({ control, name: 'weekdays' });

  return (
    <Field label="Days" aside={weekdaysText(format, weekdays, firstWeekday)} error={error?.message}>
      <View
        role="group"
        aria-label="Days"
        className={`flex-row flex-wrap ${inOneRow ? 'justify-between gap-y-1.5' : 'gap-1.5'}`}
      >
        {weekFrom(firstWeekday).map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={weekdayName(format, weekday, 'weekdayShort')}
            spoken={weekdayName(format, weekday)}
            selected={weekdays.includes(weekday)}
            onPress={() => onChange(toggled(weekdays, weekday).sort())}
            className={inOneRow ? 'w-1/8 px-0' : 'min-w-1/5 grow px-1.5'}
          />
        ))}
      </View>
    </Field>
  );
}
