import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf, type Day } from '@/domain/day';

const MINUTE_MS = 60_000;

function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Looking on every minute also notices a changed clock or time zone. */
function onTick(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(
      () => {
        wait();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  wait();
  const stop = onForeground(listener);
  return () => {
    clearTimeout(timer);
    stop();
  };
}

/** A value that follows the clock. The component repaints only when the value changes. */
export function useClock<T extends string | number | boolean>(select: (now: Date) => T): T {
  return useSyncExternalStore(onTick, () => select(new Date()));
}

export function useToday(): Day {
  return useClock(dayOf);
}

/** Runs `effect` on mount and each time the app returns to the foreground. */
export function useForeground(effect: () => void): void {
  const run = useEffectEvent(effect);
  useEffect(() => {
    run();
    return onForeground(() => run());
  }, []);
}
