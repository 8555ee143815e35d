import { MS_PER_DAY, type Timestamp } from '../local-date';

export const GRACE_PERIOD_DAYS = 30;

export interface Entitlement {
  pro: boolean;
  purchasedAt: Timestamp | null;
  /** When the store last confirmed the purchase. */
  lastVerified: Timestamp | null;
  /** Why the latest check did not confirm the purchase, or null when it did. */
  lastFailure: 'refused' | 'noResponse' | null;
}

export type ProState = 'free' | 'active' | 'gracePeriod' | 'expired';

export const FREE_ENTITLEMENT: Entitlement = {
  pro: false,
  purchasedAt: null,
  lastVerified: null,
  lastFailure: null,
};

export function getProState(entitlement: Entitlement, now: Date): ProState {
  if (!entitlement.pro || entitlement.lastVerified === null) return 'free';
  if (entitlement.lastFailure === null) return 'active';
  const unverifiedMs = now.getTime() - Date.parse(entitlement.lastVerified);
  return unverifiedMs <= GRACE_PERIOD_DAYS * MS_PER_DAY ? 'gracePeriod' : 'expired';
}

export type Verification =
  { status: 'confirmed'; purchasedAt: Timestamp } | { status: 'refused' | 'noResponse' };

/** A failed check keeps the purchase and `lastVerified`, from which the grace period runs. */
export function applyVerification(
  entitlement: Entitlement,
  verification: Verification,
  now: Date,
): Entitlement {
  if (verification.status === 'confirmed') {
    const { purchasedAt } = verification;
    return { pro: true, purchasedAt, lastVerified: now.toISOString(), lastFailure: null };
  }
  return entitlement.pro ? { ...entitlement, lastFailure: verification.status } : entitlement;
}
