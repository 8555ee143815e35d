import { excludeLibraryBooks, type SuggestedBook } from './suggested-book';
import { getAuthorKey } from '../books/author-match';
import type { Book } from '../books/book';
import { isSameBook } from '../books/duplicates';
import { compareSeriesNumbers } from '../series/series-volumes';
import { normalizeSearchText } from '../text/normalize-search-text';

const MAX_RESULT_COUNT = 30;

export interface SimilarBook<Candidate> {
  book: Candidate;
  /** Shown to the reader, such as "Same author". */
  reason: string;
}

/** Within each reason, books that were never started come first. */
export function findSimilarLibraryBooks(
  book: Book,
  libraryBooks: readonly Book[],
): SimilarBook<Book>[] {
  const isCopy = (other: Book): boolean =>
    other.title === book.title && isSameBook({ ...other, isbn13: null }, book);
  const otherBooks = libraryBooks.filter((other) => !isCopy(other));
  const candidates = [
    ...otherBooks.filter(({ readThroughs }) => readThroughs.length === 0),
    ...otherBooks.filter(({ readThroughs }) => readThroughs.length > 0),
  ];
  return rankCandidates(
    book,
    candidates,
    ({ seriesId }) => seriesId !== null && seriesId === book.seriesId,
  );
}

/** Omits the books that the library already has, and the sequels of other series. */
export function findSimilarCatalogueBooks(
  book: Book & Pick<SuggestedBook, 'seriesName'>,
  libraryBooks: readonly Book[],
  catalogueBooks: readonly SuggestedBook[],
): SimilarBook<SuggestedBook>[] {
  const isInSameSeries = ({ seriesName }: SuggestedBook): boolean =>
    isSameName(seriesName, book.seriesName);
  const candidates = excludeLibraryBooks(catalogueBooks, libraryBooks).filter(
    (candidate) => isInSameSeries(candidate) || (candidate.seriesNumber ?? 1) <= 1,
  );
  return rankCandidates(book, candidates, isInSameSeries);
}

/** Gives each candidate its strongest reason, and orders them by it: series, author, genre. */
function rankCandidates<Candidate extends Pick<Book, 'authors' | 'genre' | 'seriesNumber'>>(
  book: Book,
  candidates: readonly Candidate[],
  isInSameSeries: (candidate: Candidate) => boolean,
): SimilarBook<Candidate>[] {
  const authorKeys = new Set(book.authors.map(getAuthorKey));
  const seriesMatches: SimilarBook<Candidate>[] = [];
  const authorMatches: SimilarBook<Candidate>[] = [];
  const genreMatches: SimilarBook<Candidate>[] = [];
  for (const candidate of candidates) {
    if (isInSameSeries(candidate)) {
      seriesMatches.push({ book: candidate, reason: 'Same series' });
    } else if (candidate.authors.some((author) => authorKeys.has(getAuthorKey(author)))) {
      authorMatches.push({ book: candidate, reason: 'Same author' });
    } else if (genreMatches.length < MAX_RESULT_COUNT && isSameName(candidate.genre, book.genre)) {
      genreMatches.push({ book: candidate, reason: `Also ${book.genre}` });
    }
  }
  seriesMatches.sort((first, second) => compareSeriesNumbers(first.book, second.book));
  return [...seriesMatches, ...authorMatches, ...genreMatches].slice(0, MAX_RESULT_COUNT);
}

function isSameName(first: string | null, second: string | null): boolean {
  return (
    first !== null && second !== null && normalizeSearchText(first) === normalizeSearchText(second)
  );
}
