import { useEffect, useEffectEvent, useRef, useState } from 'react';

/**
 * State for something that takes up disk space. It is released when it is replaced, when the screen
 * goes, and when it arrives after the screen has gone.
 */
export function useHeld<T>(release: (value: T) => Promise<void>) {
  const [value, setValue] = useState<T | null>(null);
  const isShown = useRef(false);
  // What can't be removed now goes at the next launch.
  const drop = (held: T | null) => void (held !== null && release(held).catch(() => {}));
  const dropLatest = useEffectEvent(drop);

  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
      dropLatest(value);
    };
  }, [value]);

  return [value, (next: T | null) => (isShown.current ? setValue(next) : drop(next))] as const;
}
