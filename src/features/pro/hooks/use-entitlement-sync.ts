import { useEffect } from 'react';

import { useOnForeground } from '@/hooks/use-on-foreground';
import { useLibraryStore } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';
import { recordEntitlementResult } from '@/store/actions/entitlement-actions';

import { verifyEntitlement } from '../verify-entitlement';

/** Checks the purchase at launch and on each return to the app, and follows the store's updates. */
export function useEntitlementSync(): void {
  const store = useLibraryStore();
  const { billing } = useServices();

  useOnForeground(() => void verifyEntitlement(store, billing));
  useEffect(() => {
    void verifyEntitlement(store, billing);
    return billing.subscribe((result) => recordEntitlementResult(store, result));
  }, [billing, store]);
}
