import { useCallback, useState } from 'react';
import type { Permission, PermissionState } from '@/ports/permission';
import { useForeground } from './clock';

/** A permission's state (`null` until known), checked again on return from the system settings. */
export function usePermission(permission: Permission) {
  const [state, setState] = useState<PermissionState | null>(null);
  useForeground(() => void permission.check().then(setState));

  const request = useCallback(async () => {
    const answer = await permission.request();
    setState(answer);
    return answer;
  }, [permission]);

  return { state, request };
}
