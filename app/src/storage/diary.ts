import type { Crypto } from '@/ports/crypto';
import type { Database, Work } from './database';
import { trackLooseFiles, type Seal } from './loose-files';
import type { SealedFiles } from './sealed-files';

/** What a write changed. Photos count as `entries`. */
export type Subject =
  | 'entries'
  | 'drafts'
  | 'products'
  | 'reminders'
  | 'periods'
  | 'reports'
  | 'disclosures'
  | 'settings';

type Listener = (changed: readonly Subject[]) => void | Promise<unknown>;

/** One open generation of the vault. Work handed to `read` or `write` must not call either. */
export interface Diary {
  read<T>(work: Work<T>): Promise<T>;
  /**
   * Runs `work` in one transaction. After the commit it tells the listeners and waits for them,
   * then removes the sealed files that lost their owner.
   */
  write<T>(changes: readonly Subject[], work: Work<T>): Promise<T>;
  /** Returns the unsubscribe function. */
  onChange(listener: Listener): () => void;
  /** Files sealed here are kept only if a photo, draft or report refers to them when `work` ends. */
  withNewFiles<T>(work: (seal: Seal) => Promise<T>): Promise<T>;
  readonly files: SealedFiles;
  /** Removes the sealed files that nothing refers to. Never rejects. */
  sweep(): Promise<void>;
  close(): Promise<void>;
}

export function createDiary(database: Database, files: SealedFiles, crypto: Crypto): Diary {
  const listeners = new Set<Listener>();
  const loose = trackLooseFiles(database, files, crypto);

  return {
    ...loose,
    files,
    read: database.read,
    async write(changes, work) {
      const result = await database.transact(work);
      await Promise.allSettled([...listeners].map(async (listener) => listener(changes)));
      await loose.sweep();
      return result;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close() {
      listeners.clear();
      return database.close();
    },
  };
}
