import { create } from 'zustand';
import type { PermissionState } from '@/ports/permission';
import { useForeground } from '@/stores/clock';
import { useDevice } from '@/stores/context';
import { useReconcile } from './useScheduleSync';

/** Shared, so that an answer given in a sheet also reaches the banner on the screen behind it. */
const useLastAnswer = create<{ state: PermissionState | null }>(() => ({ state: null }));
const record = (state: PermissionState) => useLastAnswer.setState({ state });

/** `null` until known. It is checked again on return from the system settings. */
export function useNotificationPermission(): PermissionState | null {
  const { permission } = useDevice().notifications;
  useForeground(() => void permission.check().then(record));
  return useLastAnswer(({ state }) => state);
}

/** Prompts if the person hasn't answered yet, then schedules what the phone refused until now. */
export function useAskForNotifications(): () => Promise<void> {
  const { permission } = useDevice().notifications;
  const reconcile = useReconcile();
  return async () => {
    if ((await permission.check()) !== 'unasked') return;
    record(await permission.request());
    reconcile();
  };
}
