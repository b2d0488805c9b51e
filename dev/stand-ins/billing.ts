import type { Billing, StoreEntitlement } from '@/ports/billing';
import { TRIAL_DAYS, type Controls } from './controls';

export function createFakeBilling(controls: Controls): Billing {
  function reachStore() {
    const state = controls.get();
    if (!state.storeReachable || state.airplaneMode) throw new Error('The store is unreachable');
    return state;
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const { subscription } = reachStore();
    return subscription && Date.parse(subscription.expiresAt) > Date.now()
      ? { isPro: true, productType: subscription.plan, expiresAt: subscription.expiresAt }
      : { isPro: false, productType: 'none', expiresAt: null };
  }

  return {
    getEntitlement,
    async getPlans() {
      const trialDays = reachStore().trialEligible ? TRIAL_DAYS : null;
      return [
        { type: 'monthly', displayPrice: '£3.99', amount: 3.99, trialDays },
        { type: 'annual', displayPrice: '£29.99', amount: 29.99, trialDays },
      ];
    },
    async purchase(plan) {
      switch (reachStore().purchaseOutcome) {
        case 'fail':
          throw new Error('The store declined the payment');
        case 'cancel':
          return 'cancelled';
        case 'pending':
          controls.set({ pendingPlan: plan });
          return 'pending';
        case 'succeed':
          controls.approvePurchase(plan);
          return 'purchased';
      }
    },
    async restore() {
      const { restorable } = reachStore();
      if (restorable) {
        controls.set({ subscription: restorable, restorable: null, trialEligible: false });
      }
      return getEntitlement();
    },
    onChange: (listener) =>
      controls.subscribe((state, before) => {
        if (state.subscription !== before.subscription) listener();
      }),
    manage: async () => controls.set({ manageOpened: reachStore().manageOpened + 1 }),
  };
}
