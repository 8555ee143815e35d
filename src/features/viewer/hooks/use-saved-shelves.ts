import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { SavedShelf } from '@/domain/sharing/saved-shelf';
import { useServices } from '@/providers/services-context';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { attemptWrite } from '@/store/attempt-write';
import { readSavedShelves } from '@/store/saved-shelves';

const QUERY_KEY = ['savedShelves'];

export function useSavedShelves(): SavedShelf[] {
  const { storage } = useServices();
  const readShelves = (): SavedShelf[] => readSavedShelves(storage);
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: readShelves,
    initialData: readShelves,
    staleTime: Infinity,
  }).data;
}

/** Returns undefined until the shelf has been downloaded once. */
export function useSavedShelf(code: string): SavedShelf | undefined {
  return useSavedShelves().find((shelf) => shelf.code === code);
}

export function useSharedShelfTitle(code: string): string {
  return useSavedShelf(code)?.name || 'Shared shelf';
}

type StorageWrite = (storage: KeyValueStorage) => void;

/** Returns `attemptWrite` for the saved shelves. It also updates the screens that show them. */
export function useSavedShelvesWrite(): (write: StorageWrite) => boolean {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  return (write) =>
    attemptWrite(() => {
      write(storage);
      queryClient.setQueryData(QUERY_KEY, readSavedShelves(storage));
    });
}
