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
  /** Calls `onAllowed` when Pro creation is open. Otherwise the paywall says why it is not. */
  requirePro: (feature: ProFeature, onAllowed: () => void) => void;
}

/** The one gate of every Pro feature. Saved data is never behind it. */
export function useProGate(): ProGate {
  const navigation = useRootNavigation();
  const proState = useLibrary((state) => getProState(state.entitlement, new Date()));
  const canCreatePro = proState === 'active';

  function requirePro(feature: ProFeature, onAllowed: () => void): void {
    if (canCreatePro) onAllowed();
    else navigation.navigate('Paywall', { feature });
  }

  return {
    proState,
    canViewPro: canCreatePro || proState === 'gracePeriod',
    canCreatePro,
    requirePro,
  };
}
