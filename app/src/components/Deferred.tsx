import { useDeferredValue, type ReactNode } from 'react';

/** For the lower part of a screen: it is drawn in the background, so the rest shows sooner. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}

/** For what can join a screen as it slides in. Unlike `Deferred`, it is never behind after that. */
export function Follows({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
