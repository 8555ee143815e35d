import { reportError } from '@/lib/report-error';

import type { Billing, EntitlementResult, PurchaseResult } from './billing';
import type { StoreBillingModule, StorePurchase } from '../../../modules/store-billing';
import { hasErrorCode } from '../has-error-code';
import type { Network } from '../network/network';

/** A non-consumable product with this ID must exist in both stores. */
const PRO_PRODUCT_ID = 'foxleaf_pro';

type FailureResult = { status: 'offline' } | { status: 'unavailable' };

export function createStoreBilling(store: StoreBillingModule, network: Network): Billing {
  function toFailureResult(error: unknown): FailureResult {
    // Without a connection, both stores also give errors that do not name the network.
    if (hasErrorCode(error, 'ERR_STORE_OFFLINE') || !network.isOnline()) {
      return { status: 'offline' };
    }
    reportError(error);
    return { status: 'unavailable' };
  }

  function toPromptFailureResult(error: unknown): PurchaseResult {
    if (hasErrorCode(error, 'ERR_STORE_CANCELLED')) return { status: 'cancelled' };
    return toFailureResult(error);
  }

  // Google Play refunds a purchase that is unacknowledged after three days. A failure leaves the
  // purchase owned, and the next query retries.
  function acknowledgePurchase(token: string): void {
    store.acknowledgePurchase?.(token).catch(reportError);
  }

  function processPurchase(purchase: StorePurchase): EntitlementResult {
    if (purchase.state === 'none') return { status: 'notOwned' };
    if (purchase.state === 'pending') return { status: 'pending' };
    if (purchase.unacknowledgedToken) acknowledgePurchase(purchase.unacknowledgedToken);
    return { status: 'owned', purchasedAt: new Date(purchase.purchasedAtMs).toISOString() };
  }

  async function getEntitlement(): Promise<EntitlementResult> {
    const result = await store.getPurchase(PRO_PRODUCT_ID).then(processPurchase, toFailureResult);
    // Offline, a store may answer from a cache that lacks the purchase, which is not a refusal.
    return result.status === 'notOwned' && !network.isOnline() ? { status: 'offline' } : result;
  }

  return {
    getEntitlement,
    purchasePro: () =>
      store.purchaseProduct(PRO_PRODUCT_ID).then(processPurchase, toPromptFailureResult),
    async restore() {
      try {
        await store.syncPurchases?.();
      } catch (error) {
        // Offline, AppStore.sync() is reported to throw userCancelled.
        return network.isOnline() ? toPromptFailureResult(error) : { status: 'offline' };
      }
      return getEntitlement();
    },
    async getPrice() {
      try {
        return { status: 'available', localizedPrice: await store.getPrice(PRO_PRODUCT_ID) };
      } catch (error) {
        return toFailureResult(error);
      }
    },
    subscribe(listener) {
      const subscription = store.addListener('onPurchasesChanged', () => {
        void getEntitlement().then(listener);
      });
      return () => subscription.remove();
    },
  };
}
