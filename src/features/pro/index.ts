import { TASK_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { PaywallScreen } from './screens/paywall-screen';

export { ProBanner } from './components/pro-banner';
export { ProTag } from './components/pro-tag';
export { ProView } from './components/pro-view';
export { useEntitlementSync } from './hooks/use-entitlement-sync';
export { useProGate } from './hooks/use-pro-gate';

export const proScreens = {
  Paywall: { screen: PaywallScreen, options: TASK_SCREEN_OPTIONS },
} satisfies ScreenConfigs;
