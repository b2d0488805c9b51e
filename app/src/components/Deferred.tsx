import { useDeferredValue, type ReactNode } from 'react';

/** For what lies below the first screenful: it is drawn in the background, so the rest shows sooner. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
