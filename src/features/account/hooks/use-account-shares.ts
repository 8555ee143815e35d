import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ShareSummary } from '@/lib/api/api-types';
import { useLibrary, useLibraryStore } from '@/providers/library-provider';
import { fetchAccountShares } from '@/store/actions/share-sync-actions';

import { useAccountSession } from './use-account-session';
import { useAuthorizedRequest } from './use-authorized-request';

export const ACCOUNT_SHARES_QUERY_KEY = ['accountShares'];

/** Lists the account's links from every phone, and drops the local links that were revoked. */
export function useAccountShares(): UseQueryResult<ShareSummary[]> {
  const store = useLibraryStore();
  const localLinkCount = useLibrary((state) => state.shareLinks.length);
  const session = useAccountSession();
  const sendAuthorizedRequest = useAuthorizedRequest();
  return useQuery({
    // An earlier list would show a link that was just removed as another phone's, so none is kept.
    queryKey: [...ACCOUNT_SHARES_QUERY_KEY, session.email, localLinkCount],
    gcTime: 0,
    queryFn: () => sendAuthorizedRequest((client) => fetchAccountShares(store, client)),
    enabled: session.status === 'signedIn',
  });
}
