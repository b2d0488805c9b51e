import type { Permission } from './permission';

export type NotificationTarget = { screen: 'today' } | { screen: 'product'; productId: string };

export interface LocalNotification {
  /** Scheduling an id again replaces the pending one. */
  id: string;
  title: string;
  body: string;
  channel: 'reminders' | 'expiry';
  target: NotificationTarget;
  /** The next delivery, in epoch milliseconds. Always in the future. */
  at: number;
  /** The local "HH:mm" at which it comes again: daily, or weekly on an ISO weekday. */
  repeat: { time: string; weekday: number | null } | null;
}

export interface Notifications {
  permission: Permission;
  pending(): Promise<LocalNotification[]>;
  schedule(notification: LocalNotification): Promise<void>;
  /** Cancels pending notifications and clears them from the tray. */
  cancel(ids: string[]): Promise<void>;
  /** Cancels every pending notification and empties the tray. */
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  onOpen(listener: (target: NotificationTarget) => void): () => void;
}
