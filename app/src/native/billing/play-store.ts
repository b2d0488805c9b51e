import { Linking } from 'react-native';
import type { Billing, Plan, PurchaseOutcome, StoreEntitlement } from '@/ports/billing';
import type { PlayOffer, PlayPurchase, PlayStore } from '../../../modules/store-billing';
import {
  DAYS_IN,
  NOT_SUBSCRIBED,
  notOnSale,
  PLAN_TYPES,
  planTypeOf,
  PRODUCT_IDS,
} from './products';

const SUBSCRIPTIONS_PAGE = 'https://play.google.com/store/account/subscriptions';
const RESPONSE = { ok: 0, cancelled: 1, alreadyOwned: 7 };
const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;

/** The days in an ISO 8601 period such as "P1W". */
function daysInPeriod(period: string): number {
  return Object.entries(PERIOD_UNITS).reduce(
    (days, [letter, unit]) =>
      days + Number(period.match(`(\\d+)${letter}`)?.[1] ?? 0) * DAYS_IN[unit],
    0,
  );
}

function trialDays({ phases: [first] }: PlayOffer): number | null {
  return first?.priceMicros === 0 ? daysInPeriod(first.period) : null;
}

/** Play lists only the offers that this person can take: a free trial, or else the base plan. */
function chooseOffer(offers: PlayOffer[], productId: string): PlayOffer | undefined {
  const own = offers.filter((offer) => offer.productId === productId);
  return own.find(trialDays) ?? own.find(({ offerId }) => !offerId);
}

function outcomeOf(purchases: PlayPurchase[]): PurchaseOutcome | undefined {
  const states = purchases.map(({ state }) => state);
  return (['purchased', 'pending'] as const).find((state) => states.includes(state));
}

export function createPlayBilling(store: PlayStore): Billing {
  /** Play refunds what isn't acknowledged within three days, so every look tries again. */
  async function ownPurchases(): Promise<PlayPurchase[]> {
    const purchases = (await store.purchases()).filter((one) => one.productIds.some(planTypeOf));
    await Promise.allSettled(
      purchases
        .filter(({ state, isAcknowledged }) => state === 'purchased' && !isAcknowledged)
        .map(({ token }) => store.acknowledge(token)),
    );
    return purchases;
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const [productType] = (await ownPurchases())
      .filter(({ state }) => state === 'purchased')
      .flatMap(({ productIds }) => productIds.flatMap((id) => planTypeOf(id) ?? []));
    return productType ? { isPro: true, productType, expiresAt: null } : NOT_SUBSCRIBED;
  }

  return {
    getEntitlement,
    restore: getEntitlement,

    async getPlans() {
      const offers = await store.offers(Object.values(PRODUCT_IDS));
      const plans = PLAN_TYPES.flatMap((type): Plan[] => {
        const offer = chooseOffer(offers, PRODUCT_IDS[type]);
        const renewal = offer?.phases.at(-1);
        if (!offer || !renewal) return [];
        const { displayPrice, priceMicros } = renewal;
        return [{ type, displayPrice, amount: priceMicros / 1e6, trialDays: trialDays(offer) }];
      });
      return plans.length > 0 ? plans : notOnSale();
    },

    async purchase(plan) {
      // Play would sell the second plan beside the first, and charge for both.
      const standing = outcomeOf(await ownPurchases());
      if (standing) return standing;
      const productId = PRODUCT_IDS[plan];
      const offer = chooseOffer(await store.offers([productId]), productId) ?? notOnSale();
      const response = await store.purchase(productId, offer.token);
      if (response === RESPONSE.cancelled) return 'cancelled';
      if (response !== RESPONSE.ok && response !== RESPONSE.alreadyOwned) {
        throw new Error(`Play refused the purchase with response ${response}.`);
      }
      return outcomeOf(await ownPurchases()) ?? 'pending';
    },

    onChange(listener) {
      const subscription = store.addListener('onChange', () => listener());
      return () => subscription.remove();
    },

    manage: () => Linking.openURL(SUBSCRIPTIONS_PAGE),
  };
}
