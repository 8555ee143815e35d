import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { PendingIsbn } from '@/domain/books/pending-isbn';
import { formatCount } from '@/domain/text/format-number';
import { showApiErrorToast } from '@/lib/api/show-api-error-toast';
import { showInfoToast, showSuccessToast } from '@/lib/toast';
import type { DraftOutcome } from '@/store/actions/book-entry-actions';

import { useAnnounceAdditions } from './use-announce-additions';
import { type PendingIsbnOutcome, useResolvePendingIsbn } from './use-resolve-pending-isbn';

/** After one of these, each further look-up would fail in the same way. */
const BLOCKING_KINDS: readonly PendingIsbnOutcome['kind'][] = [
  'offline',
  'unreachable',
  'writeFailed',
];

export interface PendingLookups {
  lookUpIsbns: (pendingIsbns: readonly PendingIsbn[]) => void;
  /** The ISBN whose request is in progress, or null. */
  activeIsbn: string | null;
  /** The ISBNs that a look-up on this screen did not find. */
  missingIsbns: readonly string[];
}

/** Looks pending ISBNs up one at a time, adds the books that it finds, and reports the result. */
export function usePendingLookups(): PendingLookups {
  const resolvePendingIsbn = useResolvePendingIsbn();
  const announceAdditions = useAnnounceAdditions();
  const [activeIsbn, setActiveIsbn] = useState<string | null>(null);
  const [missingIsbns, setMissingIsbns] = useState<readonly string[]>([]);

  async function resolveIsbnsSequentially(
    pendingIsbns: readonly PendingIsbn[],
  ): Promise<PendingIsbnOutcome[]> {
    const outcomes: PendingIsbnOutcome[] = [];
    for (const pendingIsbn of pendingIsbns) {
      setActiveIsbn(pendingIsbn.isbn13);
      const outcome = await resolvePendingIsbn(pendingIsbn);
      outcomes.push(outcome);
      if (outcome.kind === 'missing') setMissingIsbns((isbns) => [...isbns, pendingIsbn.isbn13]);
      if (BLOCKING_KINDS.includes(outcome.kind)) break;
    }
    return outcomes;
  }

  const { mutate } = useMutation({
    mutationFn: resolveIsbnsSequentially,
    onSettled: () => setActiveIsbn(null),
    throwOnError: true,
  });

  function lookUpIsbns(pendingIsbns: readonly PendingIsbn[]): void {
    mutate(pendingIsbns, {
      onSuccess(outcomes) {
        const failure = outcomes.find((outcome) => outcome.kind === 'unreachable');
        const remainingIsbns = pendingIsbns.slice(outcomes.length - 1);
        if (failure) showApiErrorToast(failure.error, () => lookUpIsbns(remainingIsbns));
        else showSummaryToast(outcomes);
        announceAdditions(outcomes.filter((outcome) => outcome.kind === 'added'));
      },
    });
  }

  return { lookUpIsbns, activeIsbn, missingIsbns };
}

function showSummaryToast(outcomes: readonly PendingIsbnOutcome[]): void {
  // A second toast would replace the one about the failed write.
  if (outcomes.some((outcome) => outcome.kind === 'writeFailed')) return;
  const additions = outcomes.filter((outcome) => outcome.kind === 'added');
  const duplicates = outcomes.filter((outcome) => outcome.kind === 'duplicate');
  const message = duplicates.length > 0 ? describeDuplicates(duplicates) : undefined;
  if (additions.length > 0) showSuccessToast(`Added ${describeBooks(additions)}`, { message });
  else if (message !== undefined) showInfoToast(message);
}

function describeDuplicates(duplicates: readonly DraftOutcome[]): string {
  const wishlistDuplicates = duplicates.filter(({ book }) => book.status === 'wishlist');
  const otherDuplicates = duplicates.filter(({ book }) => book.status !== 'wishlist');
  const sentences = [];
  if (otherDuplicates.length > 0) {
    sentences.push(`You already have ${describeBooks(otherDuplicates)}`);
  }
  if (wishlistDuplicates.length > 0) {
    sentences.push(`Still on your wishlist: ${describeBooks(wishlistDuplicates)}`);
  }
  return sentences.join('. ');
}

function describeBooks(outcomes: readonly DraftOutcome[]): string {
  const onlyBook = outcomes.length === 1 ? outcomes[0]?.book : undefined;
  return onlyBook ? `“${onlyBook.title}”` : formatCount(outcomes.length, 'book');
}
