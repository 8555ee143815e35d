import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ShelfCopy } from '@/domain/sharing/saved-shelf';
import { useServices } from '@/providers/services-context';
import { readShelfCopy, writeShelfCopy } from '@/store/saved-shelves';

import { fetchShelfCopy } from '../fetch-shelf-copy';
import { useSavedShelvesWrite } from './use-saved-shelves';

/** Returns the stored copy at once, and checks it against the server in the background. */
export function useShelfCopy(code: string): UseQueryResult<ShelfCopy> {
  const services = useServices();
  const writeSavedShelves = useSavedShelvesWrite();

  return useQuery({
    queryKey: ['shelfCopy', code],
    queryFn: async ({ client, queryKey, signal }) => {
      const copy = await fetchShelfCopy(services.api, code, client.getQueryData(queryKey));
      // A superseded response must not restore a copy that was revoked or removed since.
      if (!signal.aborted) writeSavedShelves((storage) => writeShelfCopy(storage, code, copy));
      return copy;
    },
    initialData: () => readShelfCopy(services.storage, code),
    // Storage is the cache, so a removed shelf does not stay in memory.
    gcTime: 0,
    // Comparing 20,000 books costs more than rendering the visible rows again.
    structuralSharing: false,
  });
}
