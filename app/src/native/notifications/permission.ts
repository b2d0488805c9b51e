import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Permission, PermissionState } from '@/ports/permission';

const ANDROID_13 = 33;

export function createNotificationPermission(): Permission {
  // From Android 13, "denied" is also the answer before the first prompt. Only asking tells which.
  let mayBeUnasked = Platform.OS === 'android' && Platform.Version >= ANDROID_13;

  function stateOf({ authorizationStatus }: NotificationSettings): PermissionState {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
    return mayBeUnasked ? 'unasked' : 'denied';
  }

  return {
    check: () => notifee.getNotificationSettings().then(stateOf),
    async request() {
      const settings = await notifee.requestPermission({ badge: false, carPlay: false });
      mayBeUnasked = false;
      return stateOf(settings);
    },
  };
}
