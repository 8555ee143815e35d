import type { Book } from '../books/book';
import { filterNames } from '../text/normalize-search-text';

const MAX_SUGGESTION_COUNT = 3;

const COMMON_GENRES = [
  'Fiction',
  'Fantasy',
  'Mystery',
  'Romance',
  'Science Fiction',
  'Thriller',
  'Classics',
  'Historical Fiction',
  'Young Adult',
  "Children's",
  'Horror',
  'Comics',
  'Poetry',
  'Biography',
  'History',
  'Science',
  'Nonfiction',
];

/** Returns the library's genres, most used first, then the common genres that it lacks. */
export function listKnownGenres(books: readonly Book[]): string[] {
  const countByGenre = new Map(COMMON_GENRES.map((genre) => [genre, 0]));
  for (const { genre } of books) {
    if (genre !== null) countByGenre.set(genre, (countByGenre.get(genre) ?? 0) + 1);
  }
  return [...countByGenre]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([genre]) => genre);
}

/** Returns the first `names` that contain `text`, or none once `text` is one of them. */
export function findSuggestions(names: readonly string[], text: string): string[] {
  if (names.includes(text.trim())) return [];
  return filterNames(names, text).slice(0, MAX_SUGGESTION_COUNT);
}
