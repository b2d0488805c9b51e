export type SharedFileType = 'png' | 'pdf' | 'csv' | 'backup';

export interface PickedFile {
  /** A copy in the app's cache, readable and removable through `Files`. */
  uri: string;
  name: string;
  size: number;
}

export interface Sharing {
  /**
   * Resolves when the share sheet has closed. The receiver sees the last part of `uri` as the name.
   * Afterwards the file can be shared again or removed, but not read.
   */
  shareFile(uri: string, type: SharedFileType): Promise<void>;
  shareText(text: string): Promise<void>;
  /** `null` when the person cancels. */
  pickFile(): Promise<PickedFile | null>;
}
