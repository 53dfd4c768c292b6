export type PaidPlanId = 'starter' | 'pro' | 'premium';

/** The store's proof of a purchase. Only the server's verification of it changes a plan. */
export interface StorePurchase {
  store: 'apple' | 'google' | 'dev';
  planId: PaidPlanId;
  /** Apple's signed transaction, or Play's purchase token. */
  proof: string;
}

export type PurchaseOutcome = { status: 'purchased'; purchase: StorePurchase } | { status: 'cancelled' | 'pending' | 'failed' };

/** The platform's store. */
export interface Billing {
  /** Monthly prices, formatted by the store. */
  getPrices(): Promise<Partial<Record<PaidPlanId, string>>>;
  getEntitlement(): Promise<StorePurchase | null>;
  /** `userId` ties the purchase to the account. */
  purchase(planId: PaidPlanId, userId: string): Promise<PurchaseOutcome>;
  restore(): Promise<StorePurchase | null>;
}
