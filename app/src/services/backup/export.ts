import { passwordSchema } from '@/domain/backup';
import { dayOf } from '@/domain/day';
import { Problem } from '@/domain/problem';
import type { Diary } from '@/storage/diary';
import { listDaysAfter, readAllButDays, countContents } from '@/storage/queries/backup';
import { putSettings, readSettings } from '@/storage/queries/settings';
import type { Session } from '../session';
import { writeItem, writeJson } from './blocks';
import { estimateBackupSize } from './estimate';
import { writeFrames, type FrameWriter } from './frames';
import { createHeader } from './header';
import { createCheckpoint, requireSpace, type Job } from './job';
import { overlap, started } from './overlap';
import { packDay, packDraft, packReport, type LeftOut, type PackedItem } from './pack';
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
  await writeJson(stream, manifestSchema, { createdAt, settings });

  const leftOut: LeftOut[] = [];
  let done = 0;
  await overlap<PackedItem>(
    async (add) => {
      const addRecord = (record: BackupRecord) => add(Promise.resolve({ record, files: [] }));
      for (const data of rows.products) await addRecord({ type: 'product', data });
      for (const data of rows.reminders) await addRecord({ type: 'reminder', data });
      for (const data of rows.periods) await addRecord({ type: 'period', data });
      for (const data of rows.disclosures) await addRecord({ type: 'disclosure', data });
      for (const report of rows.reports) await add(packReport(diary.files, report));
      for (const draft of rows.drafts) await add(packDraft(diary.files, draft));

      const pageAfter = (date: string) =>
        diary.read((db) => listDaysAfter(db, date, DAYS_PER_PAGE));
      for (let last: string | undefined = ''; last !== undefined;) {
        const days = await pageAfter(last);
        for (const day of days) await add(packDay(diary.files, day));
        last = days.at(-1)?.date;
      }
    },
    async (item) => {
      await writeItem(stream, item);
      leftOut.push(...(item.leftOut ?? []));
      if (item.record.type === 'day') done += 1 + item.record.data.photos.length;
      await checkpoint(Math.min(1, done / (contents.days + contents.photos || 1)));
    },
  );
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
  const refusal = passwordSchema.safeParse(password).error?.issues[0];
  if (refusal) throw new Problem(refusal.message);

  const folder = `${files.scratch}/backup`;
  const name = `skin-diary-${dayOf(now)}.skindiary`;
  const uri = `${folder}/${name}`;
  const createdAt = now.toISOString();

  const deriving = started(createHeader(crypto, password));
  await files.remove(folder);
  await requireSpace(files, await estimateBackupSize(diary));
  const key = await deriving;
  try {
    const stream = writeFrames(crypto, await files.openWriter(uri), key);
    try {
      const leftOut = await writeDiary(stream, diary, createdAt, job);
      return { uri, name, createdAt, leftOut, size: await stream.end() };
    } finally {
      await stream.close();
    }
  } catch (error) {
    await files.remove(folder).catch(() => {});
    throw error;
  }
}

/** The file stays until the next launch: the receiver may read it after the share sheet closes. */
export async function shareBackup({ device, diary }: Session, backup: BackupFile): Promise<void> {
  await device.sharing.shareFile(backup.uri, 'backup');
  await diary.write(['settings'], (db) => putSettings(db, { lastBackupAt: backup.createdAt }));
}
