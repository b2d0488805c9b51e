import BellRing from 'lucide-react-native/icons/bell-ring';
import Pill from 'lucide-react-native/icons/pill';
import { View } from 'react-native';
import { ListSection, SwitchRow } from '@/components/List';
import { Notice } from '@/components/Notice';
import { allotSlots, WONT_FIT } from '@/domain/routine/reminder-slots';
import { PickerField } from '@/features/picker/PickerField';
import { useRoutine } from '@/stores/routine.store';
import { useSettings, useUpdateSettings } from '@/stores/settings.store';
import { PermissionBanner } from './PermissionBanner';
import { useAskForNotifications } from './useNotificationPermission';

const USUAL_TIME = '20:00';

export function RemindersSection() {
  const time = useSettings((settings) => settings.logReminderTime);
  const namesShown = useSettings((settings) => settings.medicationNamesShown);
  const update = useUpdateSettings();
  const ask = useAskForNotifications();

  function switchDaily(on: boolean) {
    update.mutate({ logReminderTime: on ? USUAL_TIME : null });
    if (on) void ask();
  }

  return (
    <ListSection title="Reminders">
      <SwitchRow
        icon={BellRing}
        title="Daily reminder to log"
        description="Once a day, at a time you choose"
        value={time !== null}
        onChange={switchDaily}
      />
      {time !== null && (
        <View className="gap-3 px-4 pb-4">
          <PickerField
            mode="time"
            label="Remind me at"
            value={time}
            onChange={(logReminderTime) => update.mutate({ logReminderTime })}
          />
          <NoRoomNotice />
          <PermissionBanner />
        </View>
      )}
      <SwitchRow
        icon={Pill}
        title="Show medication names"
        description="In notifications, which can be read on a locked phone"
        value={namesShown}
        onChange={(medicationNamesShown) => update.mutate({ medicationNamesShown })}
      />
    </ListSection>
  );
}

function NoRoomNotice() {
  const routine = useRoutine().data;
  return routine && !allotSlots(routine).hasRoomToLog ? (
    <Notice tone="warning" text={WONT_FIT} />
  ) : null;
}
