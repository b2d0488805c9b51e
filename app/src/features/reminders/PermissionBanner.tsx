import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Notice } from '@/components/Notice';
import { useDevice } from '@/stores/context';
import { useAskForNotifications, useNotificationPermission } from './useNotificationPermission';

/** Says so for as long as the phone wouldn't show a notification. */
export function PermissionBanner() {
  const { system } = useDevice();
  const state = useNotificationPermission();
  const ask = useAskForNotifications();

  if (state === 'denied') {
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        text="Notifications are off for Skin Diary, so reminders and expiry alerts won’t appear."
        action={{ label: 'Open settings', onPress: () => void system.openSettings() }}
      />
    );
  }
  return state === 'unasked' ? (
    <Notice
      icon={Bell}
      text="Reminders and expiry alerts need your permission to appear."
      action={{ label: 'Allow notifications', onPress: ask }}
    />
  ) : null;
}
