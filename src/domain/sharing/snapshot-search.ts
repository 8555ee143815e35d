import type { SnapshotBook } from './snapshot';
import { parseIsbn } from '../books/isbn';
import { splitWords } from '../text/split-words';

// Requiring these would miss "Dune" for the query "the dune by herbert".
const OPTIONAL_QUERY_WORDS = new Set(['a', 'an', 'and', 'by', 'the']);

interface SearchEntry {
  book: SnapshotBook;
  /** The words of the title and authors, separated by spaces. */
  text: string;
  unspacedText: string;
}

/** Returns a search by title, author or ISBN that ignores case, accents and punctuation. */
export function createSnapshotSearch(
  books: readonly SnapshotBook[],
): (query: string) => readonly SnapshotBook[] {
  // Built by the first search, so that opening a long list does not wait for it.
  let entries: SearchEntry[] | undefined;

  return (query) => {
    const isbn13 = parseIsbn(query);
    if (isbn13 !== null) return books.filter((book) => book.isbn13 === isbn13);
    const matchers = listRequiredTerms(query).map(createTermMatcher);
    if (matchers.length === 0) return books;
    entries ??= books.map(buildSearchEntry);
    return entries
      .filter((entry) => matchers.every((matchesTerm) => matchesTerm(entry)))
      .map(({ book }) => book);
  };
}

function buildSearchEntry(book: SnapshotBook): SearchEntry {
  const words = splitWords([book.title, ...book.authors].join(' '));
  return { book, text: words.join(' '), unspacedText: words.join('') };
}

function listRequiredTerms(query: string): string[] {
  const words = splitWords(query);
  const requiredWords = words.filter((word) => !OPTIONAL_QUERY_WORDS.has(word));
  return requiredWords.length > 0 ? requiredWords : words;
}

/** `term` matches inside one word, or across words from the start of one: "jk" matches "J. K.". */
function createTermMatcher(term: string): (entry: SearchEntry) => boolean {
  // `splitWords` has removed every character that is special in a pattern.
  const pattern = new RegExp(`(^| )${Array.from(term).join(' ?')}`);
  // The substring tests settle most entries, and cost less than the pattern.
  return ({ text, unspacedText }) =>
    unspacedText.includes(term) && (text.includes(term) || pattern.test(text));
}
