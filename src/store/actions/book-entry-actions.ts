import {
  type BookDraft,
  type BookFields,
  createBookFields,
  createEnteredReadThroughs,
  type Destination,
} from '@/domain/book-entry/book-fields';
import { findDraftDuplicate } from '@/domain/book-entry/draft-duplicate';
import { editBook } from '@/domain/book-entry/edit-book';
import type { Book } from '@/domain/books/book';

import { addBook, type BookAddition, type BookChange, updateBook } from './book-actions';
import { clearCompletedIsbn } from './pending-isbn-actions';
import { findOrAddSeries } from './series-actions';
import type { LibraryStore } from '../library-store';

export type DraftOutcome = ({ kind: 'added' } & BookAddition) | { kind: 'duplicate'; book: Book };

export function addEnteredBook(
  store: LibraryStore,
  fields: BookFields,
  { source, externalId }: BookDraft,
): BookAddition {
  const addition = addBook(store, {
    ...fields,
    source,
    externalId,
    seriesId: resolveSeriesId(store, fields.seriesName),
    readThroughs: createEnteredReadThroughs(fields, store.createChangeContext()),
  });
  clearCompletedIsbn(store, fields.isbn13);
  return addition;
}

/** Adds a book without the form. A finished one is undated, so it counts toward no year. */
export function addDraftUnlessDuplicate(
  store: LibraryStore,
  draft: BookDraft,
  destination: Destination,
): DraftOutcome {
  const fields = createBookFields(draft, destination);
  const duplicateBook = findDraftDuplicate(store.getState().books, fields, draft.source);
  if (duplicateBook === undefined)
    return { kind: 'added', ...addEnteredBook(store, fields, draft) };
  clearCompletedIsbn(store, fields.isbn13);
  return { kind: 'duplicate', book: duplicateBook };
}

export function saveBookEdits(store: LibraryStore, bookId: string, fields: BookFields): BookChange {
  const { seriesName, ...otherFields } = fields;
  const seriesId = resolveSeriesId(store, seriesName);
  const change = updateBook(store, bookId, (book, context) =>
    editBook(book, { ...otherFields, seriesId }, context),
  );
  clearCompletedIsbn(store, fields.isbn13);
  return change;
}

function resolveSeriesId(store: LibraryStore, seriesName: string | null): string | null {
  return seriesName === null ? null : findOrAddSeries(store, seriesName).id;
}
