import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { BookDraft } from '@/domain/book-entry/book-fields';
import { useServices } from '@/providers/services-context';

export type LookupFailure =
  { kind: 'missing' } | { kind: 'offline' } | { kind: 'unreachable'; error: unknown };

export type LookupResult = { kind: 'found'; draft: BookDraft } | LookupFailure;

/** Looks an ISBN-13 up in the catalogue. Each failure is a result, so the mutation never rejects. */
export function useIsbnLookup(): UseMutationResult<LookupResult, Error, string> {
  const { api, network } = useServices();

  async function lookUpIsbn(isbn13: string): Promise<LookupResult> {
    if (!network.isOnline()) return { kind: 'offline' };
    try {
      const [book] = await api.searchBooks({ isbn: isbn13 });
      if (book === undefined) return { kind: 'missing' };
      return { kind: 'found', draft: { ...book, isbn13, source: 'scan' } };
    } catch (error) {
      return { kind: 'unreachable', error };
    }
  }

  return useMutation({ mutationFn: lookUpIsbn });
}
