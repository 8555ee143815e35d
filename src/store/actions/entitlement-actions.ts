import { applyVerification, type Verification } from '@/domain/pro/entitlement';
import type { EntitlementResult } from '@/services/billing/billing';

import type { LibraryStore } from '../library-store';
import { writeRecordBestEffort } from '../library-writes';

export function recordEntitlementResult(store: LibraryStore, result: EntitlementResult): void {
  const { entitlement } = store.getState();
  const nextEntitlement = applyVerification(entitlement, toVerification(result), new Date());
  if (nextEntitlement !== entitlement) writeRecordBestEffort(store, 'entitlement', nextEntitlement);
}

function toVerification(result: EntitlementResult): Verification {
  switch (result.status) {
    case 'owned':
      return { status: 'confirmed', purchasedAt: result.purchasedAt };
    case 'notOwned':
    case 'pending':
      return { status: 'refused' };
    case 'offline':
    case 'unavailable':
      return { status: 'noResponse' };
  }
}
