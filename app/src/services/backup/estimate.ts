import { sum } from '@/domain/numbers';
import type { Diary } from '@/storage/diary';
import { countContents, listPdfFiles, samplePhotoFiles } from '@/storage/queries/backup';
import { thumbnailOf } from '@/storage/sealed-files';

const SAMPLE_SIZE = 32;
const BYTES_PER_DAY = 700;

/** About how large a backup would be. Photos are sampled, so it is as quick for 10,000 as for 50. */
export async function estimateBackupSize(diary: Diary): Promise<number> {
  const { contents, sample, pdfs } = await diary.read(async (db) => ({
    contents: await countContents(db),
    sample: await samplePhotoFiles(db, SAMPLE_SIZE),
    pdfs: await listPdfFiles(db),
  }));

  async function total(names: string[]) {
    const sizes = await Promise.all(names.map((name) => diary.files.size(name).catch(() => 0)));
    return sum(sizes);
  }

  const perPhoto = (await total([...sample, ...sample.map(thumbnailOf)])) / (sample.length || 1);
  return contents.photos * perPhoto + contents.days * BYTES_PER_DAY + (await total(pdfs));
}
