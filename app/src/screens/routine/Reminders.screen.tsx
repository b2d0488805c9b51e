import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { isInUse } from '@/domain/routine/product';
import { newReminder, type ReminderFields } from '@/domain/routine/reminder';
import { remindersByTime } from '@/domain/routine/shelf';
import { Page } from '@/layouts/Page.layout';
import { useRoutine } from '@/stores/routine.store';
import { ReminderList } from './components/ReminderList';
import { ReminderSheet } from './Reminder.sheet';

export function RemindersScreen() {
  const navigation = useNavigation();
  const query = useRoutine();
  const [editing, edit] = useState<ReminderFields | null>(null);
  const reminders = query.data ? remindersByTime(query.data) : [];
  const isEmpty = reminders.length === 0;

  const add = { icon: Plus, label: 'Add reminder', onPress: () => edit(newReminder()) };
  const toRoutine = {
    label: 'Go to Routine',
    onPress: () => navigation.navigate('Tabs', { screen: 'Routine' }, { pop: true }),
  };
  const invitation = query.data?.products.some(isInUse)
    ? { text: 'Choose a product or medication, the times of day and the weekdays.', action: add }
    : {
        text: 'A reminder belongs to a product in use. Add or start one first.',
        action: toRoutine,
      };

  return (
    <>
      <Page title="Reminders" scroll={isEmpty} footer={!isEmpty && <Button {...add} />}>
        <Loaded query={query}>
          {(routine) =>
            isEmpty ? (
              <EmptyState icon={Bell} title="No reminders yet" {...invitation} />
            ) : (
              <ReminderList routine={routine} reminders={reminders} onEdit={edit} />
            )
          }
        </Loaded>
      </Page>
      {editing && query.data && (
        <ReminderSheet routine={query.data} initial={editing} onClose={() => edit(null)} />
      )}
    </>
  );
}
