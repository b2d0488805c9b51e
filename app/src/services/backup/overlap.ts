/** Marks work that is awaited later, so that an early failure isn't reported as unhandled. */
export function started<T>(work: Promise<T>): Promise<T> {
  work.catch(() => {});
  return work;
}

const WIDTH = 3;

/**
 * Lets the disk and the cipher work at the same time. A few of the jobs that `produce` adds run at
 * once, and `consume` gets their results in order. No job is still running when this ends.
 */
export async function overlap<T>(
  produce: (add: (job: Promise<T>) => Promise<void>) => Promise<void>,
  consume: (result: T) => Promise<void>,
): Promise<void> {
  const running: Promise<T>[] = [];
  const finishOldest = () => running.shift()?.then(consume);
  try {
    await produce(async (job) => {
      if (running.push(started(job)) >= WIDTH) await finishOldest();
    });
    while (running.length > 0) await finishOldest();
  } finally {
    await Promise.allSettled(running);
  }
}
