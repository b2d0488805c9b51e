import { isDiskFull } from '@/domain/problem';

export type VaultFault =
  /** The keychain couldn't be read or written. Trying again may work. */
  | 'keychain'
  /** There are diary files, but no key for them. */
  | 'missing-key'
  /** There is no room for the database's journal, or for a migration. */
  | 'disk-full'
  /** The database won't open. */
  | 'unreadable'
  /** A later release of the app wrote this diary. */
  | 'newer';

export class VaultError extends Error {
  constructor(
    readonly fault: VaultFault,
    cause?: unknown,
  ) {
    super(`The diary can't be opened: ${fault}`, { cause });
  }

  static from(error: unknown): VaultError {
    if (error instanceof VaultError) return error;
    return new VaultError(isDiskFull(error) ? 'disk-full' : 'unreadable', error);
  }
}
