import type { AppStateStatus } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { failuresAfter, letsIn, locksOnReturn, type ClockReading } from '@/domain/lock';
import { requiredContext } from '@/lib/required-context';
import type { Lock, LockSupport, UnlockResult } from '@/ports/lock';

interface LockState {
  /** Starts true, so that the diary is never open by default. */
  locked: boolean;
  /** In the background or the app switcher. */
  away: boolean;
  /** `null` until the phone has answered. */
  support: LockSupport | null;
  checking: boolean;
  failures: number;
  lastResult: UnlockResult | null;
  setEnabled(enabled: boolean): void;
  follow(status: AppStateStatus): Promise<void>;
  /** Asks the phone who is there. Passing unlocks the diary. */
  check(options?: { reason?: string; allowPasscode?: boolean }): Promise<UnlockResult>;
}

const readClocks = (): ClockReading => ({ wall: Date.now(), steady: performance.now() });

export function createLockStore(lock: Lock, now = readClocks) {
  let enabled = true;
  let leftAt: ClockReading | null = null;
  let promptsOnReturn = true;

  return createStore<LockState>((set, get) => ({
    locked: true,
    away: false,
    support: null,
    checking: false,
    failures: 0,
    lastResult: null,

    setEnabled(value) {
      enabled = value;
      if (!enabled) set({ locked: false });
      lock.setCovered(enabled).catch(() => {});
    },

    async follow(status) {
      const { checking, locked } = get();
      if (status === 'background') {
        leftAt ??= now();
        // Android's passcode prompt sends the app to the background. Cancelling mustn't reopen it.
        promptsOnReturn = !checking;
        return set({ away: true });
      }
      // iOS is inactive under its own Face ID prompt too, which needs no cover.
      if (status !== 'active') return set({ away: leftAt !== null || !checking });

      const locksNow = enabled && !locked && leftAt !== null && locksOnReturn(leftAt, now());
      const prompts = promptsOnReturn;
      leftAt = null;
      promptsOnReturn = false;
      set({ away: false, ...(locksNow && { locked: true, failures: 0, lastResult: null }) });
      set({ support: await lock.support().catch(() => get().support) });
      if (prompts && get().locked) await get().check();
    },

    async check({ reason = 'Unlock Skin Diary', allowPasscode = false } = {}) {
      if (get().checking) return 'cancelled';
      set({ checking: true, lastResult: null });
      const result = await lock
        .prompt({ reason, allowPasscode: allowPasscode || get().support?.biometricsName === null })
        .catch((): UnlockResult => 'needs-passcode');
      // Time spent at the prompt isn't time away.
      if (letsIn(result) && leftAt) leftAt = now();
      set(({ locked, failures }) => ({
        checking: false,
        locked: locked && !letsIn(result),
        failures: failuresAfter(failures, result),
        lastResult: result,
      }));
      return result;
    },
  }));
}

const [LockContext, useLockStore] = requiredContext<StoreApi<LockState>>('Lock');
export { LockContext };

export function useLock<T>(select: (state: LockState) => T): T {
  return useStore(useLockStore(), select);
}
