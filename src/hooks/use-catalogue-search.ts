import {
  skipToken,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { MS_PER_MINUTE } from '@/domain/local-date';
import type { ApiClient } from '@/lib/api/api-client';
import type { BookSearchQuery, CatalogueBook } from '@/lib/api/api-types';
import { useServices } from '@/providers/services-context';

import { useIsOnline } from './use-is-online';

const STALE_TIME_MS = 5 * MS_PER_MINUTE;

/**
 * Searches the server's catalogue. It sends no request while `query` is null or the device is
 * offline, so use `isLoading`, not `isPending`, for a loading state.
 */
export function useCatalogueSearch(query: BookSearchQuery | null): UseQueryResult<CatalogueBook[]> {
  const { api } = useServices();
  const isOnline = useIsOnline();
  return useQuery(createQueryOptions(api, query, isOnline));
}

/** Returns the result of `useCatalogueSearch` for each of `queries`, in order. */
export function useCatalogueSearches(
  queries: readonly BookSearchQuery[],
): UseQueryResult<CatalogueBook[]>[] {
  const { api } = useServices();
  const isOnline = useIsOnline();
  return useQueries({ queries: queries.map((query) => createQueryOptions(api, query, isOnline)) });
}

function createQueryOptions(
  api: ApiClient,
  query: BookSearchQuery | null,
  isOnline: boolean,
): UseQueryOptions<CatalogueBook[]> {
  return {
    queryKey: ['catalogueSearch', query],
    queryFn: query === null ? skipToken : ({ signal }) => api.searchBooks(query, signal),
    enabled: isOnline,
    staleTime: STALE_TIME_MS,
  };
}
