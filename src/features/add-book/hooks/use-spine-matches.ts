import { useState } from 'react';

import { getDefaultChoice } from '@/domain/book-entry/spine-choice';
import { findLibraryEditions } from '@/domain/books/editions';
import { useCatalogueSearches } from '@/hooks/use-catalogue-search';
import { useIsOnline } from '@/hooks/use-is-online';
import type { CatalogueBook } from '@/lib/api/api-types';
import { useLibrary } from '@/providers/library-provider';

import type { LookupFailure } from './use-isbn-lookup';

const CANDIDATE_COUNT = 5;

export interface MatchChoice {
  book: CatalogueBook;
  isSelected: boolean;
}

export interface FoundMatch extends MatchChoice {
  kind: 'found';
  title: string;
  candidates: CatalogueBook[];
  isInLibrary: boolean;
}

export type SpineMatch = FoundMatch | { kind: 'loading' | LookupFailure['kind']; title: string };

interface SpineMatches {
  matches: SpineMatch[];
  setChoice: (title: string, choice: MatchChoice) => void;
  retryFailedSearches: () => void;
}

/** Searches the catalogue for each spine title, and tracks which result the reader accepts. */
export function useSpineMatches(titles: readonly string[]): SpineMatches {
  const isOnline = useIsOnline();
  const books = useLibrary((state) => state.books);
  const searches = useCatalogueSearches(titles.map((q) => ({ q, limit: CANDIDATE_COUNT })));
  const [choiceByTitle, setChoiceByTitle] = useState<ReadonlyMap<string, MatchChoice>>(new Map());

  const allCandidates = searches.flatMap((search) => search.data ?? []);
  const editionByCandidate = findLibraryEditions(books, allCandidates);

  function createMatch(title: string, index: number): SpineMatch {
    const search = searches[index];
    if (search?.data === undefined) {
      if (!isOnline) return { kind: 'offline', title };
      return { kind: search?.isError && !search.isFetching ? 'unreachable' : 'loading', title };
    }
    const choice = choiceByTitle.get(title) ?? getDefaultChoice(title, search.data);
    if (choice === undefined) return { kind: 'missing', title };
    const isInLibrary = editionByCandidate.has(choice.book);
    const isSelected = choice.isSelected && !isInLibrary;
    return {
      kind: 'found',
      title,
      candidates: search.data,
      book: choice.book,
      isSelected,
      isInLibrary,
    };
  }

  function retryFailedSearches(): void {
    searches.filter((search) => search.isError).forEach((search) => void search.refetch());
  }

  return {
    matches: titles.map(createMatch),
    setChoice: (title, choice) => setChoiceByTitle(new Map(choiceByTitle).set(title, choice)),
    retryFailedSearches,
  };
}
