import { eq } from 'drizzle-orm';
import type { Crypto } from '@/ports/crypto';
import type { Database, Db } from './database';
import { newId } from './ids';
import { drafts, looseFiles, photos, reports } from './schema';
import { thumbnailOf, type SealedFiles } from './sealed-files';

/** Seals a new file, with its thumbnail if it has one, and returns its name. */
export type Seal = (bytes: Uint8Array, thumbnail?: Uint8Array) => Promise<string>;

async function isOwned(db: Db, name: string): Promise<boolean> {
  return (
    (await db.$count(photos, eq(photos.filePath, name))) > 0 ||
    (await db.$count(reports, eq(reports.pdfPath, name))) > 0
  );
}

/**
 * A file is listed as loose before it is written, and triggers list it again when its row goes.
 * Sweeping reads only that list, so it survives a kill and costs the same in a diary of any size.
 */
export function trackLooseFiles(database: Database, files: SealedFiles, crypto: Crypto) {
  const inUse = new Set<string>();

  const sweep = () =>
    database.read(async (db) => {
      const loose = (await db.select().from(looseFiles)).filter(({ name }) => !inUse.has(name));
      if (loose.length === 0) return;
      const drafted = (await db.select().from(drafts)).flatMap(({ form }) => form.photos);
      for (const { name } of loose) {
        if (drafted.some((shot) => shot.filePath === name)) continue;
        if (!(await isOwned(db, name))) {
          await files.remove(name);
          await files.remove(thumbnailOf(name));
        }
        await db.delete(looseFiles).where(eq(looseFiles.name, name));
      }
    });

  /** A failed sweep leaves its list for the next one. */
  const trySweep = () => sweep().catch(() => {});

  async function withNewFiles<T>(work: (seal: Seal) => Promise<T>): Promise<T> {
    const names: string[] = [];
    try {
      return await work(async (bytes, thumbnail) => {
        const name = newId(crypto);
        names.push(name);
        inUse.add(name);
        await database.transact((db) => db.insert(looseFiles).values({ name }));
        await files.write(name, bytes);
        if (thumbnail) await files.write(thumbnailOf(name), thumbnail);
        return name;
      });
    } finally {
      names.forEach((name) => inUse.delete(name));
      await trySweep();
    }
  }

  return { sweep: trySweep, withNewFiles };
}
