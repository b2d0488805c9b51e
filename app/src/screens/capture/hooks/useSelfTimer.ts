import { useEffect, useEffectEvent, useState } from 'react';
import { useAnnounce } from '@/components/useAnnounce';
import { useDevice } from '@/stores/context';

export const TIMER_SECONDS = 3;

export type SelfTimer = ReturnType<typeof useSelfTimer>;

/** The shutter, with an optional countdown that leaves both hands free. */
export function useSelfTimer(shoot: () => void) {
  const { system } = useDevice();
  const [enabled, setEnabled] = useState(false);
  const [secondsLeft, setSecondsLeft] = useState<number | null>(null);
  useAnnounce(String(secondsLeft ?? ''));

  const tick = useEffectEvent((left: number) => {
    system.haptic('select');
    setSecondsLeft(left || null);
    if (left === 0) shoot();
  });
  useEffect(() => {
    if (secondsLeft === null) return;
    const timer = setTimeout(() => tick(secondsLeft - 1), 1000);
    return () => clearTimeout(timer);
  }, [secondsLeft]);

  return {
    enabled,
    setEnabled,
    secondsLeft,
    /** Shoots, starts the countdown or stops it. */
    press() {
      if (secondsLeft !== null) setSecondsLeft(null);
      else if (enabled) setSecondsLeft(TIMER_SECONDS);
      else shoot();
    },
  };
}
