import { afterGranting, afterRevoking, type ConsentKind, type Consents } from '@/domain/ai/consent';
import { putSettings, readSettings } from '@/storage/queries/settings';
import type { Session } from '../session';

function change({ diary }: Session, next: (consents: Consents) => Consents): Promise<void> {
  return diary.write(['settings'], async (db) => putSettings(db, next(await readSettings(db))));
}

export function grantConsent(session: Session, kind: ConsentKind, now: Date): Promise<void> {
  return change(session, (consents) => afterGranting(consents, kind, now));
}

export function revokeConsent(session: Session, kind: ConsentKind): Promise<void> {
  return change(session, (consents) => afterRevoking(consents, kind));
}
