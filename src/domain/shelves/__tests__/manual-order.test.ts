import fc from 'fast-check';

import type { Book } from '@/domain/books/book';
import { buildBook } from '@test/builders/book';

import { type Move, moveItem, reindexMovedBook } from '../manual-order';
import { listShelfBooks } from '../sort-books';

/** The books share one `addedAt`, as those of an import do. */
function buildOrderedBooks(bookCount: number, overrides: Partial<Book> = {}) {
  const books = Array.from({ length: bookCount }, (_, index) =>
    buildBook({ id: `book-${index}`, ...overrides }),
  );
  return listShelfBooks(books, 'tbr', 'manual');
}

function applyMove(books: Book[], move: Move) {
  const changedBooks = reindexMovedBook(books, 'tbr', move);
  const nextBooks = books.map((book) => changedBooks.find(({ id }) => id === book.id) ?? book);
  return listShelfBooks(nextBooks, 'tbr', 'manual');
}

function listIds(books: Book[]) {
  return books.map((book) => book.id);
}

it('changes only the moved book among 1,000 added at the same instant', () => {
  const books = buildOrderedBooks(1000);

  const changedBooks = reindexMovedBook(books, 'tbr', { fromIndex: 900, toIndex: 100 });

  expect(listIds(changedBooks)).toEqual([books[900].id]);
});

it.each([
  ['default', {}],
  ['equal', { sortIndexByShelfId: { tbr: 5 } }],
])('follows any sequence of moves from %s indexes', (_description, overrides) => {
  const books = buildOrderedBooks(6, overrides);
  const moveArbitrary = fc.record({ fromIndex: fc.nat(5), toIndex: fc.nat(5) });

  const property = fc.property(fc.array(moveArbitrary, { maxLength: 30 }), (moves) => {
    expect(listIds(moves.reduce(applyMove, books))).toEqual(moves.reduce(moveItem, listIds(books)));
  });

  fc.assert(property, { seed: 1 });
});

it('keeps the order when repeated moves exhaust the gap between two books', () => {
  const books = buildOrderedBooks(7);
  const moves = Array<Move>(200).fill({ fromIndex: 6, toIndex: 1 });

  const movedBooks = moves.reduce(applyMove, books);

  expect(listIds(movedBooks)).toEqual(moves.reduce(moveItem, listIds(books)));
});

it('leaves the order of other shelves unchanged', () => {
  const books = buildOrderedBooks(3);

  const movedBooks = applyMove(books, { fromIndex: 2, toIndex: 0 });

  expect(listIds(listShelfBooks(movedBooks, 'all', 'manual'))).toEqual(listIds(books));
});

it('puts a book added later before an arranged shelf', () => {
  const arrangedBooks = applyMove(buildOrderedBooks(3), { fromIndex: 2, toIndex: 0 });
  const newBook = buildBook({ addedAt: '2026-11-01T12:00:00.000Z' });

  expect(listShelfBooks([...arrangedBooks, newBook], 'tbr', 'manual')[0]).toBe(newBook);
});

it('rejects an index outside the list', () => {
  expect(() => moveItem(['a', 'b'], { fromIndex: 0, toIndex: 2 })).toThrow(RangeError);
});
