import type { Settings } from '../settings';

export type ConsentKind = 'general' | 'photo';
export type Consents = Pick<Settings, 'aiConsentAt' | 'photoAiConsentAt'>;

/** When that consent was given, or `null`. Photo consent counts only on top of the general one. */
export function consentedAt(consents: Consents, kind: ConsentKind): string | null {
  if (consents.aiConsentAt === null) return null;
  return kind === 'general' ? consents.aiConsentAt : consents.photoAiConsentAt;
}

export function afterGranting(consents: Consents, kind: ConsentKind, now: Date): Consents {
  const { aiConsentAt } = consents;
  const photoAiConsentAt = consentedAt(consents, 'photo');
  return kind === 'general'
    ? { aiConsentAt: aiConsentAt ?? now.toISOString(), photoAiConsentAt }
    : { aiConsentAt, photoAiConsentAt: aiConsentAt && (photoAiConsentAt ?? now.toISOString()) };
}

/** Revoking the general consent revokes both. */
export function afterRevoking({ aiConsentAt }: Consents, kind: ConsentKind): Consents {
  return { aiConsentAt: kind === 'general' ? null : aiConsentAt, photoAiConsentAt: null };
}
