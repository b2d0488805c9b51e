import type { PlanType, StoreEntitlement } from '@/ports/billing';

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PlanType, string> = {
  monthly: 'skindiary.monthly',
  annual: 'skindiary.annual',
};

export const PLAN_TYPES: PlanType[] = ['monthly', 'annual'];

export const NOT_SUBSCRIBED: StoreEntitlement = {
  isPro: false,
  productType: 'none',
  expiresAt: null,
};

export const DAYS_IN = { day: 1, week: 7, month: 30, year: 365 };

export function planTypeOf(productId: string): PlanType | undefined {
  return PLAN_TYPES.find((type) => PRODUCT_IDS[type] === productId);
}

export function notOnSale(): never {
  throw new Error('The store has no such subscription on sale.');
}
