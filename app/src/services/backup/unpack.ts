import type { Shot } from '@/domain/photos/photo';
import type { Crypto } from '@/ports/crypto';
import { newId } from '@/storage/ids';
import type { Rows } from '@/storage/queries/backup';
import { thumbnailOf } from '@/storage/sealed-files';
import type { Item } from './records';
import type { StartWrite } from './write-behind';

/** Seals an item's files under new, random names, and adds its rows to `batch`. */
export async function unpack(
  crypto: Crypto,
  write: StartWrite,
  { record, files }: Item<Uint8Array[]>,
  batch: Rows,
) {
  async function seal([file, thumbnail]: Uint8Array[][]) {
    const name = newId(crypto);
    if (file) await write(name, file);
    if (thumbnail) await write(thumbnailOf(name), thumbnail);
    return name;
  }

  const { type, data } = record;
  const photos: Shot[] = [];
  for (const [index, shot] of ('photos' in data ? data.photos : []).entries()) {
    photos.push({ ...shot, filePath: await seal(files.slice(2 * index)) });
  }

  switch (type) {
    case 'product':
      batch.products.push(data);
      break;
    case 'reminder':
      batch.reminders.push({ ...data, notificationIds: [] });
      break;
    case 'period':
      batch.periods.push(data);
      break;
    case 'disclosure':
      batch.disclosures.push(data);
      break;
    case 'report':
      batch.reports.push({ ...data, pdfPath: data.hasPdf ? await seal(files) : null });
      break;
    case 'draft':
      batch.drafts.push({ ...data, photos });
      break;
    case 'day':
      batch.entries.push(data);
      batch.photos.push(...photos.map((shot) => ({ ...shot, entryId: data.id })));
  }
}
