import { useForm, useWatch, type Control } from 'react-hook-form';
import { useConfirm } from '@/components/ask';
import { reminderFieldsSchema, type ReminderFields } from '@/domain/routine/reminder';
import { fits, type Routine } from '@/domain/routine/reminder-slots';
import { useAskForNotifications } from '@/features/reminders/useNotificationPermission';
import { schemaResolver } from '@/lib/schema-resolver';
import { useDevice } from '@/stores/context';
import { useDeleteReminder, useSaveReminder } from '@/stores/routine.store';
import { useOneAtATime } from './useOneAtATime';

export type ReminderControl = Control<ReminderFields>;

export function useReminderForm(routine: Routine, initial: ReminderFields, onDone: () => void) {
  const { system } = useDevice();
  const confirm = useConfirm();
  const askForNotifications = useAskForNotifications();
  const save = useSaveReminder({ inlineError: true });
  const remove = useDeleteReminder();
  const { control, formState, handleSubmit } = useForm({
    resolver: schemaResolver(reminderFieldsSchema),
    defaultValues: initial,
    mode: 'onChange',
  });
  const values = { ...initial, ...useWatch({ control }) };

  return {
    control,
    isDirty: formState.isDirty,
    product: routine.products.find(({ id }) => id === values.productId),
    fits: fits(routine, values),
    failure: save.error ?? remove.error,
    submit: useOneAtATime(
      handleSubmit(async (fields) => {
        await save.mutateAsync(fields);
        system.haptic('success');
        onDone();
        if (fields.enabled) await askForNotifications();
      }),
    ),
    remove: useOneAtATime(async () => {
      const sure = await confirm({
        title: 'Delete this reminder?',
        text: 'The product stays in your routine.',
        tone: 'danger',
        confirm: 'Delete',
      });
      if (!sure || initial.id === null) return;
      await remove.mutateAsync(initial.id);
      onDone();
    }),
  };
}
