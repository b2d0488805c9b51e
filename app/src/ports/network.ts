export interface Network {
  /** The Skin Diary server, without a trailing slash. */
  readonly apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  isOnline(): Promise<boolean>;
  /** Returns the unsubscribe function. */
  onChange(listener: (online: boolean) => void): () => void;
}
