import type { Book } from '@/domain/books/book';
import { buildBook } from '@test/builders/book';

import type { SortOrder } from '../shelf';
import { listShelfBooks } from '../sort-books';

const EARLIER = '2026-01-01T12:00:00.000Z';
const LATER = '2026-02-01T12:00:00.000Z';

it.each<[SortOrder, string, Partial<Book>, Partial<Book>]>([
  ['manual', 'starts with the newest', { addedAt: LATER }, { addedAt: EARLIER }],
  ['title', 'ignores a leading article', { title: 'The Hobbit' }, { title: 'Kindred' }],
  ['title', 'ignores case and accents', { title: 'émile' }, { title: 'Frankenstein' }],
  ['title', 'compares numbers by value', { title: 'Saga 2' }, { title: 'Saga 10' }],
  ['author', 'compares surnames', { authors: ['Jane Austen'] }, { authors: ['Andy Weir'] }],
  ['author', 'ends with unknown authors', { authors: ['刘慈欣'] }, { authors: [] }],
  ['dateAdded', 'starts with the newest', { addedAt: LATER }, { addedAt: EARLIER }],
  [
    'dateFinished',
    'starts with the latest',
    { finishedAt: '2026-02-01' },
    { finishedAt: '2026-01-01' },
  ],
  ['dateFinished', 'ends with undated books', { finishedAt: '1965-01-01' }, { finishedAt: null }],
  ['rating', 'starts with the highest', { rating: 4.5 }, { rating: 4 }],
  ['rating', 'ends with unrated books', { rating: 0.5 }, { rating: null }],
  ['pageCount', 'starts with the shortest', { pageCount: 90 }, { pageCount: 100 }],
  ['pageCount', 'ends with unknown lengths', { pageCount: 900 }, { pageCount: null }],
])('%s order %s', (sortOrder, _description, firstFields, secondFields) => {
  const secondBook = buildBook({ ...secondFields, id: 'a' });
  const firstBook = buildBook({ ...firstFields, id: 'b' });

  expect(listShelfBooks([secondBook, firstBook], 'all', sortOrder)).toEqual([
    firstBook,
    secondBook,
  ]);
});

it('orders a tie independently of the storage order', () => {
  const books = [buildBook(), buildBook(), buildBook()];

  expect(listShelfBooks([...books].reverse(), 'all', 'rating')).toEqual(
    listShelfBooks(books, 'all', 'rating'),
  );
});
