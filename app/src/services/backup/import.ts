import type { DiaryContents } from '@/domain/backup';
import type { Device } from '@/ports/device';
import type { FileReader } from '@/ports/files';
import { countContents, insertRows, noRows } from '@/storage/queries/backup';
import { stageDiary, type StagedDiary } from '@/storage/vault';
import type { Session } from '../session';
import { BackupError } from './backup-error';
import { readItem, readJson } from './blocks';
import { readFrames, type FrameReader } from './frames';
import { readHeader, unlockHeader } from './header';
import { createCheckpoint, requireSpace, type Job } from './job';
import { manifestSchema, type Manifest } from './records';
import { unpack } from './unpack';
import { withWriteBehind } from './write-behind';

/** A backup that was verified to its last byte and unpacked beside the current diary. */
export interface OpenedBackup extends Manifest {
  staged: StagedDiary;
  contents: DiaryContents;
}

const RECORDS_PER_BATCH = 200;

/** Such as two entries for one day, or a reminder without its product. */
function breaksConstraint(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : null;
  return /constraint failed/i.test(String(cause));
}

async function fill({ device, diary }: Session, stream: FrameReader, job: Job) {
  const checkpoint = createCheckpoint(job);
  while (!stream.isAtEnd()) {
    const batch = noRows();
    await withWriteBehind(diary.files, async (write) => {
      for (let count = 0; count < RECORDS_PER_BATCH && !stream.isAtEnd(); count++) {
        await unpack(device.crypto, write, await readItem(stream), batch);
        await checkpoint(stream.shareRead());
      }
    });
    await diary.write([], (db) => insertRows(db, batch));
  }
  await checkpoint(1);
}

async function stage(device: Device, stream: FrameReader, job: Job): Promise<OpenedBackup> {
  const manifest = await readJson(stream, manifestSchema);
  const staged = await stageDiary(device);
  try {
    await fill({ device, diary: staged.diary }, stream, job);
    return { ...manifest, staged, contents: await staged.diary.read(countContents) };
  } catch (error) {
    await staged.abandon();
    throw breaksConstraint(error) ? new BackupError('damaged') : error;
  }
}

async function withFile<T>(device: Device, uri: string, work: (file: FileReader) => Promise<T>) {
  const file = await device.files.openReader(uri);
  return work(file).finally(() => file.close().catch(() => {}));
}

/** Refuses a file that no password could open, before the person is asked for one. */
export async function inspectBackup(device: Device, uri: string): Promise<void> {
  await withFile(device, uri, (file) => readHeader(device.crypto, file));
}

/** Needs no open diary, and changes none: `restoreBackup` does that. */
export function openBackup(device: Device, uri: string, password: string, job: Job = {}) {
  return withFile(device, uri, async (file) => {
    const header = await readHeader(device.crypto, file);
    await requireSpace(device.files, file.size);
    const key = await unlockHeader(device.crypto, header, password);
    return stage(device, readFrames(device.crypto, file, key), job);
  });
}
