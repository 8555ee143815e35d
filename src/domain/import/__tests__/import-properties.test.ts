import fc from 'fast-check';
import Papa from 'papaparse';

import { createEmptyStore, importText } from '@dev/import/import-text';

import { bookSchema } from '../../books/book';
import { findDuplicateBook } from '../../books/duplicates';

const FAST_CHECK_OPTIONS = { seed: 3, numRuns: 150 };
const HEADER = ['Id', 'Title', 'Author', 'ISBN', 'Status', 'Rating', 'Date Read', 'Pages', 'Tags'];

/** Mostly `values`, so that rows often repeat each other, and sometimes any text. */
function createCellArbitrary(...values: string[]) {
  return fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...values) },
    { weight: 1, arbitrary: fc.oneof(fc.string(), fc.string({ unit: 'binary' })) },
  );
}

const rowsArbitrary = fc.array(
  fc.tuple(
    fc.nat().map(String),
    createCellArbitrary('Saga', 'SAGA', 'Saga (Saga, #1)', 'Saga (Saga, #2)', 'Emma', ''),
    createCellArbitrary('Jane Austen', 'jane  austen', ''),
    createCellArbitrary('9780811594578', '0811594572', '9780832464911', '9780000000017', '', ''),
    createCellArbitrary('read', 'to-read', 'reading', 'dnf', ''),
    createCellArbitrary('0', '0.1', '3,5', '7'),
    createCellArbitrary('2024/01/31', '3/4/2021', '2021', ''),
    createCellArbitrary('320', '0', '-1'),
    createCellArbitrary('classics, signed', 'all', ''),
  ),
  { minLength: 1, maxLength: 20, size: 'max' },
);

function importRows(store: ReturnType<typeof createEmptyStore>, rows: string[][]) {
  return importText(store, Papa.unparse([HEADER, ...rows]), { dateOrder: 'day-first' });
}

it('accounts for every row as added, skipped or failed', () => {
  const property = fc.property(rowsArbitrary, (rows) => {
    const { addedBookIds, duplicates, failures } = importRows(createEmptyStore(), rows);

    expect(addedBookIds.length + duplicates.length + failures.length).toBe(rows.length);
  });

  fc.assert(property, FAST_CHECK_OPTIONS);
});

it('adds nothing the second time', () => {
  const property = fc.property(rowsArbitrary, (rows) => {
    const store = createEmptyStore();
    importRows(store, rows);

    expect(importRows(store, rows).addedBookIds).toEqual([]);
  });

  fc.assert(property, FAST_CHECK_OPTIONS);
});

it('adds no two books that are duplicates', () => {
  const property = fc.property(rowsArbitrary, (rows) => {
    const store = createEmptyStore();
    importRows(store, rows);
    const { books } = store.getState();

    expect(books.filter((book) => findDuplicateBook(books, book) !== book)).toEqual([]);
  });

  fc.assert(property, FAST_CHECK_OPTIONS);
});

it('adds only books that a backup accepts', () => {
  const property = fc.property(rowsArbitrary, (rows) => {
    const store = createEmptyStore();
    importRows(store, rows);

    expect(bookSchema.array().safeParse(store.getState().books).error).toBeUndefined();
  });

  fc.assert(property, FAST_CHECK_OPTIONS);
});
