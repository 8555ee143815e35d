import { useMutation } from '@tanstack/react-query';

import { useLibraryStore } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';
import type { PurchaseResult } from '@/services/billing/billing';
import { recordEntitlementResult } from '@/store/actions/entitlement-actions';

import { verifyEntitlement } from '../verify-entitlement';

export type BillingRequestKind = 'purchase' | 'restore' | 'verify';

export interface BillingOutcome {
  kind: BillingRequestKind;
  status: PurchaseResult['status'];
}

export interface BillingRequest {
  sendRequest: (kind: BillingRequestKind) => void;
  pendingKind: BillingRequestKind | null;
  outcome: BillingOutcome | null;
}

/** Sends one request at a time to the app store, and keeps the latest outcome. */
export function useBillingRequest(): BillingRequest {
  const store = useLibraryStore();
  const { billing } = useServices();

  async function sendBillingRequest(kind: BillingRequestKind): Promise<PurchaseResult> {
    if (kind === 'verify') return verifyEntitlement(store, billing);
    const result = kind === 'purchase' ? await billing.purchasePro() : await billing.restore();
    if (result.status === 'owned') recordEntitlementResult(store, result);
    return result;
  }

  const mutation = useMutation({ mutationFn: sendBillingRequest });
  return {
    sendRequest: mutation.mutate,
    pendingKind: mutation.isPending ? mutation.variables : null,
    outcome: mutation.isSuccess ? { kind: mutation.variables, status: mutation.data.status } : null,
  };
}
