import Bell from 'lucide-react-native/icons/bell';
import { Controller } from 'react-hook-form';
import { Button } from '@/components/Button';
import { ListSection, SwitchRow } from '@/components/List';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { mayBeNamed } from '@/domain/routine/notification-plan';
import { isInUse } from '@/domain/routine/product';
import type { ReminderFields } from '@/domain/routine/reminder';
import { ROOM_RULE, WONT_FIT, type Routine } from '@/domain/routine/reminder-slots';
import { PermissionBanner } from '@/features/reminders/PermissionBanner';
import { ProductChoice } from './components/ProductChoice';
import { TimesField } from './components/TimesField';
import { WeekdaysField } from './components/WeekdaysField';
import { useReminderForm } from './hooks/useReminderForm';

interface ReminderSheetProps {
  routine: Routine;
  initial: ReminderFields;
  onClose(): void;
}

export function ReminderSheet({ routine, initial, onClose }: ReminderSheetProps) {
  const { control, product, ...form } = useReminderForm(routine, initial, onClose);
  const naming =
    product &&
    (mayBeNamed(product, routine)
      ? 'The notification shows its name'
      : 'The notification doesn’t name it');

  return (
    <Sheet
      tall
      title={initial.id === null ? 'New reminder' : 'Edit reminder'}
      unsaved={form.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={form.failure} />
          {!form.fits && <Notice tone="warning" text={WONT_FIT} />}
          <Button label="Save reminder" disabled={!form.fits} onPress={form.submit} />
        </>
      }
    >
      <PermissionBanner />
      <ProductChoice control={control} products={routine.products.filter(isInUse)} />
      <TimesField control={control} />
      <WeekdaysField control={control} />
      {!form.fits && <Text variant="caption">{ROOM_RULE}</Text>}
      <ListSection nested>
        <Controller
          control={control}
          name="enabled"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              icon={Bell}
              title="Remind me"
              description={naming}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </ListSection>
      {initial.id !== null && (
        <Button label="Delete reminder" variant="danger-soft" onPress={form.remove} />
      )}
    </Sheet>
  );
}
