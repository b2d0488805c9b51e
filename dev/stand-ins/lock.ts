import type { Lock, UnlockResult } from '@/ports/lock';
import type { Controls } from './controls';

/** What the system draws over the app while it checks who is there. */
export interface LockSheets {
  showScan(result: Promise<unknown>): Promise<unknown>;
  askPasscode(reason: string): Promise<UnlockResult>;
}

const NO_SCREEN: LockSheets = { showScan: (result) => result, askPasscode: async () => 'unlocked' };

const RESULTS = {
  match: 'unlocked',
  correct: 'unlocked',
  fail: 'failed',
  wrong: 'failed',
  cancel: 'cancelled',
  lockout: 'needs-passcode',
} as const satisfies Record<string, UnlockResult>;

export function createFakeLock(controls: Controls, sheets = NO_SCREEN): Lock {
  async function scan(): Promise<UnlockResult> {
    if (!controls.get().biometricsName) return 'needs-passcode';
    const result = new Promise<UnlockResult>((resolve) => {
      const settle = () => {
        const { biometrics } = controls.get();
        if (biometrics === 'wait') return;
        unsubscribe();
        resolve(RESULTS[biometrics]);
      };
      const unsubscribe = controls.subscribe(settle);
      settle();
    });
    await sheets.showScan(result);
    return result;
  }

  return {
    async support() {
      const { hasPasscode, biometricsName } = controls.get();
      return { hasPasscode, biometricsName: hasPasscode ? biometricsName : null };
    },
    async prompt(options) {
      controls.set({ lockPrompts: [...controls.get().lockPrompts, options] });
      if (!controls.get().hasPasscode) return 'no-passcode';
      const scanned = await scan();
      if (!options.allowPasscode || scanned === 'unlocked' || scanned === 'cancelled')
        return scanned;
      const { passcode } = controls.get();
      return passcode === 'ask' ? sheets.askPasscode(options.reason) : RESULTS[passcode];
    },
    setCovered: async (covered) => controls.set({ covered }),
  };
}
