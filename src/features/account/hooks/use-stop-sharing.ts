import { useMutation, useQueryClient } from '@tanstack/react-query';

import { formatShareCode } from '@/domain/sharing/share-code';
import { showApiErrorToast } from '@/lib/api/show-api-error-toast';
import { showInfoToast, showSuccessToast } from '@/lib/toast';
import { useConfirmation } from '@/providers/confirmation-context';
import { useLibraryStore } from '@/providers/library-provider';
import { markShareLinkRevoked } from '@/store/actions/share-link-actions';
import { sendRevocation } from '@/store/actions/share-sync-actions';
import { attemptWrite } from '@/store/attempt-write';

import { ACCOUNT_SHARES_QUERY_KEY } from './use-account-shares';
import { useAuthorizedRequest } from './use-authorized-request';

/** Confirms and revokes a link. A link of this phone stays pending until the request succeeds. */
export function useStopSharing(code: string): { stopSharing: () => void; isStopping: boolean } {
  const store = useLibraryStore();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const sendAuthorizedRequest = useAuthorizedRequest();

  const revocation = useMutation({
    mutationFn: (revokedCode: string) =>
      sendAuthorizedRequest((client) => sendRevocation(store, client, revokedCode)),
    onSuccess: () => {
      showSuccessToast('Sharing stopped', { message: 'The list is deleted from our server.' });
      return queryClient.invalidateQueries({ queryKey: ACCOUNT_SHARES_QUERY_KEY });
    },
    onError: (error, revokedCode): void => {
      const isPending = store
        .getState()
        .shareLinks.some((link) => link.code === revokedCode && link.revoked);
      if (isPending)
        showInfoToast('Not stopped yet', {
          message: 'The link works until Foxleaf can tell the server.',
        });
      else showApiErrorToast(error, () => revocation.mutate(revokedCode));
    },
  });

  function revokeLink(): void {
    // The request is sent even when the write fails, so a full disk cannot keep a link open.
    attemptWrite(() => markShareLinkRevoked(store, code));
    revocation.mutate(code);
  }

  function stopSharing(): void {
    requestConfirmation({
      title: 'Stop sharing this shelf?',
      message: `The code ${formatShareCode(code)} and its link will stop working for everyone.`,
      confirmLabel: 'Stop sharing',
      cancelLabel: 'Keep sharing',
      isDestructive: true,
      onConfirm: revokeLink,
    });
  }

  return { stopSharing, isStopping: revocation.isPending };
}
