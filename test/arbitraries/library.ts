import fc from 'fast-check';

import { BOOK_FORMATS, BOOK_STATUSES } from '@/domain/books/book';

import { buildBook, buildQuote, buildSession } from '../builders/book';

const textArbitrary = fc.string({ unit: 'binary', minLength: 1 });

/** A book with any Unicode text, and sometimes a photographed cover. */
export const bookArbitrary = fc
  .record(
    {
      title: textArbitrary,
      authors: fc.array(textArbitrary, { maxLength: 3 }),
      status: fc.constantFrom(...BOOK_STATUSES),
      format: fc.constantFrom(...BOOK_FORMATS),
      pageCount: fc.option(fc.integer({ min: 1, max: 2000 })),
      rating: fc.option(fc.integer({ min: 1, max: 10 }).map((halfStarCount) => halfStarCount / 2)),
      coverUri: fc.option(fc.uuid().map((id) => `covers/${id}.jpg`)),
      quotes: fc.array(
        textArbitrary.map((text) => buildQuote({ text })),
        { maxLength: 3 },
      ),
      sessions: fc.array(
        fc.nat(600).map((minutes) => buildSession({ minutes })),
        { maxLength: 3 },
      ),
    },
    { noNullPrototype: true },
  )
  .map((overrides) => buildBook(overrides));
