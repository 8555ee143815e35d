import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasApiErrorCode } from '@/lib/api/api-error';
import { describeApiError } from '@/lib/api/describe-api-error';
import { showErrorToast } from '@/lib/toast';
import { useLibraryStore } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';
import { removeCredentials } from '@/store/account-session';
import { type AccountClient, sendPendingRevocations } from '@/store/actions/share-sync-actions';

import { useReloadAccountSession } from './use-account-session';
import { useAuthorizedRequest } from './use-authorized-request';

/** Sends pending revocations, then revokes the token. After a failure the reader stays signed in. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const store = useLibraryStore();
  const reloadSession = useReloadAccountSession();
  const sendAuthorizedRequest = useAuthorizedRequest();

  async function endSession(client: AccountClient): Promise<void> {
    await sendPendingRevocations(store, client);
    try {
      await client.api.revokeSession(client.token);
    } catch (error) {
      // An expired token needs no revocation.
      if (!hasApiErrorCode(error, 'unauthorized')) throw error;
    }
    await removeCredentials(services);
  }

  const signOut = useMutation({
    mutationFn: () => sendAuthorizedRequest(endSession),
    onSettled: reloadSession,
    onError: (error): void =>
      showErrorToast("Couldn't sign out", {
        message: describeApiError(error).message,
        action: { label: 'Retry', onPress: () => signOut.mutate() },
      }),
  });
  return signOut;
}
