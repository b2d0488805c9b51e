import type { LeftOut } from '@/domain/backup';
import type { Day } from '@/domain/day';
import type { Draft } from '@/domain/draft';
import type { LoggedDay } from '@/domain/entry';
import type { Shot } from '@/domain/photos/photo';
import { datesOf, type SavedReport } from '@/domain/report/saved';
import { thumbnailOf, type SealedFiles } from '@/storage/sealed-files';
import type { Item } from './records';

export interface PackedItem extends Item {
  leftOut: LeftOut[];
}

const tryRead = (sealed: SealedFiles, name: string) => sealed.read(name).catch(() => null);

async function packPhotos(sealed: SealedFiles, date: Day, shots: readonly Shot[]) {
  const photos: Shot[] = [];
  const files: Uint8Array[] = [];
  const leftOut: LeftOut[] = [];
  for (const shot of shots) {
    const [full, thumbnail] = await Promise.all([
      tryRead(sealed, shot.filePath),
      tryRead(sealed, thumbnailOf(shot.filePath)),
    ]);
    if (full) {
      photos.push(shot);
      files.push(full, thumbnail ?? full);
    } else {
      leftOut.push({ kind: 'photo', date });
    }
  }
  return { photos, files, leftOut };
}

export async function packDay(sealed: SealedFiles, day: LoggedDay): Promise<PackedItem> {
  const { photos, ...rest } = await packPhotos(sealed, day.date, day.photos);
  return { record: { type: 'day', data: { ...day, photos } }, ...rest };
}

export async function packDraft(sealed: SealedFiles, draft: Draft): Promise<PackedItem> {
  const { photos, ...rest } = await packPhotos(sealed, draft.date, draft.photos);
  return { record: { type: 'draft', data: { ...draft, photos } }, ...rest };
}

export async function packReport(sealed: SealedFiles, report: SavedReport): Promise<PackedItem> {
  const pdf = report.pdfPath ? await tryRead(sealed, report.pdfPath) : null;
  const isLost = report.pdfPath && !pdf;
  return {
    record: { type: 'report', data: { ...report, hasPdf: pdf !== null } },
    files: pdf ? [pdf] : [],
    leftOut: isLost ? [{ kind: 'pdf', ...datesOf(report) }] : [],
  };
}
