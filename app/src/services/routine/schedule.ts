import { Problem } from '@/domain/problem';
import { planNotifications } from '@/domain/routine/notification-plan';
import type { LocalNotification, Notifications } from '@/ports/notifications';
import type { Subject } from '@/storage/diary';
import { putNotificationIds, readRoutine } from '@/storage/queries/reminders';
import { createQueue } from '@/storage/queue';
import type { Session } from '../session';

const PLANNED_FROM: readonly Subject[] = ['products', 'reminders', 'settings'];

/** Shared by all sessions, so that a run for a replaced diary ends before the new diary's begins. */
const inTurn = createQueue();

/** Makes what is pending on the phone equal the plan. It touches only what differs. */
export function reconcileSchedule(session: Session): Promise<void> {
  return inTurn(() => reconcile(session));
}

/** Calls `listener` after each write that can change the plan. Returns the unsubscribe function. */
export function onPlanChange({ diary }: Session, listener: () => void): () => void {
  return diary.onChange((changed) => {
    if (changed.some((subject) => PLANNED_FROM.includes(subject))) listener();
  });
}

async function reconcile(session: Session): Promise<void> {
  const { device, diary } = session;
  const routine = await diary.read(readRoutine);
  const { notifications, carriers } = planNotifications(routine, new Date());
  const refused = await makePending(device.notifications, notifications);
  // The phone refuses a moment that has passed since the plan was made.
  if (refused.some(({ at }) => at <= Date.now())) return reconcile(session);

  const outdated = routine.reminders.filter(
    ({ id, notificationIds }) => notificationIds.join() !== (carriers.get(id) ?? []).join(),
  );
  if (outdated.length > 0) {
    await diary.write([], async (db) => {
      for (const { id } of outdated) await putNotificationIds(db, id, carriers.get(id) ?? []);
    });
  }
  // Without the permission a refusal is expected, and the screens already say so.
  if (refused.length > 0 && (await device.notifications.permission.check()) === 'granted') {
    throw new Problem(
      'Your phone didn’t accept every reminder. Skin Diary tries again each time you open it.',
    );
  }
}

const essence = ({ id, title, body, channel, target, at, repeat }: LocalNotification) =>
  JSON.stringify([id, title, body, channel, target, at, repeat]);

/** Returns the ones that the phone refused. */
async function makePending(phone: Notifications, planned: readonly LocalNotification[]) {
  const pending = await phone.pending();
  const wanted = new Set(planned.map(({ id }) => id));
  const orphans = pending.map(({ id }) => id).filter((id) => !wanted.has(id));
  // Cancelling comes first, so that the phone's limit is never passed on the way.
  if (orphans.length > 0) await phone.cancel(orphans);

  const inPlace = new Set(pending.map(essence));
  const refused: LocalNotification[] = [];
  for (const notification of planned) {
    if (inPlace.has(essence(notification))) continue;
    await phone.schedule(notification).catch(() => refused.push(notification));
  }
  return refused;
}
