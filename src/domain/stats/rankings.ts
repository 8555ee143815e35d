import type { Finish } from './finishes';
import { compareText } from '../text/compare-text';
import { countNames } from '../text/count-names';
import { normalizeSearchText } from '../text/normalize-search-text';

interface RankingEntry {
  name: string;
  finishedCount: number;
}

export interface Ranking {
  /** The most read first, with ties in alphabetical order. */
  entries: RankingEntry[];
  /** Finished books that have no name to rank. */
  missingCount: number;
}

export function rankGenres(finishes: readonly Finish[]): Ranking {
  return rankNames(finishes.map(({ book }) => (book.genre === null ? [] : [book.genre])));
}

/** A book with several authors counts for each of them. */
export function rankAuthors(finishes: readonly Finish[]): Ranking {
  return rankNames(finishes.map(({ book }) => book.authors));
}

/** Returns every name that shares the highest count. */
export function listTopNames({ entries }: Ranking): string[] {
  const maxCount = entries[0]?.finishedCount;
  return entries.filter((entry) => entry.finishedCount === maxCount).map(({ name }) => name);
}

/** Names that differ only in case or accents count as one. */
function rankNames(namesByFinish: readonly string[][]): Ranking {
  return {
    entries: countNames(namesByFinish.flat(), normalizeSearchText)
      .sort((first, second) => second.count - first.count || compareText(first.name, second.name))
      .map(({ name, count }) => ({ name, finishedCount: count })),
    missingCount: namesByFinish.filter((names) => names.length === 0).length,
  };
}
