import { useDeferredValue, type ReactNode } from 'react';

/** For what lies below the first screenful: it is mounted in the background, so the rest shows sooner. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
