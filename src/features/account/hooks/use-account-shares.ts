import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ShareSummary } from '@/lib/api/api-types';
import { useLibraryStore } from '@/providers/library-provider';
import { fetchAccountShares } from '@/store/actions/share-sync-actions';

import { useAccountSession } from './use-account-session';
import { useAuthorizedRequest } from './use-authorized-request';

export const ACCOUNT_SHARES_QUERY_KEY = ['accountShares'];

/** Lists the account's links from every phone, and drops the local links that were revoked. */
export function useAccountShares(): UseQueryResult<ShareSummary[]> {
  const store = useLibraryStore();
  const session = useAccountSession();
  const sendAuthorizedRequest = useAuthorizedRequest();
  return useQuery({
    queryKey: [...ACCOUNT_SHARES_QUERY_KEY, session.email],
    queryFn: () => sendAuthorizedRequest((client) => fetchAccountShares(store, client)),
    enabled: session.status === 'signedIn',
  });
}
