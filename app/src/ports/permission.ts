/** `denied` means that only the system settings can change it. `unasked` can still prompt. */
export type PermissionState = 'granted' | 'denied' | 'unasked';

export interface Permission {
  /** Never prompts. */
  check(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}
