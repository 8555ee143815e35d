import type { Billing, EntitlementResult } from '@/services/billing/billing';
import { recordEntitlementResult } from '@/store/actions/entitlement-actions';
import type { LibraryStore } from '@/store/library-store';

const STORE_TIMEOUT_MS = 10_000;

/** Asks the app store whether Pro is owned, and records the answer. A timeout is `unavailable`. */
export async function verifyEntitlement(
  store: LibraryStore,
  billing: Billing,
): Promise<EntitlementResult> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeoutResult = new Promise<EntitlementResult>((resolve) => {
    timeoutId = setTimeout(() => resolve({ status: 'unavailable' }), STORE_TIMEOUT_MS);
  });
  const result = await Promise.race([billing.getEntitlement(), timeoutResult]);
  clearTimeout(timeoutId);
  recordEntitlementResult(store, result);
  return result;
}
