import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showApiErrorToast } from '@/lib/api/show-api-error-toast';
import { showSuccessToast } from '@/lib/toast';
import { useLibraryStore } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';
import { removeCredentials } from '@/store/account-session';
import { removeShareLinks } from '@/store/actions/share-link-actions';
import type { AccountClient } from '@/store/actions/share-sync-actions';

import { useReloadAccountSession } from './use-account-session';
import { useAuthorizedRequest } from './use-authorized-request';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const store = useLibraryStore();
  const reloadSession = useReloadAccountSession();
  const sendAuthorizedRequest = useAuthorizedRequest();

  async function deleteAccount({ api, email, token }: AccountClient): Promise<void> {
    await api.deleteAccount(token);
    removeShareLinks(store, (link) => link.ownerEmail === email);
    await removeCredentials(services);
  }

  const deletion = useMutation({
    mutationFn: () => sendAuthorizedRequest(deleteAccount),
    onSettled: reloadSession,
    onSuccess: () =>
      showSuccessToast('Account deleted', { message: 'Your library is still on this phone.' }),
    onError: (error): void => showApiErrorToast(error, () => deletion.mutate()),
  });
  return deletion;
}
