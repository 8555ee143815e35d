import { BADGE_CODES } from '@/constants/badges';
import { importText } from '@dev/import/import-text';
import { buildBook } from '@test/builders/book';
import { buildBadge } from '@test/builders/stats';
import { createTestStore } from '@test/create-test-store';

import { undoImport } from '../actions/import-actions';
import { writeRecord } from '../library-writes';
import { loadLibrary } from '../load-library';

const CSV = `Title,Author,Status,Tags
"Mort (Discworld, #4)",Terry Pratchett,read,fantasy
Salt Roads,N. Okoye,read,
Emma,Jane Austen,to-read,classics
Kim,Rudyard Kipling,to-read,`;

// The series, the shelves, three books and the badges.
const WRITE_INDEXES = [0, 1, 2, 3, 4, 5];

describe.each(WRITE_INDEXES)('when write %i fails', (writeIndex) => {
  function importWithFailure() {
    const existingBook = buildBook();
    const { store, storage } = createTestStore({ books: [existingBook] });
    storage.failAfterWrites(writeIndex);
    const result = importText(store, CSV);
    storage.failAfterWrites(Infinity);
    return { existingBook, store, storage, result };
  }

  it('keeps the existing book', () => {
    const { existingBook, storage } = importWithFailure();

    expect(loadLibrary(storage).books).toContainEqual(existingBook);
  });

  it('counts the books that were not saved', () => {
    const { storage, result } = importWithFailure();

    expect(result.unsavedCount).toBe(4 - loadLibrary(storage).books.length);
  });

  it('completes the library when the import is repeated', () => {
    const { store, storage } = importWithFailure();

    importText(store, CSV);

    const { books, series, shelves, badges } = loadLibrary(storage);
    expect(books.map(({ title }) => title)).toEqual(['Salt Roads', 'Mort', 'Emma', 'Kim']);
    expect(series).toMatchObject([{ name: 'Discworld' }]);
    expect(shelves.filter(({ kind }) => kind === 'custom')).toHaveLength(2);
    expect(badges).toMatchObject([{ code: 'firstBook' }]);
  });
});

it('removes a badge that was earned after the import on undo', () => {
  const { store } = createTestStore();
  const result = importText(store, CSV);
  writeRecord(
    store,
    'badges',
    BADGE_CODES.map((code) => buildBadge({ code })),
  );

  undoImport(store, result);

  expect(store.getState().badges).toEqual([]);
});

it('returns the library to its earlier state on undo', () => {
  const { store, storage } = createTestStore({ books: [buildBook()] });
  const libraryBefore = loadLibrary(storage);
  const result = importText(store, CSV);

  undoImport(store, result);

  expect(loadLibrary(storage)).toEqual(libraryBefore);
});
