import { createBookMatcher, type KindleBook, parseTitleLine } from './match-books';
import type { Clipping } from './parse-clippings';
import { removeSupersededHighlights } from './superseded-highlights';
import type { Book } from '../books/book';
import { MAX_QUOTE_LENGTH } from '../quotes/quote';
import { countCharacters } from '../text/code-points';
import { hashText } from '../text/hash-text';

/** What the import adds to one book. */
export interface BookClippings {
  kindleBook: KindleBook;
  /** Undefined when the import creates the book. */
  libraryBook: Book | undefined;
  quotes: Clipping[];
  notes: Clipping[];
}

export interface KindleImportPlan {
  additions: BookClippings[];
  quoteCount: number;
  noteCount: number;
  supersededCount: number;
  duplicateCount: number;
}

export function planKindleImport(
  clippings: readonly Clipping[],
  books: readonly Book[],
): KindleImportPlan {
  const currentClippings = removeSupersededHighlights(clippings);
  const additions = groupByBook(currentClippings, books)
    .map(selectNewClippings)
    .filter(({ quotes, notes }) => quotes.length + notes.length > 0);
  const quoteCount = additions.reduce((sum, { quotes }) => sum + quotes.length, 0);
  const noteCount = additions.reduce((sum, { notes }) => sum + notes.length, 0);
  return {
    additions,
    quoteCount,
    noteCount,
    supersededCount: clippings.length - currentClippings.length,
    duplicateCount: currentClippings.length - quoteCount - noteCount,
  };
}

interface ClippingGroup extends Pick<BookClippings, 'kindleBook' | 'libraryBook'> {
  clippings: Clipping[];
}

/** Two title lines that match the same library book form one group. */
function groupByBook(clippings: readonly Clipping[], books: readonly Book[]): ClippingGroup[] {
  const findLibraryBook = createBookMatcher(books);
  const groupByKey = new Map<string, ClippingGroup>();
  for (const clipping of clippings) {
    const kindleBook = parseTitleLine(clipping.titleLine);
    const libraryBook = findLibraryBook(kindleBook);
    const key = libraryBook?.id ?? clipping.titleLine;
    const group = groupByKey.get(key) ?? { kindleBook, libraryBook, clippings: [] };
    group.clippings.push(clipping);
    groupByKey.set(key, group);
  }
  return Array.from(groupByKey.values());
}

function selectNewClippings({ kindleBook, libraryBook, clippings }: ClippingGroup): BookClippings {
  const { quotes = [], notes = [], removedClippingHashes = [] } = libraryBook ?? {};
  const knownTexts = new Set([...quotes.map(({ text }) => text), ...notes.map(({ body }) => body)]);
  const savedHashes = [...quotes, ...notes].map(({ sourceHash }) => sourceHash);
  const importedHashes = new Set([...savedHashes, ...removedClippingHashes]);
  const addition: BookClippings = { kindleBook, libraryBook, quotes: [], notes: [] };
  for (const clipping of clippings) {
    if (knownTexts.has(clipping.text) || importedHashes.has(hashText(clipping.text))) continue;
    knownTexts.add(clipping.text);
    const isQuote =
      clipping.kind === 'highlight' && countCharacters(clipping.text) <= MAX_QUOTE_LENGTH;
    addition[isQuote ? 'quotes' : 'notes'].push(clipping);
  }
  return addition;
}
