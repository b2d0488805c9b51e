import type { Shot } from '@/domain/photo';
import { newId } from '@/storage/ids';
import type { Rows } from '@/storage/queries/backup';
import { thumbnailOf } from '@/storage/sealed-files';
import type { Session } from '../session';
import type { Item } from './records';

/** Seals an item's files under new, random names. Returns the step that adds its rows to a batch. */
export async function unpack(
  { device, diary }: Session,
  { record: { type, data }, files }: Item,
): Promise<(batch: Rows) => void> {
  async function seal([file, thumbnail]: Uint8Array[]) {
    const name = newId(device.crypto);
    if (file) await diary.files.write(name, file);
    if (thumbnail) await diary.files.write(thumbnailOf(name), thumbnail);
    return name;
  }

  const photos: Shot[] = [];
  for (const [index, shot] of ('photos' in data ? data.photos : []).entries()) {
    photos.push({ ...shot, filePath: await seal(files.slice(2 * index)) });
  }

  switch (type) {
    case 'product':
      return (batch) => batch.products.push(data);
    case 'reminder':
      return (batch) => batch.reminders.push({ ...data, notificationIds: [] });
    case 'period':
      return (batch) => batch.periods.push(data);
    case 'disclosure':
      return (batch) => batch.disclosures.push(data);
    case 'report': {
      const { hasPdf, ...report } = data;
      const pdfPath = hasPdf ? await seal(files) : null;
      return (batch) => batch.reports.push({ ...report, pdfPath });
    }
    case 'draft':
      return (batch) => batch.drafts.push({ ...data, photos });
    case 'day':
      return (batch) => {
        batch.entries.push(data);
        batch.photos.push(...photos.map((shot) => ({ ...shot, entryId: data.id })));
      };
  }
}
