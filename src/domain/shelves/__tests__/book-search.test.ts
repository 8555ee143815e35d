import { buildBook } from '@test/builders/book';
import { buildNote, buildSeries } from '@test/builders/journal';

import { buildSearchIndex, searchIndexedBooks } from '../book-search';

const book = buildBook({
  title: 'Jane Eyre',
  authors: ['Charlotte Brontë', 'Stevie Davies'],
  isbn13: '9780141441146',
  seriesId: 'series-1',
  notes: [buildNote({ body: 'Read in a café' })],
});
const series = buildSeries({ id: 'series-1', name: 'Black Classics' });
const index = buildSearchIndex([book, buildBook()], [series]);

it.each([
  ['title, ignoring case', 'JANE ey'],
  ['author, ignoring accents', 'bronte'],
  ['second author', 'davies'],
  ['series', 'classics'],
  ['note text', 'cafe'],
  ['terms from several fields', 'bronte jane'],
  ['ISBN-13', '978-0-14-144114-6'],
  ['ISBN-10', '0141441143'],
  ['the start of a hyphenated ISBN', '978-0-14'],
])('finds a book by %s', (_description, query) => {
  expect(searchIndexedBooks(index, query)).toEqual([book]);
});

it.each(['jane austen', '.*', 'null'])('finds nothing for "%s"', (query) => {
  expect(searchIndexedBooks(index, query)).toEqual([]);
});
