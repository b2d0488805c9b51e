import { BACKUP_EXTENSION, passwordSchema, type LeftOut } from '@/domain/backup';
import { dayOf } from '@/domain/day';
import { checked } from '@/domain/problem';
import type { Diary } from '@/storage/diary';
import { listDaysAfter, readAllButDays, countContents } from '@/storage/queries/backup';
import { readSettings } from '@/storage/queries/settings';
import type { Session } from '../session';
import { writeItem, writeJson } from './blocks';
import { estimateBackupSize } from './estimate';
import { writeFrames, type FrameWriter } from './frames';
import { createHeader } from './header';
import { createCheckpoint, requireSpace, type Job } from './job';
import { packDay, packDraft, packReport, type PackedItem } from './pack';
import { manifestSchema, type BackupRecord } from './records';

export interface BackupFile {
  uri: string;
  name: string;
  size: number;
  createdAt: string;
  leftOut: LeftOut[];
}

const DAYS_PER_PAGE = 200;

async function writeDiary(stream: FrameWriter, diary: Diary, createdAt: string, job: Job) {
  const checkpoint = createCheckpoint(job);
  const { settings, contents, rows } = await diary.read(async (db) => ({
    settings: await readSettings(db),
    contents: await countContents(db),
    rows: await readAllButDays(db),
  }));
  await writeJson(
    stream,
    manifestSchema,
    { createdAt, settings },
    'your list of questions for the doctor',
  );

  const leftOut: LeftOut[] = [];
  let done = 0;
  async function add(item: PackedItem) {
    await writeItem(stream, item);
    leftOut.push(...item.leftOut);
    await checkpoint(Math.min(1, done / (contents.days + contents.photos || 1)));
  }

  const addRecord = (record: BackupRecord) => add({ record, files: [], leftOut: [] });
  for (const data of rows.products) await addRecord({ type: 'product', data });
  for (const data of rows.reminders) await addRecord({ type: 'reminder', data });
  for (const data of rows.periods) await addRecord({ type: 'period', data });
  for (const data of rows.disclosures) await addRecord({ type: 'disclosure', data });
  for (const report of rows.reports) await add(await packReport(diary.files, report));
  for (const draft of rows.drafts) await add(await packDraft(diary.files, draft));

  const pageAfter = (date = '') => diary.read((db) => listDaysAfter(db, date, DAYS_PER_PAGE));
  for (let days = await pageAfter(); days.length > 0; days = await pageAfter(days.at(-1)?.date)) {
    for (const day of days) {
      done += 1 + day.photos.length;
      await add(await packDay(diary.files, day));
    }
  }
  await checkpoint(1);
  return leftOut;
}

/** Writes the diary to one encrypted file in the scratch folder, in place of the last one. */
export async function exportBackup(
  { device: { files, crypto }, diary }: Session,
  password: string,
  now: Date,
  job: Job = {},
): Promise<BackupFile> {
  checked(passwordSchema, password);
  const folder = `${files.scratch}/backup`;
  const name = `skin-diary-${dayOf(now)}${BACKUP_EXTENSION}`;
  const uri = `${folder}/${name}`;
  const createdAt = now.toISOString();

  await files.remove(folder);
  await requireSpace(files, await estimateBackupSize(diary));
  const key = await createHeader(crypto, password);
  try {
    const file = await files.openWriter(uri);
    try {
      await file.write(key.associated);
      const stream = writeFrames(crypto, file, key);
      const leftOut = await writeDiary(stream, diary, createdAt, job);
      return { uri, name, createdAt, leftOut, size: await stream.end() };
    } finally {
      await file.close();
    }
  } catch (error) {
    await files.remove(folder).catch(() => {});
    throw error;
  }
}
