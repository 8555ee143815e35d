import { excludeLibraryBooks, getAuthorKey, type SuggestedBook } from './suggested-book';
import type { Book } from '../books/book';
import { isSameBook } from '../books/duplicates';
import { normalizeSearchText } from '../text/normalize-search-text';

const MAX_RESULT_COUNT = 30;

// Each weight exceeds the sum of those after it, so a stronger reason always ranks higher.
const WEIGHTS = { series: 8, author: 4, genre: 2, unread: 1 };

export interface SimilarBook<Candidate> {
  book: Candidate;
  /** Shown to the reader, such as "Same author". */
  reason: string;
}

type Similarity = Record<keyof typeof WEIGHTS, boolean>;

export function findSimilarLibraryBooks(
  book: Book,
  libraryBooks: readonly Book[],
): SimilarBook<Book>[] {
  const compareMetadata = createMetadataComparer(book);
  const candidates = libraryBooks.filter(
    (candidate) =>
      candidate.title !== book.title || !isSameBook({ ...candidate, isbn13: null }, book),
  );
  return rankCandidates(candidates, (candidate) => ({
    ...compareMetadata(candidate),
    series: book.seriesId !== null && candidate.seriesId === book.seriesId,
    unread: candidate.readThroughs.length === 0,
  }));
}

/** Omits the books that the library already has. */
export function findSimilarCatalogueBooks(
  book: Book & Pick<SuggestedBook, 'seriesName'>,
  libraryBooks: readonly Book[],
  catalogueBooks: readonly SuggestedBook[],
): SimilarBook<SuggestedBook>[] {
  const compareMetadata = createMetadataComparer(book);
  return rankCandidates(excludeLibraryBooks(catalogueBooks, libraryBooks), (candidate) => ({
    ...compareMetadata(candidate),
    series: isSameName(candidate.seriesName, book.seriesName),
    unread: true,
  }));
}

type Metadata = Pick<Book, 'authors' | 'genre'>;

function createMetadataComparer(
  book: Metadata,
): (candidate: Metadata) => Pick<Similarity, 'author' | 'genre'> {
  const authorKeys = new Set(book.authors.map(getAuthorKey));
  return (candidate) => ({
    author: candidate.authors.some((author) => authorKeys.has(getAuthorKey(author))),
    genre: isSameName(candidate.genre, book.genre),
  });
}

function rankCandidates<Candidate extends Metadata>(
  candidates: readonly Candidate[],
  getSimilarity: (candidate: Candidate) => Similarity,
): SimilarBook<Candidate>[] {
  return candidates
    .map((book) => ({ book, similarity: getSimilarity(book) }))
    .filter(({ similarity }) => similarity.series || similarity.author || similarity.genre)
    .sort((first, second) => calculateScore(second.similarity) - calculateScore(first.similarity))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ book, similarity }) => ({ book, reason: describeSimilarity(similarity, book) }));
}

function calculateScore({ series, author, genre, unread }: Similarity): number {
  return (
    Number(series) * WEIGHTS.series +
    Number(author) * WEIGHTS.author +
    Number(genre) * WEIGHTS.genre +
    Number(unread) * WEIGHTS.unread
  );
}

function describeSimilarity({ series, author, genre }: Similarity, book: Metadata): string {
  if (series) return 'Same series';
  if (author) return genre ? 'Same author and genre' : 'Same author';
  return `Also ${book.genre}`;
}

function isSameName(first: string | null, second: string | null): boolean {
  return (
    first !== null && second !== null && normalizeSearchText(first) === normalizeSearchText(second)
  );
}
