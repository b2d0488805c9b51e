import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { AppRegistry, AppState, Platform } from 'react-native';
import { nextDelivery } from '@/domain/routine/delivery';
import type { Notifications, NotificationTarget } from '@/ports/notifications';
import { createNotificationPermission } from './permission';
import { arm, listArmed, rearmAll, rearmDelivered, unpack } from './triggers';

/** Started by TimeZoneReceiver in modules/system-intents. */
const TIME_ZONE_TASK = 'TimeZoneChanged';

export function createNotifications(): Notifications {
  const isAndroid = Platform.OS === 'android';
  const listeners = new Set<(target: NotificationTarget) => void>();
  let unheardTap: Notification | undefined;
  // iOS reports the tap that launched the app as an ordinary press. Android has to be asked, once.
  let mustAskForLaunchTap = isAndroid;
  let lastChange = Promise.resolve();

  /** One change at a time, or re-arming could bring back a notification just cancelled. */
  const inTurn = (change: () => Promise<void>) => (lastChange = lastChange.then(change, change));
  /** If re-arming fails, the alarm that is set still repeats, and the next occasion tries again. */
  const quietly = (change: () => Promise<void>) => inTurn(change).catch(() => {});

  function reportTap(notification: Notification | undefined) {
    const target = unpack(notification)?.target;
    if (!target) return;
    unheardTap = listeners.size === 0 ? notification : undefined;
    listeners.forEach((listener) => listener(target));
  }

  async function onEvent({ type, detail: { notification } }: Event) {
    const id = notification?.id;
    if (type === EventType.PRESS) reportTap(notification);
    if (type === EventType.DELIVERED && isAndroid && id) await quietly(() => rearmDelivered(id));
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  if (isAndroid) {
    const onAppState = (state: string) => void (state === 'active' && quietly(rearmAll));
    AppRegistry.registerHeadlessTask(TIME_ZONE_TASK, () => () => quietly(rearmAll));
    AppState.addEventListener('change', onAppState);
    onAppState(AppState.currentState);
  }

  return {
    permission: createNotificationPermission(),

    async pending() {
      const armed = await listArmed();
      const now = Date.now();
      return armed.map((one) => (one.repeat ? { ...one, at: nextDelivery(one.repeat, now) } : one));
    },

    schedule: (notification) => inTurn(() => arm(notification)),

    async cancel(ids) {
      if (ids.length > 0) await inTurn(() => notifee.cancelAllNotifications(ids));
    },

    cancelAll: () => inTurn(() => notifee.cancelAllNotifications()),

    onOpen(listener) {
      listeners.add(listener);
      if (unheardTap) {
        reportTap(unheardTap);
      } else if (mustAskForLaunchTap) {
        void notifee.getInitialNotification().then((launch) => reportTap(launch?.notification));
      }
      mustAskForLaunchTap = false;
      return () => void listeners.delete(listener);
    },
  };
}
