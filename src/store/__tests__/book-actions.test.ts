import { moveToFinished } from '@/domain/books/book-status';
import { StorageWriteError } from '@/services/storage/key-value-storage';
import { buildBook } from '@test/builders/book';
import { buildRunningTimer } from '@test/builders/reading';
import { createTestStore } from '@test/create-test-store';

import {
  addBook,
  type BookTransform,
  deleteBooks,
  undoBookChange,
  updateBook,
} from '../actions/book-actions';
import { selectBook } from '../library-state';
import { loadLibrary } from '../load-library';

const book = buildBook({ status: 'reading' });
const rateBook: BookTransform = (unratedBook) => ({ ...unratedBook, rating: 4.5 });

it('loads an added book at the next launch', () => {
  const { store, storage } = createTestStore();

  const addition = addBook(store, { title: 'Emma', status: 'tbr', source: 'manual' });

  expect(loadLibrary(storage).books).toEqual([addition.book]);
});

describe('updateBook', () => {
  it("writes only the book's own key", () => {
    const { store, storage } = createTestStore({ books: [book, buildBook()] });
    const setSpy = jest.spyOn(storage, 'set');

    updateBook(store, book.id, rateBook);

    expect(setSpy.mock.calls).toEqual([[`book:${book.id}`, expect.any(String)]]);
  });

  it('leaves the state unchanged when the write fails', () => {
    const { store, storage } = createTestStore({ books: [book] });
    const initialState = store.getState();
    storage.failAfterWrites(0);

    expect(() => updateBook(store, book.id, rateBook)).toThrow(StorageWriteError);
    expect(store.getState()).toBe(initialState);
  });

  it('awards the badge that the change earns', () => {
    const { store } = createTestStore({ books: [book] });

    const change = updateBook(store, book.id, moveToFinished);

    expect(change.earnedBadgeCodes).toEqual(['firstBook']);
  });

  it('awards a badge at the next change when its own write failed', () => {
    const { store, storage } = createTestStore({ books: [book] });
    storage.failAfterWrites(1);
    updateBook(store, book.id, moveToFinished);
    storage.failAfterWrites(Infinity);

    const change = updateBook(store, book.id, rateBook);

    expect(change.earnedBadgeCodes).toEqual(['firstBook']);
  });
});

describe('undoBookChange', () => {
  it('restores the book and removes the badge that was just earned', () => {
    const { store, storage } = createTestStore({ books: [book] });
    const change = updateBook(store, book.id, moveToFinished);

    undoBookChange(store, change);

    expect(loadLibrary(storage)).toMatchObject({ books: [book], badges: [] });
  });

  it('keeps a later change to the same book', () => {
    const { store } = createTestStore({ books: [book] });
    const change = updateBook(store, book.id, moveToFinished);
    updateBook(store, book.id, rateBook);

    undoBookChange(store, change);

    expect(selectBook(store.getState(), book.id)?.rating).toBe(4.5);
  });
});

describe('deleteBooks', () => {
  it("removes the book's timer", () => {
    const timer = buildRunningTimer(book, 0);
    const { store, storage } = createTestStore({ books: [book], timer });

    deleteBooks(store, [book.id]);

    expect(loadLibrary(storage).timer).toBeNull();
  });

  it('keeps the other books addressable by id', () => {
    const otherBook = buildBook({ title: 'Emma' });
    const { store } = createTestStore({ books: [book, otherBook] });

    deleteBooks(store, [book.id]);

    expect(selectBook(store.getState(), otherBook.id)).toEqual(otherBook);
  });

  it('keeps the state equal to storage when a removal fails midway', () => {
    const otherBook = buildBook({ title: 'Emma' });
    const { store, storage } = createTestStore({ books: [book, otherBook] });
    storage.failAfterWrites(1);

    expect(() => deleteBooks(store, [book.id, otherBook.id])).toThrow(StorageWriteError);
    expect(store.getState().books).toEqual(loadLibrary(storage).books);
  });
});
