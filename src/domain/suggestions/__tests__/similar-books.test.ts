import { buildCatalogueBook } from '@dev/server/sample-catalogue';
import { buildBook } from '@test/builders/book';
import { buildVolume } from '@test/builders/journal';

import { findSimilarCatalogueBooks, findSimilarLibraryBooks } from '../similar-books';

const BOOK = buildVolume(1, { genre: 'Fantasy' });

it('ranks series above author above genre, and omits the rest', () => {
  const books = [
    BOOK,
    buildBook({ genre: 'Horror' }),
    buildBook({ genre: 'Fantasy' }),
    buildBook({ authors: ['Ursula K Le Guin'] }),
    buildVolume(2),
  ];

  const reasons = findSimilarLibraryBooks(BOOK, books).map(({ reason }) => reason);

  expect(reasons).toEqual(['Same series', 'Same author', 'Also Fantasy']);
});

it('omits a second copy of the book', () => {
  expect(findSimilarLibraryBooks(BOOK, [BOOK, buildVolume(1)])).toEqual([]);
});

it('omits a catalogue edition of a library book', () => {
  const libraryBook = buildBook({
    title: 'Lavinia',
    authors: BOOK.authors,
    isbn13: '9780000000024',
  });
  const edition = buildCatalogueBook({
    title: 'LAVINIA',
    authors: BOOK.authors,
    isbn13: '9780000000031',
  });

  expect(
    findSimilarCatalogueBooks({ ...BOOK, seriesName: null }, [libraryBook], [edition]),
  ).toEqual([]);
});

it('lists once a book that several queries return', () => {
  const result = buildCatalogueBook({ title: 'Lavinia', authors: BOOK.authors });

  expect(
    findSimilarCatalogueBooks({ ...BOOK, seriesName: null }, [], [result, result]),
  ).toHaveLength(1);
});

it('omits a sequel of another series', () => {
  const sequel = buildCatalogueBook({
    title: 'The Two Towers',
    genre: 'Fantasy',
    seriesName: 'The Lord of the Rings',
    seriesNumber: 2,
  });

  expect(findSimilarCatalogueBooks({ ...BOOK, seriesName: null }, [], [sequel])).toEqual([]);
});
