import type { Billing, Plan, StoreEntitlement } from '@/ports/billing';
import type { AppStore, AppStoreProduct } from '../../../modules/store-billing';
import {
  DAYS_IN,
  NOT_SUBSCRIBED,
  notOnSale,
  PLAN_TYPES,
  planTypeOf,
  PRODUCT_IDS,
} from './products';

function trialDays({ introOffer, isEligibleForIntroOffer }: AppStoreProduct): number | null {
  // Eligibility is about the person, and holds even when the product has no offer.
  if (!isEligibleForIntroOffer || !introOffer?.isFree) return null;
  return introOffer.count * DAYS_IN[introOffer.unit];
}

export function createAppStoreBilling(store: AppStore): Billing {
  async function getEntitlement(): Promise<StoreEntitlement> {
    // Being listed is what counts: during a grace period the date has passed and access goes on.
    const [latest] = (await store.currentEntitlements())
      .filter(
        ({ productId, isVerified, isRevoked }) => planTypeOf(productId) && isVerified && !isRevoked,
      )
      .sort((a, b) => (b.expiresAt ?? 0) - (a.expiresAt ?? 0));
    const productType = latest && planTypeOf(latest.productId);
    if (!productType) return NOT_SUBSCRIBED;
    const expiresAt = latest.expiresAt ? new Date(latest.expiresAt).toISOString() : null;
    return { isPro: true, productType, expiresAt };
  }

  return {
    getEntitlement,

    async getPlans() {
      const products = await store.products(Object.values(PRODUCT_IDS));
      const plans = PLAN_TYPES.flatMap((type): Plan[] => {
        const product = products.find(({ id }) => id === PRODUCT_IDS[type]);
        if (!product) return [];
        const { displayPrice, price } = product;
        return [{ type, displayPrice, amount: price, trialDays: trialDays(product) }];
      });
      return plans.length > 0 ? plans : notOnSale();
    },

    async purchase(plan) {
      const outcome = await store.purchase(PRODUCT_IDS[plan]);
      if (outcome === 'unverified') throw new Error('The purchase could not be verified.');
      return outcome;
    },

    async restore() {
      await store.sync();
      return getEntitlement();
    },

    onChange(listener) {
      const subscription = store.addListener('onChange', () => listener());
      return () => subscription.remove();
    },

    manage: () => store.showManageSubscriptions(),
  };
}
