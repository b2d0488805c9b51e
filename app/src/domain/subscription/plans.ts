import type { Plan, PlanType } from '@/ports/billing';
import { dayOf } from '../day';
import { counted, type Format } from '../format';
import type { Entitlement } from './entitlement';

export const PLAN_WORDS: Record<PlanType, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  annual: { name: 'Annual', period: 'year' },
};

/** "£29.99 a year". */
export function priceText({ displayPrice, type }: Plan): string {
  return `${displayPrice} a ${PLAN_WORDS[type].period}`;
}

/** What the person agrees to by subscribing. */
export function offerText(plan: Plan): string {
  const trial = plan.trialDays ? `Free for ${counted(plan.trialDays, 'day')}, then ` : '';
  return `${trial}${priceText(plan)}. Renews until you cancel.`;
}

/** What a year saves on twelve months, rounded down. `null` when that is under 1%. */
export function annualSaving(plans: readonly Plan[]): number | null {
  const amount = (type: PlanType) => plans.find((plan) => plan.type === type)?.amount;
  const [monthly, annual] = [amount('monthly'), amount('annual')];
  if (!monthly || !annual) return null;
  const percent = Math.floor(100 - (100 * annual) / (12 * monthly));
  return percent >= 1 ? percent : null;
}

/** "Annual plan, renews or ends 7 Jan 2028". A date that the store has overruled is left out. */
export function subscriptionText(entitlement: Entitlement, format: Format): string {
  const { productType, expiresAt, checkedAt } = entitlement;
  const plan = productType === 'none' ? 'Subscribed' : `${PLAN_WORDS[productType].name} plan`;
  return expiresAt !== null && Date.parse(expiresAt) > Date.parse(checkedAt)
    ? `${plan}, renews or ends ${format.day(dayOf(new Date(expiresAt)))}`
    : plan;
}
