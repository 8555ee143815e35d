import { MS_PER_DAY } from '@/domain/local-date';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import { GRACE_PERIOD_DAYS, type ProState } from '@/domain/pro/entitlement';

import { NOW } from '../builders/change-context';
import { renderApp, type RenderOptions } from '../render-app';
import { fillField, pressButton } from '../user-actions';

/** A stored purchase that the fake store, which has sold nothing, refuses at launch. */
function buildRefusedEntitlement(unverifiedDayCount: number) {
  const timestamp = new Date(NOW.getTime() - unverifiedDayCount * MS_PER_DAY).toISOString();
  return { pro: true, purchasedAt: timestamp, lastVerified: timestamp, lastFailure: null };
}

/** The options of `renderApp` that launch the app in each Pro state. */
export const PRO_STATE_OPTIONS: Record<ProState, RenderOptions> = {
  free: {},
  active: { isPro: true },
  gracePeriod: { entitlement: buildRefusedEntitlement(1) },
  expired: { entitlement: buildRefusedEntitlement(GRACE_PERIOD_DAYS + 1) },
};

export function renderStatsTab(options: RenderOptions = {}) {
  return renderApp({ ...options, preferences: { ...DEFAULT_PREFERENCES, lastTab: 'Stats' } });
}

export async function renderGoalsScreen(options: RenderOptions = {}) {
  const app = await renderStatsTab(options);
  await pressButton('Goals');
  return app;
}

export async function saveGoalTarget(target: number) {
  await fillField(/^How many/, String(target));
  await pressButton('Save goal');
}
