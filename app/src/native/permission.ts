import type { PermissionResponse } from 'expo';
import type { PermissionState } from '@/ports/permission';

export function permissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}
