import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Droplets from 'lucide-react-native/icons/droplets';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { ListRow, ListSection } from '@/components/List';
import { Overview } from '@/components/Overview';
import { counted } from '@/domain/format';
import type { Expiry } from '@/domain/routine/expiry';
import { isInUse } from '@/domain/routine/product';
import { nextReminderText } from '@/domain/routine/reminder';
import { allotSlots, type Routine } from '@/domain/routine/reminder-slots';
import type { ShelfItem } from '@/domain/routine/shelf';
import { PermissionBanner } from '@/features/reminders/PermissionBanner';
import { useClock } from '@/stores/clock';
import { useFormat } from '@/stores/context';

interface RoutineOverviewProps {
  routine: Routine;
  items: readonly ShelfItem[];
}

export const RoutineOverview = memo(function RoutineOverview(props: RoutineOverviewProps) {
  const { routine, items } = props;
  const navigation = useNavigation();
  const format = useFormat();
  const { slots, leftOut } = useMemo(() => allotSlots(routine), [routine]);
  const next = useClock((now) => nextReminderText(format, slots, now));

  const inUse = items.filter(({ product }) => isInUse(product));
  const hasAlerts = inUse.some(({ expiry }) => expiry && expiry.daysLeft > 0);
  function packs(state: Expiry['state'], tone: 'warning' | 'danger') {
    const { length } = inUse.filter(({ expiry }) => expiry?.state === state);
    return { value: String(length), tone: length > 0 ? tone : 'muted' } as const;
  }

  return (
    <View className="gap-4">
      <ListSection>
        <View className="px-2 py-4">
          <Overview
            items={[
              { icon: Droplets, label: 'In use', value: String(inUse.length) },
              { icon: Hourglass, label: 'Expiring', ...packs('expiring', 'warning') },
              { icon: CircleAlert, label: 'Expired', ...packs('expired', 'danger') },
            ]}
          />
        </View>
        <ListRow
          icon={Bell}
          tone={leftOut.length > 0 ? 'warning' : 'accent'}
          title="Reminders"
          description={
            leftOut.length > 0
              ? `No room on this phone for ${counted(leftOut.length, 'reminder')}`
              : next
          }
          onPress={() => navigation.navigate('Reminders')}
        />
      </ListSection>
      {(slots.length > 0 || hasAlerts) && <PermissionBanner />}
    </View>
  );
});
