import type { Settings } from '@/domain/settings';
import { putSettings } from '@/storage/queries/settings';
import type { Session } from './session';

export function updateSettings({ diary }: Session, changes: Partial<Settings>): Promise<void> {
  return diary.write(['settings'], (db) => putSettings(db, changes));
}
