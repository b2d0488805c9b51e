import { CallFailure } from '@/domain/ai/call-failure';

/** Stops waiting after `ms` or on `cancel`, whether or not `work` heeds the signal that it is given. */
export async function withDeadline<T>(
  ms: number,
  work: (signal: AbortSignal) => Promise<T>,
  cancel?: AbortSignal,
): Promise<T> {
  const controller = new AbortController();
  let release = () => {};
  const stopped = new Promise<never>((_, reject) => {
    const stop = () => {
      reject(new CallFailure(cancel?.aborted ? 'cancelled' : 'timeout'));
      controller.abort();
    };
    const timer = setTimeout(stop, ms);
    cancel?.addEventListener('abort', stop);
    release = () => {
      clearTimeout(timer);
      cancel?.removeEventListener('abort', stop);
    };
  });
  try {
    return await Promise.race([stopped, work(controller.signal)]);
  } finally {
    release();
  }
}
