import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Pressable, View } from 'react-native';
import { IconWell } from '@/components/Icon';
import { SwitchMark } from '@/components/List';
import { Text } from '@/components/Text';
import type { Product } from '@/domain/routine/product';
import { weekdaysText, type Reminder } from '@/domain/routine/reminder';
import { useAskForNotifications } from '@/features/reminders/useNotificationPermission';
import { useDevice, useFormat } from '@/stores/context';
import { useSaveReminder } from '@/stores/routine.store';
import { ProductArt } from './ProductArt';

interface ReminderRowProps {
  reminder: Reminder;
  /** Named in the row, where the page isn't about one product. */
  product?: Product;
  /** The phone has no room for it. */
  leftOut: boolean;
  onEdit(reminder: Reminder): void;
}

/** Two controls side by side: the row opens the editor, and the switch acts at once. */
export function ReminderRow({ reminder, product, leftOut, onEdit }: ReminderRowProps) {
  const format = useFormat();
  const { firstWeekday } = useDevice().system.locale();
  const save = useSaveReminder();
  const askForNotifications = useAskForNotifications();

  const { enabled } = reminder;
  const times = reminder.times.map(format.time).join(', ');
  const days = weekdaysText(format, reminder.weekdays, firstWeekday);
  const name = `${product ? `for ${product.name} ` : ''}at ${times}, ${days}`;

  function toggle() {
    save.mutate({ ...reminder, enabled: !enabled });
    if (!enabled) void askForNotifications();
  }

  return (
    <View className="flex-row">
      <Pressable
        role="button"
        aria-label={`Edit reminder ${name}`}
        onPress={() => onEdit(reminder)}
        className="min-h-15 flex-1 flex-row items-center gap-3 py-3 pl-4 active:opacity-60"
      >
        {product ? (
          <ProductArt category={product.category} size={44} faded={!enabled} />
        ) : (
          <IconWell icon={enabled ? Bell : BellOff} tone={enabled ? 'accent' : 'muted'} />
        )}
        <View className="flex-1">
          <Text className={`font-semibold tabular-nums ${enabled ? '' : 'text-muted'}`}>
            {times}
          </Text>
          {product && (
            <Text variant="small" numberOfLines={2}>
              {product.name}
            </Text>
          )}
          <Text variant="small" className="text-muted">
            {days}
          </Text>
          {leftOut && (
            <Text variant="small" className="font-medium text-warning">
              Not scheduled: no room on this phone
            </Text>
          )}
        </View>
      </Pressable>
      <Pressable
        role="switch"
        aria-label={`Reminder ${name}`}
        aria-checked={enabled}
        onPress={toggle}
        className="justify-center px-4 active:opacity-60"
      >
        <SwitchMark value={enabled} />
      </Pressable>
    </View>
  );
}
