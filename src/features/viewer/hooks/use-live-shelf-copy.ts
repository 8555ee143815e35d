import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ShelfCopy } from '@/domain/sharing/saved-shelf';
import { useOnForeground } from '@/hooks/use-on-foreground';
import { useServices } from '@/providers/services-context';

import { useShelfCopy } from './use-shelf-copy';

/** `useShelfCopy`, refetched on each server event, on reconnection and on return to the app. */
export function useLiveShelfCopy(code: string): UseQueryResult<ShelfCopy> {
  const { network, shareEvents } = useServices();
  const query = useShelfCopy(code);
  const { refetch } = query;

  useOnForeground(() => void refetch());
  useEffect(() => shareEvents.subscribe(code, () => void refetch()), [code, refetch, shareEvents]);
  useEffect(
    () =>
      network.subscribe((isOnline) => {
        if (isOnline) void refetch();
      }),
    [network, refetch],
  );
  return query;
}
