import type { z } from 'zod';
import { Problem } from '@/domain/problem';
import { joined } from '@/lib/bytes';
import { BackupError } from './backup-error';
import { uint32, uint32At } from './bytes';
import type { FrameReader, FrameWriter } from './frames';
import { fileCount, recordSchema, type BackupRecord, type Item } from './records';

const JSON_LIMIT = 1024 * 1024;
const FILE_LIMIT = 64 * 1024 * 1024;

const unfit = (what: string) =>
  new Problem(`No backup was made: ${what} is too large or not valid. Change or remove it first.`);

function nameOf({ type, data }: BackupRecord): string {
  if ('date' in data) return `the ${type === 'day' ? 'entry' : type} for ${data.date}`;
  return 'name' in data ? `the product “${data.name}”` : `a ${type}`;
}

// Writing applies every check that reading does: a backup that was made can be opened.

async function writeBlock(stream: FrameWriter, bytes: Uint8Array, limit: number, what: string) {
  if (bytes.length > limit) throw unfit(what);
  await stream.write(uint32(bytes.length));
  await stream.write(bytes);
}

async function readBlock(stream: FrameReader, limit: number) {
  const length = uint32At(joined(await stream.read(4)), 0);
  if (length > limit) throw new BackupError('damaged');
  return stream.read(length);
}

export async function writeJson<T>(
  stream: FrameWriter,
  schema: z.ZodType<T>,
  value: T,
  what: string,
) {
  const { success, data } = schema.safeParse(value);
  if (!success) throw unfit(what);
  await writeBlock(stream, new TextEncoder().encode(JSON.stringify(data)), JSON_LIMIT, what);
}

export async function readJson<T>(stream: FrameReader, schema: z.ZodType<T>): Promise<T> {
  const bytes = joined(await readBlock(stream, JSON_LIMIT));
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw new BackupError('damaged');
  }
}

export async function writeItem(stream: FrameWriter, { record, files }: Item) {
  await writeJson(stream, recordSchema, record, nameOf(record));
  for (const file of files) await writeBlock(stream, file, FILE_LIMIT, nameOf(record));
}

export async function readItem(stream: FrameReader): Promise<Item<Uint8Array[]>> {
  const record = await readJson(stream, recordSchema);
  const files: Uint8Array[][] = [];
  while (files.length < fileCount(record)) files.push(await readBlock(stream, FILE_LIMIT));
  return { record, files };
}
