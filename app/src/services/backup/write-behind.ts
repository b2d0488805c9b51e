import { sum } from '@/domain/numbers';
import { lengthOf } from '@/lib/bytes';
import type { SealedFiles } from '@/storage/sealed-files';

/** Starts sealing a file, and resolves as soon as there is room for the next. */
export type StartWrite = (name: string, parts: Uint8Array[]) => Promise<void>;

const MOST_FILES = 32;
const MOST_BYTES = 6 * 1024 * 1024;

/**
 * Lets `work` go on decrypting while its files are written and synced. Resolves once all are on the
 * disk. A failure waits for the others too, so that none turns up after its folder was removed.
 */
export async function withWriteBehind(
  files: Pick<SealedFiles, 'write'>,
  work: (write: StartWrite) => Promise<void>,
): Promise<void> {
  const started: { size: number; done: Promise<void> }[] = [];
  const isFull = () =>
    started.length >= MOST_FILES || sum(started.map(({ size }) => size)) >= MOST_BYTES;

  try {
    await work(async (name, parts) => {
      const done = files.write(name, ...parts);
      // A failure is thrown when its turn comes, and must not count as unhandled until then.
      done.catch(() => {});
      started.push({ size: lengthOf(parts), done });
      while (isFull()) await started.shift()?.done;
    });
    for (const { done } of started) await done;
  } finally {
    await Promise.allSettled(started.map(({ done }) => done));
  }
}
