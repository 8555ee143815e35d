import fc from 'fast-check';
import Papa from 'papaparse';

import { createEmptyStore, importText } from '@dev/import/import-text';
import type { LibrarySeed } from '@dev/sample-library/library-seed';
import { createSampleLibrary } from '@dev/sample-library/sample-library';
import { buildBook, buildReadThrough } from '@test/builders/book';
import { NOW } from '@test/builders/change-context';
import { readFixtureText } from '@test/read-fixture';

import type { PortableLibrary } from '../../backup/backup';
import type { Book } from '../../books/book';
import { DEFAULT_RECORDS } from '../../library-records';
import { getTimestampDate } from '../../local-date';
import { exportLibraryCsv } from '../export-csv';

function buildLibrary(seed: LibrarySeed): PortableLibrary {
  return { ...DEFAULT_RECORDS, books: [], ...seed };
}

/** Returns what a CSV file carries, without ids. */
function describeBooks({ books, series, shelves }: PortableLibrary) {
  return books.map((book) => ({
    details: [book.title, book.authors, book.isbn13, book.pageCount, book.genre, book.moods],
    state: [book.status, book.rating, book.owned, book.format, getTimestampDate(book.addedAt)],
    durationMinutes: book.durationMinutes,
    series: [series.find(({ id }) => id === book.seriesId)?.name, book.seriesNumber],
    shelves: book.shelfIds.map((shelfId) => shelves.find(({ id }) => id === shelfId)?.name),
    reads: book.readThroughs.map(({ startedOn, endedOn, outcome }) => [
      startedOn,
      endedOn,
      outcome,
    ]),
    notes: book.notes.map(({ body }) => body).join('\n\n'),
  }));
}

function exportAndImport(library: PortableLibrary) {
  const store = createEmptyStore();
  importText(store, new TextDecoder().decode(new TextEncoder().encode(exportLibraryCsv(library))));
  return store.getState();
}

it("starts with Goodreads' columns", () => {
  const [goodreadsHeader] = readFixtureText('import/goodreads-24-columns-series.csv').split(
    /\r?\n/,
  );

  expect(exportLibraryCsv(buildLibrary({ books: [buildBook()] }))).toContain(
    `\ufeff${goodreadsHeader},`,
  );
});

it('reads the sample library back to the same books', () => {
  const library = buildLibrary(createSampleLibrary(NOW));

  expect(describeBooks(exportAndImport(library))).toEqual(describeBooks(library));
});

it.each<[string, Partial<Book>]>([
  ['a formula as its title', { title: '=1+1' }],
  ['an apostrophe before a formula', { title: "'=1+1" }],
  ['a title that looks like a series', { title: 'Poems (Penguin, #1)' }],
  ['a title that looks like a total', { title: 'Total', authors: [] }],
  [
    'commas and roles in its authors',
    { authors: ['King, Jr.', 'Lem, S.', 'A. Bell (Translator)'] },
  ],
  ['an audiobook length', { format: 'audio', durationMinutes: 600 }],
  ['no copy owned', { owned: false }],
  [
    'an abandoned read after a finished one',
    {
      readThroughs: [
        buildReadThrough({ outcome: 'finished', endedOn: '2019-05-01' }),
        buildReadThrough({ outcome: 'dnf', startedOn: '2024-01-02' }),
      ],
    },
  ],
])('reads back a book with %s', (_description, overrides) => {
  const library = buildLibrary({ books: [buildBook(overrides)] });

  expect(describeBooks(exportAndImport(library))).toEqual(describeBooks(library));
});

it('reads back two copies of a book', () => {
  const library = buildLibrary({ books: [buildBook(), buildBook({ format: 'audio' })] });

  expect(describeBooks(exportAndImport(library))).toEqual(describeBooks(library));
});

it('reads back any punctuation in a title, author or mood', () => {
  const textArbitrary = fc.stringMatching(/^[a=+\-@'",;|(#1)]{1,4}( [a="',]{1,3})?$/);
  const listArbitrary = fc.uniqueArray(textArbitrary, { maxLength: 3 });
  const property = fc.property(
    textArbitrary,
    listArbitrary,
    listArbitrary,
    (title, authors, moods) => {
      const library = buildLibrary({ books: [buildBook({ title, authors, moods })] });

      expect(describeBooks(exportAndImport(library))).toEqual(describeBooks(library));
    },
  );

  fc.assert(property, { seed: 3, numRuns: 200 });
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'keeps the title %s as text in a spreadsheet',
  (title) => {
    const csv = exportLibraryCsv(buildLibrary({ books: [buildBook({ title })] }));

    expect(Papa.parse(csv, { header: true }).data).toMatchObject([{ Title: `'${title}` }]);
  },
);
