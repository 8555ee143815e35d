import { useMutation } from '@tanstack/react-query';

import { useAuthorizedRequest } from '@/features/account';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { hasApiErrorCode } from '@/lib/api/api-error';
import { showApiErrorToast } from '@/lib/api/show-api-error-toast';
import { useLibraryStore } from '@/providers/library-provider';
import { addShareLink } from '@/store/actions/share-link-actions';
import type { AccountClient } from '@/store/actions/share-sync-actions';

import { useShareSyncRequest } from './use-share-sync-request';

/** Creates a link, starts its first upload and shows it. */
export function useCreateShareLink(shelfIds: string[]): {
  createLink: () => void;
  isCreating: boolean;
} {
  const store = useLibraryStore();
  const navigation = useRootNavigation();
  const sendAuthorizedRequest = useAuthorizedRequest();
  const requestSync = useShareSyncRequest();

  async function createShare({ api, email, token }: AccountClient): Promise<string> {
    const { code, url } = await api.createShare(token, shelfIds);
    addShareLink(store, { code, url, shelfIds, ownerEmail: email });
    requestSync();
    return code;
  }

  const creation = useMutation({
    mutationFn: () => sendAuthorizedRequest(createShare),
    onError: (error) => {
      if (hasApiErrorCode(error, 'unauthorized')) navigation.navigate('SignIn');
      else showApiErrorToast(error, createLink);
    },
  });

  function createLink(): void {
    creation.mutate(undefined, { onSuccess: (code) => navigation.popTo('ShareShelf', { code }) });
  }

  return { createLink, isCreating: creation.isPending || creation.isSuccess };
}
