import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { AccountSession } from '@/domain/sharing/account-session';
import { useServices } from '@/providers/services-context';
import { readAccountSession } from '@/store/account-session';

const QUERY_KEY = ['accountSession'];

/** An unreadable keychain counts as signed out, because signing in replaces its entry. */
export function useAccountSession(): AccountSession {
  const services = useServices();
  const { data, isError } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readAccountSession(services),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return data ?? { status: isError ? 'signedOut' : 'loading', email: null };
}

/** Returns the function to call after the stored credentials change. */
export function useReloadAccountSession(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ queryKey: QUERY_KEY });
}
