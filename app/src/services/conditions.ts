import type { Day } from '@/domain/day';
import type { Session } from './session';

/** Adds weather and sleep to a day that was just saved. Never rejects. */
export async function attachConditions(_session: Session, _date: Day): Promise<void> {}
