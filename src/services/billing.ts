export type PaidPlanId = 'starter' | 'pro' | 'premium';

/** Monthly prices, formatted by the store. A plan that is not on sale has none. */
export type Prices = Partial<Record<PaidPlanId, string>>;

/** The store's proof of a purchase. Only the server's verification of it changes a plan. */
export interface StorePurchase {
  /** The store's id of the subscription. */
  id: string;
  planId: PaidPlanId;
  /** Apple's signed transaction, or Play's purchase token. */
  proof: string;
  /** False until the server has confirmed the purchase. The store remembers this. */
  isFinished: boolean;
}

export type PurchaseOutcome =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'cancelled' | 'pending' };

/** The platform's store. A method rejects when the store fails or cannot be reached. */
export interface Billing {
  /** The server's name for this store, such as `apple`. */
  readonly store: string;
  getPrices(): Promise<Prices>;
  /** The active subscription of the phone's store account. Never prompts. */
  getEntitlement(): Promise<StorePurchase | null>;
  /** `userId` ties the purchase to the account. */
  purchase(planId: PaidPlanId, userId: string): Promise<PurchaseOutcome>;
  /** Like `getEntitlement`, but asks the store first, which may prompt for a password. */
  restore(): Promise<StorePurchase | null>;
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports changes outside `purchase`, such as a pending payment that was approved. */
  subscribeToChanges(listener: () => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}
