import { subDays } from 'date-fns/subDays';

import type { Entitlement } from '@/domain/pro/entitlement';

import { NOW } from './change-context';

/** A stored purchase that was last verified `unverifiedDayCount` days ago. */
export function buildEntitlement(unverifiedDayCount = 0): Entitlement {
  const timestamp = subDays(NOW, unverifiedDayCount).toISOString();
  return { pro: true, purchasedAt: timestamp, lastVerified: timestamp, lastFailure: null };
}
