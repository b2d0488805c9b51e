import type { Day } from '@/domain/day';
import { findPatterns, PATTERN_DAYS, type Patterns } from '@/domain/patterns/patterns';
import { listPatternDays } from '@/storage/queries/patterns';
import type { Session } from '../session';

export async function loadPatterns({ diary }: Session, today: Day): Promise<Patterns> {
  return findPatterns(await diary.read((db) => listPatternDays(db, today, PATTERN_DAYS)));
}
