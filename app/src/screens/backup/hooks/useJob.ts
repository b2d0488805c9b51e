import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Cancelled, type Job } from '@/services/backup/job';

/** Runs one step at a time, with its progress and its error. Leaving the screen cancels it. */
export function useJob() {
  const running = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => () => running.current?.abort(), []);

  async function run(work: (job: Required<Job>) => Promise<void>) {
    if (running.current) return;
    running.current = new AbortController();
    Keyboard.dismiss();
    setError(null);
    setProgress(0);
    try {
      await work({ signal: running.current.signal, onProgress: setProgress });
    } catch (failure) {
      if (!(failure instanceof Cancelled)) setError(failure);
    } finally {
      running.current = null;
      setProgress(null);
    }
  }

  return {
    run,
    progress,
    error,
    busy: progress !== null,
    cancel: () => running.current?.abort(),
    forgetError: () => setError(null),
  };
}
