import type { Entitlement } from './entitlement';

export type PaidFeature =
  | 'ai-summary'
  | 'pdf'
  | 'visit-summary'
  | 'long-report'
  | 'compare'
  | 'side-angles'
  | 'timelapse'
  | 'cycle-analysis';

const OFFLINE_GRACE_MS = 3 * 86_400_000;

/** The paid gate. The store's answer beats the date; without a newer answer the date counts. */
export function isPaidOpen(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) return false;
  if (entitlement.expiresAt === null) return true;
  const lastKnownLive = Math.max(
    Date.parse(entitlement.expiresAt),
    Date.parse(entitlement.checkedAt),
  );
  return now.getTime() <= lastKnownLive + OFFLINE_GRACE_MS;
}
