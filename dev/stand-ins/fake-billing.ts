import type {
  Billing,
  PaidPlanId,
  Prices,
  PurchaseOutcome,
  StorePurchase,
} from '@/services/billing';
import { type KeyValueStore, readJsonItem } from '@/services/storage';

export const FAKE_OUTCOMES = [
  'success',
  'cancel',
  'failure',
  'pending',
] as const;
export type FakeOutcome = (typeof FAKE_OUTCOMES)[number];

const STORAGE_KEY = 'fake-billing.entitlement';

/** A store whose proofs only the development server accepts. */
export class FakeBilling implements Billing {
  readonly store = 'dev';
  /** How every purchase ends. */
  outcome: FakeOutcome = 'success';
  /** Null makes the store unreachable. */
  prices: Prices | null = { starter: '$2.99', pro: '$6.99', premium: '$11.99' };
  openedSettingsCount = 0;
  private pendingOrder?: { planId: PaidPlanId; userId: string };
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: KeyValueStore) {}

  /** Scripts the plan that the store account holds. */
  async setEntitlement(
    planId: PaidPlanId,
    userId: string,
    isFinished = false,
  ): Promise<StorePurchase> {
    const purchase = {
      id: userId,
      planId,
      proof: `${planId}:${userId}`,
      isFinished,
    };
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(purchase));
    return purchase;
  }

  async approvePendingPurchase(): Promise<void> {
    if (this.pendingOrder) {
      await this.setEntitlement(
        this.pendingOrder.planId,
        this.pendingOrder.userId,
      );
      this.pendingOrder = undefined;
      this.listeners.forEach(listener => listener());
    }
  }

  async getPrices(): Promise<Prices> {
    if (!this.prices) {
      throw new Error('FakeBilling.prices is null.');
    }
    return this.prices;
  }

  async getEntitlement(): Promise<StorePurchase | null> {
    return (
      (await readJsonItem<StorePurchase>(this.storage, STORAGE_KEY)) ?? null
    );
  }

  async purchase(planId: PaidPlanId, userId: string): Promise<PurchaseOutcome> {
    switch (this.outcome) {
      case 'success':
        return {
          status: 'purchased',
          purchase: await this.setEntitlement(planId, userId),
        };
      case 'cancel':
        return { status: 'cancelled' };
      case 'pending':
        this.pendingOrder = { planId, userId };
        return { status: 'pending' };
      case 'failure':
        throw new Error('FakeBilling.outcome is "failure".');
    }
  }

  restore(): Promise<StorePurchase | null> {
    return this.getEntitlement();
  }

  async finishPurchase({ planId, id }: StorePurchase): Promise<void> {
    await this.setEntitlement(planId, id, true);
  }

  subscribeToChanges(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openSubscriptionSettings(): Promise<void> {
    this.openedSettingsCount += 1;
  }
}
