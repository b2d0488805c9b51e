import type { UnlockResult } from '@/ports/lock';

const GRACE_MS = 60_000;
/** How far the two clocks may drift apart before the wall clock counts as set back. */
const DRIFT_MS = 2_000;
const BIOMETRIC_TRIES = 3;

/** One moment on both clocks: the wall clock can be changed, and the steady one may stop in sleep. */
export interface ClockReading {
  wall: number;
  steady: number;
}

export function locksOnReturn(left: ClockReading, back: ClockReading): boolean {
  const wall = back.wall - left.wall;
  const steady = back.steady - left.steady;
  const setBack = wall < 0 || wall < steady - DRIFT_MS;
  return setBack || Math.max(wall, steady) >= GRACE_MS;
}

/** With no passcode left on the phone there is nothing to check, and nobody is shut out. */
export function letsIn(result: UnlockResult): boolean {
  return result === 'unlocked' || result === 'no-passcode';
}

export function failuresAfter(failures: number, result: UnlockResult): number {
  if (letsIn(result)) return 0;
  if (result === 'needs-passcode') return Math.max(failures, BIOMETRIC_TRIES);
  return result === 'failed' ? failures + 1 : failures;
}

export function offersPasscode(failures: number): boolean {
  return failures >= BIOMETRIC_TRIES;
}
