import type { Device } from '@/ports/device';
import type { Diary } from '@/storage/diary';

/** The phone and its open diary. Restoring a backup or deleting all data begins a new one. */
export interface Session {
  device: Device;
  diary: Diary;
}
