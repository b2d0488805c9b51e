import { count, desc, eq, sql } from 'drizzle-orm';
import type { Disclosure } from '@/domain/ai/disclosure';
import type { Db } from '../database';
import { disclosures } from '../schema';

type Content = Disclosure['content'];

export async function insertDisclosure(db: Db, disclosure: Disclosure): Promise<void> {
  await db.insert(disclosures).values(disclosure);
}

export async function deleteDisclosure(db: Db, id: string): Promise<void> {
  await db.delete(disclosures).where(eq(disclosures.id, id));
}

/** The newest first, of every kind unless `content` names one. */
export function listDisclosures(db: Db, limit: number, content?: Content): Promise<Disclosure[]> {
  return db
    .select()
    .from(disclosures)
    .where(content && eq(disclosures.content, content))
    .orderBy(desc(disclosures.sentAt), desc(sql`rowid`))
    .limit(limit);
}

export async function countDisclosures(db: Db): Promise<Record<Content, number>> {
  const counts = { text: 0, photo: 0, position: 0 };
  const rows = await db
    .select({ content: disclosures.content, total: count() })
    .from(disclosures)
    .groupBy(disclosures.content);
  for (const { content, total } of rows) counts[content] = total;
  return counts;
}
