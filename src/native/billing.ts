/** Billing over StoreKit 2 and Play Billing. */
import { Linking, Platform } from 'react-native';
import type { Billing, PaidPlanId, StorePurchase } from '@/services/billing';
import StoreBilling from './specs/NativeStoreBilling';

const PLAN_IDS_DESCENDING: PaidPlanId[] = ['premium', 'pro', 'starter'];
const STORE =
  Platform.OS === 'ios'
    ? {
        name: 'apple',
        settingsUrl: 'https://apps.apple.com/account/subscriptions',
      }
    : {
        name: 'google',
        settingsUrl: 'https://play.google.com/store/account/subscriptions',
      };

function getProductId(planId: PaidPlanId): string {
  return `app.sundry.${planId}.monthly`;
}

/** Returns the purchases of known plans, highest plan first. */
async function listPurchases(): Promise<StorePurchase[]> {
  const purchases = await StoreBilling.getPurchases();
  return PLAN_IDS_DESCENDING.flatMap(planId =>
    purchases
      .filter(({ productId }) => productId === getProductId(planId))
      .map(({ id, proof, isFinished }) => ({ id, planId, proof, isFinished })),
  );
}

export const billing: Billing = {
  store: STORE.name,
  async getPrices() {
    const prices = await StoreBilling.getPrices(
      PLAN_IDS_DESCENDING.map(getProductId),
    );
    return Object.fromEntries(
      PLAN_IDS_DESCENDING.map(planId => [
        planId,
        prices.find(({ productId }) => productId === getProductId(planId))
          ?.displayPrice,
      ]),
    );
  },
  getEntitlement: async () => (await listPurchases())[0] ?? null,
  async purchase(planId, userId) {
    const status = await StoreBilling.purchase(getProductId(planId), userId);
    if (status === 'cancelled') {
      return { status };
    }
    const purchases = status === 'purchased' ? await listPurchases() : [];
    // After a downgrade, the App Store lists the old plan until the period ends.
    const purchase =
      purchases.find(item => item.planId === planId) ?? purchases[0];
    return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
  },
  async restore() {
    await StoreBilling.syncPurchases();
    return billing.getEntitlement();
  },
  finishPurchase: purchase => StoreBilling.finishPurchase(purchase.id),
  subscribeToChanges(listener) {
    const subscription = StoreBilling.onPurchasesChanged(listener);
    StoreBilling.startObserving();
    return () => subscription.remove();
  },
  openSubscriptionSettings: () => Linking.openURL(STORE.settingsUrl),
};
