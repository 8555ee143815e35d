import { GRACE_PERIOD_DAYS, type ProState } from '@/domain/pro/entitlement';

import { buildEntitlement } from './builders/entitlement';
import type { RenderOptions } from './render-app';

/**
 * The options of `renderApp` that launch the app in each Pro state. `FakeBilling` has no purchase
 * unless `isPro` is set, so a stored entitlement fails its verification at launch.
 */
export const PRO_STATE_OPTIONS: Record<ProState, RenderOptions> = {
  free: {},
  active: { isPro: true },
  gracePeriod: { entitlement: buildEntitlement(1) },
  expired: { entitlement: buildEntitlement(GRACE_PERIOD_DAYS + 1) },
};
