/** The app's one secure item. */
export interface Keychain {
  /** `null` only when there is no item. Rejects when the keychain can't be read. */
  read(): Promise<string | null>;
  /** Replaces the item atomically. */
  write(value: string): Promise<void>;
}
