import { parseClippings } from '@/domain/kindle/parse-clippings';
import { buildBook } from '@test/builders/book';
import { buildClippingsFile } from '@test/builders/clippings';
import { createTestStore } from '@test/create-test-store';

import { importKindleClippings } from '../actions/kindle-actions';
import { editQuote } from '../actions/quote-actions';

const CHOICES = { status: 'tbr', owned: false } as const;
const { clippings } = parseClippings(buildClippingsFile({}));

it('does not import a quote again after it was moved to another book', () => {
  const targetBook = buildBook();
  const { store } = createTestStore({ books: [targetBook] });
  importKindleClippings(store, clippings, CHOICES);
  const [, book] = store.getState().books;
  const [quote] = book.quotes;
  editQuote(store, { book, quote }, quote, targetBook.id);

  importKindleClippings(store, clippings, CHOICES);

  expect(store.getState().books).toMatchObject([{ quotes: [quote] }, { quotes: [] }]);
});
