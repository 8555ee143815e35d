import { useEffect, useState } from 'react';

import { useCatalogueSearch } from '@/hooks/use-catalogue-search';
import { useIsOnline } from '@/hooks/use-is-online';
import type { CatalogueBook } from '@/lib/api/api-types';

import { showTimeoutToast } from '../show-timeout-toast';

const DEBOUNCE_MS = 300;

export type BookSearch =
  | { kind: 'idle' | 'offline' | 'loading' }
  | { kind: 'failed'; error: Error; retrySearch: () => void }
  | { kind: 'loaded'; books: CatalogueBook[] };

/** Searches the catalogue for `query` once the reader pauses typing. */
export function useBookSearch(query: string): BookSearch {
  const isOnline = useIsOnline();
  const searchText = query.trim();
  const debouncedText = useDebouncedText(searchText);
  const { data, error, isFetching, refetch } = useCatalogueSearch(
    debouncedText === '' ? null : { q: debouncedText },
  );
  useEffect(() => showTimeoutToast(error, () => void refetch()), [error, refetch]);

  if (searchText === '') return { kind: 'idle' };
  if (data !== undefined) return { kind: 'loaded', books: data };
  if (!isOnline) return { kind: 'offline' };
  if (error !== null && !isFetching)
    return { kind: 'failed', error, retrySearch: () => void refetch() };
  return { kind: 'loading' };
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  return debouncedText;
}
