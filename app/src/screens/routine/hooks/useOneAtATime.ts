import { useRef } from 'react';

/** Ignores a second tap while the first is at work. The actions in `work` report their own failures. */
export function useOneAtATime(work: () => Promise<void>): () => void {
  const busy = useRef(false);
  return () => {
    if (busy.current) return;
    busy.current = true;
    void Promise.allSettled([work()]).then(() => (busy.current = false));
  };
}
