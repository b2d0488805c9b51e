import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  RepeatFrequency,
  TriggerType,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { nextDelivery, type Repeat } from '@/domain/routine/delivery';
import type { LocalNotification } from '@/ports/notifications';

const CHANNEL_NAMES = { reminders: 'Reminders', expiry: 'Product expiry' };
const ICON = { smallIcon: 'notification_icon', color: '#0b7261' };

/** How long Android may hold back an inexact alarm. */
const LATENESS_MS = 60 * 60_000;

/** Our own description of a notification, which travels inside the system's. */
export function unpack(notification: Notification | undefined): LocalNotification | null {
  const packed = notification?.data?.scheduled;
  return typeof packed === 'string' ? (JSON.parse(packed) as LocalNotification) : null;
}

export async function listArmed(): Promise<LocalNotification[]> {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.flatMap(({ notification }) => unpack(notification) ?? []);
}

/**
 * iOS repeats the hour and minute of the moment that it is given, whatever its date. A delivery that
 * a clock change has pushed from 02:30 to 03:30 would stay there, so the one after it stands in.
 */
function typicalDelivery(repeat: Repeat, at: number): number {
  return new Date(at).toTimeString().startsWith(repeat.time) ? at : nextDelivery(repeat, at);
}

async function triggerFor({ at, repeat }: LocalNotification): Promise<TimestampTrigger> {
  const trigger: TimestampTrigger = { type: TriggerType.TIMESTAMP, timestamp: at };
  if (repeat) {
    trigger.repeatFrequency = repeat.weekday ? RepeatFrequency.WEEKLY : RepeatFrequency.DAILY;
  }
  if (Platform.OS === 'ios') {
    return repeat ? { ...trigger, timestamp: typicalDelivery(repeat, at) } : trigger;
  }
  // An exact alarm without its permission is dropped without an error.
  const { android } = await notifee.getNotificationSettings();
  const type =
    android.alarm === AndroidNotificationSetting.DISABLED
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  return { ...trigger, alarmManager: { type } };
}

export async function arm(notification: LocalNotification): Promise<void> {
  const { id, title, body, channel } = notification;
  await notifee.createChannel({
    id: channel,
    name: CHANNEL_NAMES[channel],
    importance: channel === 'reminders' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id,
      title: asText(title),
      body: asText(body),
      data: { scheduled: JSON.stringify(notification) },
      android: { ...ICON, channelId: channel, pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    await triggerFor(notification),
  );
}

/** Android reads a notification's words as HTML, and they can hold a product's name. */
function asText(words: string): string {
  if (Platform.OS === 'ios') return words;
  return words.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/**
 * Sets Android's alarms again from the wall clock. Left alone they repeat every 24 hours, through
 * clock changes and flights, and a force stop clears them while they stay listed.
 */
export async function rearmAll(): Promise<void> {
  for (const notification of await listArmed()) {
    const overdue = Date.now() - notification.at;
    // Moving an alarm that is only late would skip its delivery.
    if (overdue < 0 || overdue > LATENESS_MS) await rearm(notification);
  }
}

export async function rearmDelivered(id: string): Promise<void> {
  const notification = (await listArmed()).find((armed) => armed.id === id);
  if (notification?.repeat) await rearm(notification);
}

async function rearm(notification: LocalNotification): Promise<void> {
  const now = Date.now();
  const at = notification.repeat ? nextDelivery(notification.repeat, now) : notification.at;
  if (at > now) await arm({ ...notification, at });
}
