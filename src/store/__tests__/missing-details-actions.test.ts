import { buildCatalogueBook } from '@dev/server/sample-catalogue';
import { buildBook } from '@test/builders/book';
import { createTestStore } from '@test/create-test-store';

import { deleteBooks, updateBook } from '../actions/book-actions';
import { saveMissingDetails } from '../actions/missing-details-actions';

const BOOK = buildBook({ pageCount: null });
const DETAILS = buildCatalogueBook({
  title: BOOK.title,
  authors: BOOK.authors,
  genre: 'Fiction',
  pageCount: 320,
});
const DETAILS_BY_BOOK_ID = new Map([[BOOK.id, DETAILS]]);

describe('saveMissingDetails', () => {
  it('keeps an edit made after the look-up', () => {
    const { store } = createTestStore({ books: [BOOK] });
    updateBook(store, BOOK.id, (book) => ({ ...book, genre: 'Travel' }));

    saveMissingDetails(store, DETAILS_BY_BOOK_ID);

    expect(store.getState().books).toMatchObject([{ genre: 'Travel', pageCount: 320 }]);
  });

  it('does not restore a book deleted after the look-up', () => {
    const { store } = createTestStore({ books: [BOOK] });
    deleteBooks(store, [BOOK.id]);

    saveMissingDetails(store, DETAILS_BY_BOOK_ID);

    expect(store.getState().books).toEqual([]);
  });
});
