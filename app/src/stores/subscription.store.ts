import { loadPlans, purchasePlan } from '@/services/subscription';
import { useAction, useDiaryQuery } from './query';

/** Asked afresh for each paywall, since a purchase uses up the trial. */
export function usePlans() {
  return useDiaryQuery({ key: ['plans'], reads: [], load: loadPlans, gcTime: 0 });
}

export function usePurchase() {
  return useAction(purchasePlan, { inlineError: true });
}
