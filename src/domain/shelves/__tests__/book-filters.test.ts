import { buildBook } from '@test/builders/book';
import { buildSeries } from '@test/builders/journal';

import { filterBooks, listGenreOptions, listSeriesOptions } from '../book-filters';

it('keeps only the books that meet every filter', () => {
  const match = buildBook({ format: 'ebook', rating: 4 });
  const books = [match, buildBook({ format: 'ebook', rating: 3.5 }), buildBook({ rating: 5 })];

  expect(filterBooks(books, { format: 'ebook', minRating: 4 })).toEqual([match]);
});

it('matches a genre ignoring case', () => {
  const books = [buildBook({ genre: 'fantasy' })];

  expect(filterBooks(books, { genre: 'Fantasy' })).toEqual(books);
});

it('lists genres that differ only in case as one option', () => {
  const books = [buildBook({ genre: 'Fantasy' }), buildBook({ genre: 'fantasy' }), buildBook()];

  expect(listGenreOptions(books)).toEqual([{ value: 'Fantasy', label: 'Fantasy', bookCount: 2 }]);
});

it('omits a series that has no books', () => {
  const series = buildSeries({ id: 'series-1', name: 'Tide Cycle', followed: true });

  expect(listSeriesOptions([buildBook()], [series])).toEqual([]);
});
