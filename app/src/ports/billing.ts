export type PlanType = 'monthly' | 'annual';

export interface Plan {
  type: PlanType;
  /** As the store writes it, with its currency. */
  displayPrice: string;
  /** The same price as a number, for comparing plans. */
  amount: number;
  /** Length of the free trial that this person can still take, or `null`. */
  trialDays: number | null;
}

export interface StoreEntitlement {
  isPro: boolean;
  productType: PlanType | 'none';
  /** ISO time. Play gives none. */
  expiresAt: string | null;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending';

/** Every call rejects when the store can't be reached or refuses. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanType): Promise<PurchaseOutcome>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Fires when a purchase changes outside the app. Returns the unsubscribe function. */
  onChange(listener: () => void): () => void;
  /** Opens the store's own subscription page. */
  manage(): Promise<void>;
}
