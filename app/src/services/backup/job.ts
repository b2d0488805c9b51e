import { sizeText } from '@/domain/backup';
import { Problem } from '@/domain/problem';
import type { Files } from '@/ports/files';

/** How the person follows and stops a long export or import. */
export interface Job {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

export class Cancelled extends Error {}

const REPAINT_MS = 100;

/** The cipher runs on the JavaScript thread, so a job steps aside now and then for paint and taps. */
export function createCheckpoint({ signal, onProgress }: Job) {
  let lastPause = -Infinity;
  return async (share: number) => {
    if (performance.now() - lastPause >= REPAINT_MS) {
      onProgress?.(share);
      await new Promise((resume) => setTimeout(resume, 0));
      lastPause = performance.now();
    }
    if (signal?.aborted) throw new Cancelled();
  };
}

/** Left free, so that the diary can still be saved afterwards. */
const SPARE_BYTES = 20_000_000;

export async function requireSpace(files: Files, bytes: number): Promise<void> {
  const missing = bytes + SPARE_BYTES - (await files.freeBytes());
  if (missing > 0) {
    throw new Problem(
      `Your phone doesn’t have enough storage for this. Free about ${sizeText(missing)}, then try again.`,
    );
  }
}
