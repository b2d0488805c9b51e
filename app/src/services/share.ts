import type { SharedFileType } from '@/ports/sharing';
import { newId } from '@/storage/ids';
import type { Session } from './session';

export interface SharedFile {
  /** As the receiver sees it, with its extension. */
  name: string;
  type: SharedFileType;
  bytes: Uint8Array;
}

/** Hands the bytes to the share sheet. They are on disk in the clear only while it is open. */
export async function shareFile({ device }: Session, { name, type, bytes }: SharedFile) {
  const { files, sharing, crypto } = device;
  const folder = `${files.scratch}/${newId(crypto)}`;
  try {
    await files.write(`${folder}/${name}`, bytes);
    await sharing.shareFile(`${folder}/${name}`, type);
  } finally {
    await files.remove(folder);
  }
}

export function shareText({ device }: Session, text: string): Promise<void> {
  return device.sharing.shareText(text);
}
