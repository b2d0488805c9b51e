export interface LockSupport {
  hasPasscode: boolean;
  /** What the phone calls its enrolled biometrics ("Face ID"), or `null` without any. */
  biometricsName: string | null;
}

export type UnlockResult =
  | 'unlocked'
  /** The face, finger or passcode didn't match. */
  | 'failed'
  | 'cancelled'
  /** Biometrics are locked out or unavailable, or the person asked for the passcode. */
  | 'needs-passcode'
  /** The phone has no passcode any more, so there is nothing to check against. */
  | 'no-passcode';

export interface Lock {
  support(): Promise<LockSupport>;
  prompt(options: { reason: string; allowPasscode: boolean }): Promise<UnlockResult>;
  /** Hides the app's content in the app switcher. */
  setCovered(covered: boolean): Promise<void>;
}
