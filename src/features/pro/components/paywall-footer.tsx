import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useServices } from '@/providers/services-context';

import { BillingOutcomeNotice } from './billing-outcome-notice';
import { useBillingRequest } from '../hooks/use-billing-request';
import { useProGate } from '../hooks/use-pro-gate';

export function PaywallFooter(): ReactNode {
  const navigation = useRootNavigation();
  const { billing } = useServices();
  const { proState } = useProGate();
  const { sendRequest, pendingKind, outcome } = useBillingRequest();
  const { data: price } = useQuery({ queryKey: ['proPrice'], queryFn: () => billing.getPrice() });

  if (proState === 'active') {
    return (
      <ScreenFooter>
        <Button label="Continue" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    );
  }

  const purchaseLabel =
    price?.status === 'available' ? `Unlock Pro for ${price.localizedPrice}` : 'Unlock Pro';
  const mainKind = proState === 'gracePeriod' ? 'verify' : 'purchase';
  return (
    <ScreenFooter>
      {outcome && <BillingOutcomeNotice {...outcome} />}
      <Button
        label={mainKind === 'verify' ? 'Retry' : purchaseLabel}
        isDisabled={pendingKind !== null}
        isLoading={pendingKind === mainKind}
        onPress={() => sendRequest(mainKind)}
      />
      <Button
        label="Restore purchase"
        variant="text"
        isCompact
        isDisabled={pendingKind !== null}
        isLoading={pendingKind === 'restore'}
        onPress={() => sendRequest('restore')}
      />
    </ScreenFooter>
  );
}
