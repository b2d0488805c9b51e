export type VaultFault =
  /** The keychain couldn't be read or written. Trying again may work. */
  | 'keychain'
  /** There are diary files, but no key for them. */
  | 'missing-key'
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
}
