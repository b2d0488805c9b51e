import type { Device } from '@/ports/device';
import { createFakeBilling } from './billing';
import type { Controls } from './controls';
import { createFakeLock, type LockSheets } from './lock';
import { createFakeNotifications } from './notifications';
import { createFakePermission } from './permission';
import { createFakeSleep } from './sleep';

export * from './controls';
export { createFakeBilling, createFakePermission, type LockSheets };
export { withFaults } from './faults';
export { createFakeNetwork } from './network';
export { stillPending } from './notifications';

/** The ports that are the same wherever there is no phone. */
export function createStandIns(controls: Controls, lockSheets?: LockSheets) {
  return {
    billing: createFakeBilling(controls),
    cameraPermission: createFakePermission(controls, 'camera'),
    lock: createFakeLock(controls, lockSheets),
    notifications: createFakeNotifications(controls),
    sleep: createFakeSleep(controls),
  } satisfies Partial<Device>;
}
