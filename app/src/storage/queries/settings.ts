import { settingsSchema, type Settings } from '@/domain/settings';
import type { Db } from '../database';
import { settings } from '../schema';

export async function readSettings(db: Db): Promise<Settings> {
  const rows = await db.select().from(settings);
  return settingsSchema.parse(
    Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])),
  );
}

export async function putSettings(db: Db, changes: Partial<Settings>): Promise<void> {
  // A value that `readSettings` would refuse must never reach the disk.
  settingsSchema.parse(changes);
  for (const [name, setting] of Object.entries(changes)) {
    if (setting === undefined) continue;
    const value = JSON.stringify(setting);
    await db
      .insert(settings)
      .values({ name, value })
      .onConflictDoUpdate({ target: settings.name, set: { value } });
  }
}
