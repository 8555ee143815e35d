import { buildCatalogueBook } from '@dev/server/sample-catalogue';
import { buildBook, buildQuote, buildReadThrough, buildSession } from '@test/builders/book';
import { buildNote } from '@test/builders/journal';
import { SALT_ROADS_ISBN } from '@test/sample-isbns';

import {
  countFilledDetails,
  countMissingDetails,
  fillMissingDetails,
  needsLookup,
} from '../missing-details';

const COVER_URL = 'https://covers.example.com/salt-roads.jpg';
const DETAILS = buildCatalogueBook({
  title: 'Salt Roads',
  authors: ['N. Okoye'],
  isbn13: SALT_ROADS_ISBN,
  genre: 'Fiction',
  pageCount: 300,
  coverUrl: COVER_URL,
});
const COMPLETE_BOOK = buildBook({ genre: 'Travel', pageCount: 320, coverUri: 'covers/1.jpg' });

describe('fillMissingDetails', () => {
  it('sets genre, pageCount and coverUri, and no other field', () => {
    const book = buildBook({ pageCount: null });

    expect(fillMissingDetails(book, DETAILS)).toEqual({
      ...book,
      genre: 'Fiction',
      pageCount: 300,
      coverUri: COVER_URL,
    });
  });

  it('overwrites no value', () => {
    expect(fillMissingDetails(COMPLETE_BOOK, DETAILS)).toBe(COMPLETE_BOOK);
  });

  it('ignores the details of another book', () => {
    const book = buildBook({ title: 'Harbour Lights' });

    expect(fillMissingDetails(book, DETAILS)).toBe(book);
  });

  it.each([
    ['on an audiobook', { format: 'audio' as const }],
    ['below a logged page', { sessions: [buildSession({ endPage: 301 })] }],
    ['below a start page', { readThroughs: [buildReadThrough({ startPage: 301 })] }],
    ['below a quoted page', { quotes: [buildQuote({ page: 301 })] }],
    ['below the page of a note', { notes: [buildNote({ page: 301 })] }],
  ])('sets no pageCount %s', (_description, fields) => {
    const book = buildBook({ pageCount: null, ...fields });

    expect(fillMissingDetails(book, DETAILS).pageCount).toBeNull();
  });

  it('sets a pageCount equal to the highest logged page', () => {
    const book = buildBook({ pageCount: null, sessions: [buildSession({ endPage: 300 })] });

    expect(fillMissingDetails(book, DETAILS).pageCount).toBe(300);
  });
});

describe('needsLookup', () => {
  it('is false for an audiobook that lacks only a pageCount', () => {
    expect(needsLookup({ ...COMPLETE_BOOK, format: 'audio', pageCount: null })).toBe(false);
  });
});

describe('countMissingDetails', () => {
  it('counts each field, and each book once', () => {
    const books = [COMPLETE_BOOK, buildBook({ pageCount: null }), buildBook({ genre: 'Art' })];

    expect(countMissingDetails(books)).toEqual({
      bookCount: 2,
      countByField: { genre: 1, pageCount: 1, coverUri: 2 },
    });
  });
});

describe('countFilledDetails', () => {
  it('counts only the fields that were empty', () => {
    expect(countFilledDetails([buildBook()], () => COMPLETE_BOOK)).toEqual({
      bookCount: 1,
      countByField: { genre: 1, pageCount: 0, coverUri: 1 },
    });
  });

  it('does not count a deleted book', () => {
    expect(countFilledDetails([buildBook()], () => undefined).bookCount).toBe(0);
  });
});
