import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { ListRow, ListSection } from '@/components/List';
import { counted } from '@/domain/format';
import { upcomingAlerts } from '@/domain/routine/expiry';
import { isInUse, type Product } from '@/domain/routine/product';
import { newReminder, type ReminderFields } from '@/domain/routine/reminder';
import { allotSlots, type Routine } from '@/domain/routine/reminder-slots';
import { PermissionBanner } from '@/features/reminders/PermissionBanner';
import { useClock } from '@/stores/clock';
import { ReminderSheet } from '../Reminder.sheet';
import { ReminderRow } from './ReminderRow';

export function ProductReminders({ routine, product }: { routine: Routine; product: Product }) {
  const [editing, edit] = useState<ReminderFields | null>(null);
  const hasAlerts = useClock((now) => upcomingAlerts(product, now).length > 0);
  const own = routine.reminders.filter(({ productId }) => productId === product.id);

  if (!isInUse(product)) {
    return own.length === 0 ? null : (
      <ListSection title="Reminders">
        <ListRow
          icon={BellOff}
          tone="muted"
          title={`${counted(own.length, 'reminder')} paused`}
          description="Kept in case you start it again"
        />
      </ListSection>
    );
  }

  const { leftOut } = allotSlots(routine);
  return (
    <>
      {(hasAlerts || own.some(({ enabled }) => enabled)) && <PermissionBanner />}
      <View>
        <ListSection title="Reminders">
          {own.map((reminder) => (
            <View key={reminder.id} className="border-t border-border">
              <ReminderRow reminder={reminder} leftOut={leftOut.includes(reminder)} onEdit={edit} />
            </View>
          ))}
          <ListRow icon={Plus} title="Add reminder" onPress={() => edit(newReminder(product.id))} />
        </ListSection>
        {editing && (
          <ReminderSheet routine={routine} initial={editing} onClose={() => edit(null)} />
        )}
      </View>
    </>
  );
}
