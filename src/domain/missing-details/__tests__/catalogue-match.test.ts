import { buildBook } from '@test/builders/book';
import { SALT_ROADS_ISBN, UNKNOWN_ISBN } from '@test/sample-isbns';

import { parseTitleLine } from '../../kindle/match-books';
import { findCatalogueMatch, listLookupQueries } from '../catalogue-match';

describe('listLookupQueries', () => {
  it('lists the ISBN before the title and author', () => {
    expect(listLookupQueries(buildBook({ isbn13: SALT_ROADS_ISBN }))).toMatchObject([
      { isbn: SALT_ROADS_ISBN },
      { q: 'Salt Roads', author: 'N. Okoye' },
    ]);
  });

  it.each([
    ['a book without an author', { authors: [], isbn13: SALT_ROADS_ISBN }],
    ['a Kindle document', parseTitleLine('Medical report (ada@example.com)')],
    ['a title over 300 characters', { title: 'a'.repeat(301) }],
    ['an author over 300 characters', { authors: ['a'.repeat(301)] }],
  ])('lists no query for %s', (_description, fields) => {
    expect(listLookupQueries(buildBook(fields))).toEqual([]);
  });

  it('lists only the ISBN of a Kindle book that has one', () => {
    const book = buildBook({ ...parseTitleLine('Salt Roads (N. Okoye)'), isbn13: SALT_ROADS_ISBN });

    expect(listLookupQueries(book)).toEqual([{ isbn: SALT_ROADS_ISBN }]);
  });
});

describe('findCatalogueMatch', () => {
  const book = buildBook({ isbn13: SALT_ROADS_ISBN, seriesNumber: 1 });

  it.each([
    [
      'the same ISBN with a fuller author name',
      { isbn13: SALT_ROADS_ISBN, authors: ['Nneka Okoye'] },
    ],
    ['another edition', { isbn13: UNKNOWN_ISBN, title: 'SALT ROADS' }],
  ])('accepts %s', (_description, fields) => {
    const candidate = buildBook(fields);

    expect(findCatalogueMatch(book, [candidate])).toBe(candidate);
  });

  it.each([
    ['the same ISBN by another author', { isbn13: SALT_ROADS_ISBN, authors: ['Ida Voss'] }],
    ['the same title by another author', { authors: ['Ida Voss'] }],
    ['a longer title', { title: 'Salt Roads: A Study Guide' }],
    ['another volume', { seriesNumber: 2 }],
  ])('rejects %s', (_description, fields) => {
    expect(findCatalogueMatch(book, [buildBook(fields)])).toBeUndefined();
  });

  it('prefers the numbered volume to an unnumbered work', () => {
    const volume = buildBook({ seriesNumber: 1 });

    expect(findCatalogueMatch(book, [buildBook(), volume])).toBe(volume);
  });

  it('rejects several volumes that share the title of an unnumbered book', () => {
    const volumes = [buildBook({ seriesNumber: 1 }), buildBook({ seriesNumber: 2 })];

    expect(findCatalogueMatch(buildBook(), volumes)).toBeUndefined();
  });
});
