import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { PRO_FEATURES, type ProFeature } from '@/constants/pro-features';
import { GRACE_PERIOD_DAYS } from '@/domain/pro/entitlement';
import { useLibrary } from '@/providers/library-provider';

import { useProGate } from '../hooks/use-pro-gate';

/** Says which feature led to the paywall, and why an earlier purchase does not unlock it. */
export function PaywallReason({ feature }: { feature?: ProFeature }): ReactNode {
  const { proState } = useProGate();
  const lastFailure = useLibrary((state) => state.entitlement.lastFailure);
  if (proState === 'active') return null;

  const cause =
    lastFailure === 'refused' ? 'The store no longer lists it.' : "The store didn't answer.";
  return (
    <>
      {feature && (
        <Notice
          icon={PRO_FEATURES[feature].icon}
          title={`${PRO_FEATURES[feature].title}: part of Pro`}
          message={PRO_FEATURES[feature].description}
        />
      )}
      {proState === 'gracePeriod' && (
        <Notice
          icon="time"
          title="We couldn't confirm your purchase"
          message={`${cause} Making new Pro items is paused, and Pro views stay open for up to ${GRACE_PERIOD_DAYS} days. Everything you saved stays yours.`}
        />
      )}
      {proState === 'expired' && (
        <Notice
          icon="time"
          title={`Pro hasn't been confirmed for over ${GRACE_PERIOD_DAYS} days`}
          message={`${cause} Restore your purchase to unlock it again. Everything you saved stays yours.`}
        />
      )}
    </>
  );
}
