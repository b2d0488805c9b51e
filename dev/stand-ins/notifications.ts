import { nextDelivery } from '@/domain/routine/delivery';
import type { LocalNotification, Notifications } from '@/ports/notifications';
import type { Controls } from './controls';
import { createFakePermission } from './permission';

/** As a phone would have them at `now`: delivered one-offs are gone, and repeats have moved on. */
export function stillPending(scheduled: LocalNotification[], now: number): LocalNotification[] {
  return scheduled.flatMap((notification) => {
    const { at, repeat } = notification;
    if (at > now) return notification;
    return repeat ? { ...notification, at: nextDelivery(repeat, now) } : [];
  });
}

export function createFakeNotifications(controls: Controls): Notifications {
  const without = (ids: string[]) => controls.get().scheduled.filter(({ id }) => !ids.includes(id));

  return {
    permission: createFakePermission(controls, 'notifications'),
    pending: async () => stillPending(controls.get().scheduled, Date.now()),
    async schedule(notification) {
      if (notification.at <= Date.now()) throw new Error('A notification must be in the future');
      controls.set({ scheduled: [...without([notification.id]), notification] });
    },
    cancel: async (ids) => controls.set({ scheduled: without(ids) }),
    cancelAll: async () => controls.set({ scheduled: [] }),
    onOpen(listener) {
      const deliver = () => {
        const { tapped } = controls.get();
        if (!tapped) return;
        controls.set({ tapped: null });
        listener(tapped);
      };
      deliver();
      return controls.subscribe(deliver);
    },
  };
}
