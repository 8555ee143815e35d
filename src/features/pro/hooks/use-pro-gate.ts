import type { ProFeature } from '@/constants/pro-features';
import { getProState, type ProState } from '@/domain/pro/entitlement';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibrary } from '@/providers/library-provider';

interface ProGate {
  proState: ProState;
  /** Whether Pro views, such as detailed statistics, are open. */
  canViewPro: boolean;
  /** Whether Pro creation, such as a new premium card, is open. */
  canCreatePro: boolean;
  /** Returns `canCreatePro`. When that is false, it opens the paywall, which says why. */
  checkProAccess: (feature: ProFeature) => boolean;
  /** Calls `onAllowed` when `checkProAccess` passes. */
  requirePro: (feature: ProFeature, onAllowed: () => void) => void;
}

/** The access check for every Pro feature. Reading saved data never requires it. */
export function useProGate(): ProGate {
  const navigation = useRootNavigation();
  const proState = useLibrary((state) => getProState(state.entitlement, new Date()));
  const canCreatePro = proState === 'active';

  function checkProAccess(feature: ProFeature): boolean {
    if (!canCreatePro) navigation.navigate('Paywall', { feature });
    return canCreatePro;
  }

  function requirePro(feature: ProFeature, onAllowed: () => void): void {
    if (checkProAccess(feature)) onAllowed();
  }

  return {
    proState,
    canViewPro: canCreatePro || proState === 'gracePeriod',
    canCreatePro,
    checkProAccess,
    requirePro,
  };
}
