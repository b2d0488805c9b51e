import { useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { Text } from '@/components/Text';
import type { Reminder } from '@/domain/routine/reminder';
import { allotSlots, type Routine } from '@/domain/routine/reminder-slots';
import { PermissionBanner } from '@/features/reminders/PermissionBanner';
import { cardSlice } from './card-slice';
import { ReminderRow } from './ReminderRow';

interface ReminderListProps {
  routine: Routine;
  reminders: readonly Reminder[];
  onEdit(reminder: Reminder): void;
}

export function ReminderList({ routine, reminders, onEdit }: ReminderListProps) {
  const { leftOut } = useMemo(() => allotSlots(routine), [routine]);
  return (
    <FlatList
      data={reminders}
      windowSize={7}
      contentContainerClassName="p-4"
      ListHeaderComponent={
        <View className="gap-4 pb-2">
          <PermissionBanner />
          <Text variant="small" className="px-2 text-muted">
            Reminders at the same time arrive as one notification.
          </Text>
        </View>
      }
      renderItem={({ item, index }) => (
        <View className={cardSlice(index === 0, index === reminders.length - 1)}>
          <ReminderRow
            reminder={item}
            product={routine.products.find(({ id }) => id === item.productId)}
            leftOut={leftOut.includes(item)}
            onEdit={onEdit}
          />
        </View>
      )}
    />
  );
}
