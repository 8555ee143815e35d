import type { BookDraft } from './book-fields';
import type { Book } from '../books/book';
import { type BookIdentity, findDuplicateBook } from '../books/duplicates';
import { findLibraryEditions } from '../books/editions';

/** The catalogue chooses the ISBN of a `search` or `photo` draft, so any edition matches it. */
export function findDraftDuplicate(
  books: readonly Book[],
  fields: BookIdentity,
  source: BookDraft['source'],
): Book | undefined {
  return source === 'search' || source === 'photo'
    ? findLibraryEditions(books, [fields]).get(fields)
    : findDuplicateBook(books, fields);
}
