import { sizeText } from '@/domain/backup';
import { writeCsv } from '@/domain/csv/export';
import type { ImportedDay } from '@/domain/csv/plan';
import { createProductMatcher } from '@/domain/csv/products';
import { BYTE_LIMIT, readTable, type Table } from '@/domain/csv/table';
import { dayOf } from '@/domain/day';
import { Problem } from '@/domain/problem';
import { newId } from '@/storage/ids';
import {
  deleteEntriesMadeAt,
  insertImported,
  listEntries,
  listTakenDays,
} from '@/storage/queries/history';
import { listProducts, putProduct, removeProducts } from '@/storage/queries/products';
import type { Session } from './session';
import type { SharedFile } from './share';

export async function createCsv({ diary }: Session, now: Date): Promise<SharedFile> {
  const [entries, products] = await diary.read((db) =>
    Promise.all([listEntries(db), listProducts(db)]),
  );
  if (entries.length === 0) throw new Problem('There is nothing to export yet. Log a day first.');
  const bytes = new TextEncoder().encode(writeCsv(entries, products));
  return { name: `Skin Diary ${dayOf(now)}.csv`, type: 'csv', bytes };
}

export interface CsvFile {
  name: string;
  table: Table;
}

/** `null` when the person cancels. The picked copy is removed as soon as it has been read. */
export async function pickCsv({ device }: Session): Promise<CsvFile | null> {
  const file = await device.sharing.pickFile();
  if (!file) return null;
  try {
    if (file.size > BYTE_LIMIT) {
      throw new Problem(
        `This file is over the limit of ${sizeText(BYTE_LIMIT)}. Check that it is a CSV file, or split it into smaller ones.`,
      );
    }
    return { name: file.name, table: readTable(await device.files.read(file.uri)) };
  } finally {
    await device.files.remove(file.uri);
  }
}

export interface FinishedImport {
  days: ImportedDay[];
  at: string;
}

/** Adds all of the days or none. One that was logged since the preview is kept as it is. */
export function importDays(
  { device, diary }: Session,
  planned: readonly ImportedDay[],
  now: Date,
): Promise<FinishedImport> {
  const at = now.toISOString();
  const makeId = () => newId(device.crypto);
  return diary.write(['entries', 'products'], async (db) => {
    const taken = await listTakenDays(db);
    const days = planned.filter(({ date }) => !taken.has(date));
    const matcher = createProductMatcher(await listProducts(db), makeId, at);
    const entries = days.map(({ products, ...day }) => ({
      ...day,
      id: makeId(),
      productIds: matcher.idsFor(products, day.date),
      filledInOn: null,
      createdAt: at,
      updatedAt: at,
    }));
    for (const product of matcher.added) await putProduct(db, product);
    await insertImported(db, entries);
    return { days, at };
  });
}

export function undoImport({ diary }: Session, { at }: FinishedImport): Promise<void> {
  return diary.write(['entries', 'products'], async (db) => {
    await deleteEntriesMadeAt(db, at);
    const added = (await listProducts(db)).filter(({ deletedAt }) => deletedAt === at);
    await removeProducts(
      db,
      added.map(({ id }) => id),
      new Date(at),
    );
  });
}
