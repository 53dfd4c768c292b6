import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export type NativePrice = { productId: string; displayPrice: string };

export type NativePurchase = {
  id: string;
  productId: string;
  proof: string;
  isFinished: boolean;
};

export interface Spec extends TurboModule {
  getPrices(productIds: string[]): Promise<NativePrice[]>;
  /** Lists the paid, active subscriptions. */
  getPurchases(): Promise<NativePurchase[]>;
  /** Resolves to `purchased`, `cancelled` or `pending`. */
  purchase(productId: string, accountId: string): Promise<string>;
  syncPurchases(): Promise<void>;
  finishPurchase(purchaseId: string): Promise<void>;
  /** Starts `onPurchasesChanged`. Further calls do nothing. */
  startObserving(): void;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
