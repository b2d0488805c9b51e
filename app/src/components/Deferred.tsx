import { useDeferredValue, type ReactNode } from 'react';

/** For the lower part of a screen: it is drawn in the background, so the rest shows sooner. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
