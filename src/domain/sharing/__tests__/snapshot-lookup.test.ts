import { buildSnapshotBook } from '@test/builders/sharing';
import { SALT_ROADS_ISBN } from '@test/sample-isbns';

import { createSnapshotSearch, findOtherEdition, lookUpBarcode } from '../snapshot-lookup';

describe('lookUpBarcode', () => {
  it.each([
    [SALT_ROADS_ISBN, 'wishlist'],
    ['9780306406157', 'notFound'],
    ['0012345678905', 'notIsbn'],
    ['012345678905', 'notIsbn'],
  ])('classifies %s as %s', (barcode, expectedKind) => {
    expect(lookUpBarcode([buildSnapshotBook()], barcode).kind).toBe(expectedKind);
  });

  it('prefers an owned copy to a wishlist entry with the same ISBN', () => {
    const books = [buildSnapshotBook(), buildSnapshotBook({ status: 'owned' })];

    expect(lookUpBarcode(books, SALT_ROADS_ISBN).kind).toBe('owned');
  });
});

describe('findOtherEdition', () => {
  const book = buildSnapshotBook({ title: 'The Hobbit', authors: ['J. R. R. Tolkien'] });

  it.each([
    ['Hobbit', ['Tolkien, John Ronald Reuel']],
    ['THE HOBBIT: Illustrated Edition', ['J.R.R. Tolkien', 'Alan Lee']],
    ['The Hobbit, or There and Back Again', ['J. R. R. Tolkien']],
    ['The Hobbit (Middle-earth, #0)', []],
  ])('matches %s by %j', (title, authors) => {
    expect(findOtherEdition([book], { title, authors })).toBe(book);
  });

  it.each([
    ['The Hobbit', ['J. Smith']],
    ['The Hobbit Companion', ['J. R. R. Tolkien']],
  ])('does not match %s by %j', (title, authors) => {
    expect(findOtherEdition([book], { title, authors })).toBeUndefined();
  });
});

describe('createSnapshotSearch', () => {
  const book = buildSnapshotBook({
    title: 'The Professor’s House',
    authors: ['Willa Cather', 'Zoë Marsh'],
    isbn13: '9780306406157',
  });

  it.each(['professors house', "PROFESSOR'S", 'zoe', 'cather hou', '0-306-40615-2'])(
    'finds a book by %j',
    (query) => {
      expect(createSnapshotSearch([buildSnapshotBook(), book])(query)).toEqual([book]);
    },
  );
});
