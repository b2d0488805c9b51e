export interface FileReader {
  readonly size: number;
  /** The next `length` bytes; fewer only at the end of the file. */
  read(length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Locations are built by appending `/name` to one of the two roots. */
export interface Files {
  /** Private and permanent. Everything under it is encrypted. */
  readonly documents: string;
  /** For files on their way into or out of the app. */
  readonly scratch: string;
  read(uri: string): Promise<Uint8Array>;
  /** Writes the parts in order. Creates missing folders and replaces an existing file. */
  write(uri: string, ...parts: Uint8Array[]): Promise<void>;
  openReader(uri: string): Promise<FileReader>;
  /** Creates missing folders and starts the file empty. */
  openWriter(uri: string): Promise<FileWriter>;
  /** Creates the folder and its parents. An existing one is fine. */
  makeFolder(uri: string): Promise<void>;
  /** The names inside a folder. A missing folder is empty. */
  list(uri: string): Promise<string[]>;
  /** Removes a file, or a folder with all in it. A missing one is fine. */
  remove(uri: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** Empties `scratch` and every cache where a device library leaves plaintext. */
  clearScratch(): Promise<void>;
}
