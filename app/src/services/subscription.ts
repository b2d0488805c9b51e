import { Problem } from '@/domain/problem';
import type { Plan, PlanType, PurchaseOutcome, StoreEntitlement } from '@/ports/billing';
import type { Diary } from '@/storage/diary';
import { readSettings } from '@/storage/queries/settings';
import type { Session } from './session';
import { updateSettings } from './settings';

/** `unconfirmed`: the store took the purchase, and doesn't list it yet. */
export type PurchaseResult = PurchaseOutcome | 'unconfirmed';

const UNREACHABLE = 'The store can’t be reached. Check your connection, then try again.';

const refuse = (message: string) => (): never => {
  throw new Problem(message);
};

/** Offline, a store answers from its own copy, which can't have heard of a renewal. */
const isUnsure = async ({ device }: Session, answer: StoreEntitlement) =>
  !answer.isPro && !(await device.network.isOnline());

/** An unsure no is set aside only where the cached date will end the subscription instead. */
async function askStore(session: Session): Promise<StoreEntitlement> {
  const answer = await session.device.billing.getEntitlement();
  if (await isUnsure(session, answer)) {
    const { entitlement } = await session.diary.read(readSettings);
    if (entitlement?.expiresAt) throw new Problem(UNREACHABLE);
  }
  return answer;
}

let questions = 0;
const latestAnswered = new WeakMap<Diary, number>();

/** Caches the store's answer, unless a later question has been answered in the meantime. */
async function cacheAnswer(session: Session, answer: Promise<StoreEntitlement>): Promise<boolean> {
  const question = ++questions;
  const entitlement = { ...(await answer), checkedAt: new Date().toISOString() };
  if (question > (latestAnswered.get(session.diary) ?? 0)) {
    latestAnswered.set(session.diary, question);
    await updateSettings(session, { entitlement });
  }
  return entitlement.isPro;
}

/** Whether the store confirmed a subscription. When it can't be asked, the cache stays as it is. */
export function refreshEntitlement(session: Session): Promise<boolean> {
  return cacheAnswer(session, askStore(session)).catch(() => false);
}

export function loadPlans({ device }: Session): Promise<Plan[]> {
  return device.billing.getPlans().catch(refuse(UNREACHABLE));
}

export async function purchasePlan(session: Session, plan: PlanType): Promise<PurchaseResult> {
  const outcome = await session.device.billing
    .purchase(plan)
    .catch(refuse('The store couldn’t complete the purchase. Please try again.'));
  if (outcome !== 'purchased') return outcome;
  return (await refreshEntitlement(session)) ? outcome : 'unconfirmed';
}

/** Whether the store account has a subscription. */
export async function restorePurchases(session: Session): Promise<boolean> {
  // Signing in leaves the app, and the check made on return must not outrank this answer.
  const answer = await session.device.billing.restore().catch(refuse(UNREACHABLE));
  if (await isUnsure(session, answer)) throw new Problem(UNREACHABLE);
  return cacheAnswer(session, Promise.resolve(answer));
}

export function manageSubscription({ device }: Session): Promise<void> {
  return device.billing.manage().catch(refuse(UNREACHABLE));
}
