import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import type { Book } from '@/domain/books/book';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { playHaptic } from '@/lib/haptics';
import { useLibraryStore } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';
import { awardBadges } from '@/store/actions/badge-actions';

import { getCatalogueMatcher } from '../catalogue-matcher';
import { runLookups } from '../run-lookups';

export interface LookupRun {
  /** The books as they were before the first look-up. */
  books: readonly Book[];
  checkedCount: number;
  isRunning: boolean;
  isCompleted: boolean;
  error: Error | null;
}

interface DetailsLookup {
  /** Null until the first start. */
  run: LookupRun | null;
  /** Pass `run.books` to continue a run. */
  startLookup: (books: readonly Book[]) => void;
  stopLookup: () => void;
}

/** Runs the look-ups while the screen is focused. */
export function useDetailsLookup(): DetailsLookup {
  const store = useLibraryStore();
  const navigation = useRootNavigation();
  const { api } = useServices();
  const activeController = useRef<AbortController>(null);
  const [checkedCount, setCheckedCount] = useState(0);

  const { mutate, variables, isPending, data, error } = useMutation({
    mutationFn: ({ books, signal }: { books: readonly Book[]; signal: AbortSignal }) =>
      runLookups(books, {
        store,
        matcher: getCatalogueMatcher(api),
        signal,
        // A continued run counts from 0 while it replays the cache.
        onProgress: (count) => setCheckedCount((previousCount) => Math.max(previousCount, count)),
      }),
    onSuccess(outcome) {
      if (outcome === 'completed') playHaptic('success');
    },
    onError: () => playHaptic('error'),
    onSettled() {
      activeController.current = null;
      // The page count of a finished book adds to the page total.
      const badgeCodes = awardBadges(store);
      if (badgeCodes.length > 0 && navigation.isFocused()) {
        navigation.navigate('Celebration', { badgeCodes });
      }
    },
  });

  function startLookup(books: readonly Book[]): void {
    // A double tap arrives before `isPending` renders.
    if (activeController.current !== null) return;
    activeController.current = new AbortController();
    mutate({ books, signal: activeController.current.signal });
  }

  const stopLookup = useCallback(() => activeController.current?.abort(), []);
  useFocusEffect(useCallback(() => stopLookup, [stopLookup]));

  const status = { checkedCount, isRunning: isPending, isCompleted: data === 'completed', error };
  return { run: variables ? { books: variables.books, ...status } : null, startLookup, stopLookup };
}
