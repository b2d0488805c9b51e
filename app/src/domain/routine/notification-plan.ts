import type { LocalNotification } from '@/ports/notifications';
import { counted } from '../format';
import { nextDelivery, type Repeat } from './delivery';
import { upcomingAlerts } from './expiry';
import { isInUse, type Product } from './product';
import type { Reminder } from './reminder';
import { allotSlots, PENDING_LIMIT, type Routine, type Slot } from './reminder-slots';

const NAMES_IN_TEXT = 5;

export interface NotificationPlan {
  notifications: LocalNotification[];
  /** For each reminder that is scheduled, the ids of the notifications that carry it. */
  carriers: Map<string, string[]>;
}

/** Everything that should be pending on the phone at `now`. */
export function planNotifications(routine: Routine, now: Date): NotificationPlan {
  const { slots, hasRoomToLog } = allotSlots(routine);
  const { logReminderTime } = routine.settings;
  const carriers = new Map<string, string[]>();

  const reminders = slots.map((slot) => {
    const notification = routineReminder(slot, routine, now);
    for (const { id } of slot.reminders) {
      carriers.set(id, [...(carriers.get(id) ?? []), notification.id]);
    }
    return notification;
  });
  if (logReminderTime && hasRoomToLog) reminders.push(logReminder(logReminderTime, now));

  const alerts = routine.products
    .filter(isInUse)
    .flatMap((product) => expiryAlerts(product, routine, now))
    .sort((one, other) => one.at - other.at);
  return { notifications: [...reminders, ...alerts].slice(0, PENDING_LIMIT), carriers };
}

/** A notification can be read on a locked phone. */
export function mayBeNamed({ category }: Product, { settings }: Routine): boolean {
  return category !== 'medication' || settings.medicationNamesShown;
}

function repeating({ time, weekday }: Repeat, now: Date) {
  const repeat = { time, weekday };
  return { channel: 'reminders', at: nextDelivery(repeat, now.getTime()), repeat } as const;
}

function routineReminder(slot: Slot<Reminder>, routine: Routine, now: Date): LocalNotification {
  const ids = new Set(slot.reminders.map(({ productId }) => productId));
  const [productId] = ids;
  const names = routine.products
    .filter((product) => ids.has(product.id) && mayBeNamed(product, routine))
    .slice(0, NAMES_IN_TEXT)
    .map(({ name }) => name);
  return {
    id: `reminder-${slot.time}-${slot.weekday ?? 'daily'}`,
    title: 'Time for your routine',
    body: dueText(names, ids.size - names.length),
    target: productId && ids.size === 1 ? { screen: 'product', productId } : { screen: 'today' },
    ...repeating(slot, now),
  };
}

function dueText(names: string[], unnamed: number): string {
  if (names.length === 0) return `You set a reminder for ${counted(unnamed, 'item')}.`;
  const named = names.join(', ');
  return unnamed === 0 ? named : `${named} and ${counted(unnamed, 'more item')}`;
}

function logReminder(time: string, now: Date): LocalNotification {
  return {
    id: 'log',
    title: 'Your daily entry',
    body: 'How is your skin today?',
    target: { screen: 'today' },
    ...repeating({ time, weekday: null }, now),
  };
}

function expiryAlerts(product: Product, routine: Routine, now: Date): LocalNotification[] {
  const name = mayBeNamed(product, routine) ? product.name : 'An item in your routine';
  return upcomingAlerts(product, now).map(({ daysBefore, at }) => {
    const when = daysBefore === 0 ? 'today' : `in ${daysBefore} days`;
    return {
      id: `expiry-${product.id}-${daysBefore}`,
      title: `Expires ${when}`,
      body: `${name} reaches the end of its period after opening ${when}.`,
      channel: 'expiry',
      target: { screen: 'product', productId: product.id },
      at,
      repeat: null,
    };
  });
}
