import type { Settings } from '../settings';
import type { Repeat } from './delivery';
import { isInUse, type Product } from './product';
import { WEEKDAYS, type Reminder, type ReminderFields } from './reminder';

/** What Android keeps pending for one app. iOS keeps 64. */
export const PENDING_LIMIT = 50;
/** Leaves room for the nearest expiry alerts. */
const REMINDER_LIMIT = 44;

export const WONT_FIT = 'This reminder won’t fit. Use fewer times or days, or switch another off.';
export const ROOM_RULE = `Your phone has room for ${REMINDER_LIMIT} repeating notifications. A time takes one if it has the same products every day, and otherwise one for each of its days.`;

/** Everything that notifications are planned from. */
export interface Routine<Entry = Reminder> {
  products: readonly Product[];
  /** Oldest first. */
  reminders: readonly Entry[];
  settings: Pick<Settings, 'logReminderTime' | 'medicationNamesShown'>;
}

/** One repeating notification, for every reminder that is due at its moment. */
export interface Slot<Entry> extends Repeat {
  reminders: Entry[];
}

const productCount = (reminders: readonly ReminderFields[]) =>
  new Set(reminders.map(({ productId }) => productId)).size;

/** One daily slot if every day has the same products, otherwise one for each day that has any. */
function slotsAt<Entry extends ReminderFields>(time: string, reminders: Entry[]): Slot<Entry>[] {
  const weekly = WEEKDAYS.map((weekday) => ({
    time,
    weekday,
    reminders: reminders.filter(({ weekdays }) => weekdays.includes(weekday)),
  }));
  const all = productCount(reminders);
  return weekly.every((slot) => productCount(slot.reminders) === all)
    ? [{ time, weekday: null, reminders }]
    : weekly.filter((slot) => slot.reminders.length > 0);
}

function slotsOf<Entry extends ReminderFields>(reminders: readonly Entry[]): Slot<Entry>[] {
  return [...new Set(reminders.flatMap(({ times }) => times))].sort().flatMap((time) =>
    slotsAt(
      time,
      reminders.filter(({ times }) => times.includes(time)),
    ),
  );
}

/** The reminders that are switched on, for products in use. */
export function liveReminders<Entry extends ReminderFields>(routine: Routine<Entry>): Entry[] {
  const inUse = new Set(routine.products.filter(isInUse).map(({ id }) => id));
  return routine.reminders.filter(({ enabled, productId }) => enabled && inUse.has(productId));
}

/** Shares out the room on the phone. A reminder fits whole or not at all, older ones first. */
export function allotSlots(routine: Routine) {
  const live = liveReminders(routine);
  let slots = slotsOf(live);
  const leftOut: Reminder[] = [];
  if (slots.length > REMINDER_LIMIT) {
    const kept: Reminder[] = [];
    for (const reminder of live) {
      (slotsOf([...kept, reminder]).length <= REMINDER_LIMIT ? kept : leftOut).push(reminder);
    }
    slots = slotsOf(kept);
  }
  return { slots, leftOut, hasRoomToLog: slots.length < REMINDER_LIMIT };
}

function roomNeeded(routine: Routine<ReminderFields>): number {
  return slotsOf(liveReminders(routine)).length + (routine.settings.logReminderTime ? 1 : 0);
}

/** Whether the reminder can be saved without pushing any out. Switching one off always can. */
export function fits(routine: Routine, changed: ReminderFields): boolean {
  if (!changed.enabled) return true;
  const reminders = [...routine.reminders.filter(({ id }) => id !== changed.id), changed];
  const needed = roomNeeded({ ...routine, reminders });
  return needed <= REMINDER_LIMIT || needed < roomNeeded(routine);
}
