import { useMutation, useMutationState } from '@tanstack/react-query';

import { useAuthorizedRequest } from '@/features/account';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { hasApiErrorCode } from '@/lib/api/api-error';
import { showInfoToast } from '@/lib/toast';
import { useLibraryStore } from '@/providers/library-provider';
import { syncShareLinks } from '@/store/actions/share-sync-actions';

import { useIsLibraryComplete } from './use-upload-blocker';

const MUTATION_KEY = ['shareSync'];

/** Returns a stable function that sends the pending changes. `useShareSyncError` has its failure. */
export function useShareSyncRequest(): () => void {
  const store = useLibraryStore();
  const navigation = useRootNavigation();
  const isLibraryComplete = useIsLibraryComplete();
  const sendAuthorizedRequest = useAuthorizedRequest();

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // A scope runs its mutations in series, so an older snapshot never replaces a newer one.
    scope: { id: 'shareSync' },
    mutationFn: () =>
      sendAuthorizedRequest((client) => syncShareLinks(store, client, { isLibraryComplete })),
    onError: (error) => {
      if (!hasApiErrorCode(error, 'unauthorized')) return;
      showInfoToast('Please sign in again', {
        message: 'Changes to your shared shelf are waiting.',
        action: { label: 'Sign in', onPress: () => navigation.navigate('SignIn') },
      });
    },
  });
  return mutate;
}

/** Returns the error of the latest sync, or null while it runs and after it succeeds. */
export function useShareSyncError(): Error | null {
  const errors = useMutationState({
    filters: { mutationKey: MUTATION_KEY },
    select: (mutation) => mutation.state.error,
  });
  return errors.at(-1) ?? null;
}
