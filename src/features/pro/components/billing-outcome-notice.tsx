import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';

import type { BillingOutcome } from '../hooks/use-billing-request';

export function BillingOutcomeNotice({ kind, status }: BillingOutcome): ReactNode {
  switch (status) {
    case 'owned':
      return null;
    case 'cancelled':
      return (
        <Notice
          icon="close-circle"
          tone="neutral"
          title="Cancelled"
          message="You weren't charged."
        />
      );
    case 'pending':
      return (
        <Notice
          icon="hourglass"
          title="Waiting for approval"
          message="Pro unlocks by itself once the store confirms the payment."
        />
      );
    case 'offline':
      return (
        <Notice
          icon="cloud-offline"
          title="You're offline"
          message="Connect to the internet and try again."
        />
      );
    case 'unavailable':
      return (
        <Notice
          icon="alert-circle"
          tone="error"
          title="The store isn't available"
          message="Check that you're signed in to it and that purchases are allowed."
        />
      );
    case 'notOwned':
      return kind === 'purchase' ? (
        <Notice
          icon="card"
          tone="error"
          title="The purchase didn't go through"
          message="Check your payment method in the store."
        />
      ) : (
        <Notice
          icon="search"
          title="No purchase found"
          message="Sign in to the store with the account that bought Pro."
        />
      );
  }
}
