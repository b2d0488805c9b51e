import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListSection, SwitchRow } from '@/components/List';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import {
  DEFAULT_PERIOD_DAYS,
  periodDays,
  type PeriodFields,
  type PeriodLog,
} from '@/domain/cycle/period';
import type { Day } from '@/domain/day';
import { PickerField } from '@/features/picker/PickerField';
import { useToday } from '@/stores/clock';
import { usePeriodForm } from './hooks/usePeriodForm';

interface PeriodSheetProps {
  periods: readonly PeriodLog[];
  initial: PeriodFields;
  onClose(): void;
}

export function PeriodSheet({ periods, initial, onClose }: PeriodSheetProps) {
  const today = useToday();
  const { fields, ...form } = usePeriodForm(periods, initial, onClose);
  const usualEnd = periodDays(fields).to;

  const dateField = (name: 'startDate' | 'endDate', label: string, value: Day) => (
    <PickerField
      mode="date"
      label={label}
      value={value}
      max={value > today ? value : today}
      error={form.errorOf(name)}
      onChange={(day) => form.change({ [name]: day })}
    />
  );

  return (
    <Sheet
      title={initial.id === null ? 'Log period' : 'Edit period'}
      unsaved={form.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={form.failure} />
          <View className="flex-row items-center gap-2">
            {initial.id !== null && (
              <IconButton
                icon={Trash}
                label="Delete period"
                colour="danger"
                className="size-12"
                onPress={form.remove}
              />
            )}
            <Button
              label="Save period"
              className="flex-1"
              disabled={!form.canSave}
              onPress={form.submit}
            />
          </View>
        </>
      }
    >
      {dateField('startDate', 'Start date', fields.startDate)}
      <ListSection nested>
        <SwitchRow
          title="It has ended"
          description={
            fields.endDate === null
              ? `Until then it counts as ${DEFAULT_PERIOD_DAYS} days.`
              : undefined
          }
          value={fields.endDate !== null}
          onChange={(ended) =>
            form.change({ endDate: ended ? (usualEnd < today ? usualEnd : today) : null })
          }
        />
      </ListSection>
      {fields.endDate !== null && dateField('endDate', 'End date', fields.endDate)}
    </Sheet>
  );
}
