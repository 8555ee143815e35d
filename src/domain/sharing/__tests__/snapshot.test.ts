import { buildBook, buildQuote, buildSession } from '@test/builders/book';

import type { Book } from '../../books/book';
import { buildSnapshot, changesSnapshot } from '../snapshot';

describe('buildSnapshot', () => {
  it('copies only the allowed fields', () => {
    const book = buildBook({ rating: 5, quotes: [buildQuote()], genre: 'Fiction' });

    expect(buildSnapshot([book], ['all'])).toStrictEqual([
      { title: 'Salt Roads', authors: ['N. Okoye'], isbn13: null, status: 'owned' },
    ]);
  });

  it.each([
    ['wishlist', false, ['wishlist']],
    ['tbr', true, ['owned']],
    ['dnf', true, ['owned']],
    ['finished', false, []],
  ] as const)('maps status %s with owned %s to %j', (status, owned, expectedStatuses) => {
    const snapshot = buildSnapshot([buildBook({ status, owned })], ['all']);

    expect(snapshot.map((book) => book.status)).toEqual(expectedStatuses);
  });

  it('omits books on other shelves', () => {
    expect(buildSnapshot([buildBook({ status: 'tbr' })], ['wishlist'])).toEqual([]);
  });

  it('lists a book on two selected shelves once', () => {
    const book = buildBook({ status: 'tbr', shelfIds: ['poetry'] });

    expect(buildSnapshot([book], ['tbr', 'poetry'])).toHaveLength(1);
  });

  it('sorts by title, ignoring case and accents', () => {
    const books = ['Walden', 'Émile', 'dracula'].map((title) => buildBook({ title }));

    const snapshot = buildSnapshot(books, ['all']);

    expect(snapshot.map((book) => book.title)).toEqual(['dracula', 'Émile', 'Walden']);
  });

  it("truncates a title to the API's limit between code points", () => {
    const [entry] = buildSnapshot([buildBook({ title: `a${'🦊'.repeat(1200)}` })], ['all']);

    expect(entry?.title).toBe(`a${'🦊'.repeat(999)}`);
  });
});

describe('changesSnapshot', () => {
  it.each<[string, Partial<Book>, boolean]>([
    ['a session', { sessions: [buildSession()] }, false],
    ['a rating', { rating: 4 }, false],
    ['a move between two shared shelves', { status: 'reading' }, false],
    ['a move off the shared shelves', { status: 'finished' }, true],
    ['a title', { title: 'Salt Ways' }, true],
    ['an ISBN', { isbn13: '9780000000017' }, true],
    ['ownership', { owned: false }, true],
  ])('classifies a change of %s', (_name, changes, expectedResult) => {
    const book = buildBook({ status: 'tbr' });

    expect(changesSnapshot(book, { ...book, ...changes }, ['tbr', 'reading'])).toBe(expectedResult);
  });
});
