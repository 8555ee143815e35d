import { buildSnapshotBook } from '@test/builders/sharing';
import { SALT_ROADS_ISBN } from '@test/sample-isbns';

import { findOtherEdition, listBooksByAuthor, lookUpBarcode } from '../snapshot-lookup';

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

  it('does not match a different subtitle', () => {
    const ownedBook = buildSnapshotBook({ title: 'Batman: The Dark Knight Returns' });
    const scannedBook = buildSnapshotBook({ title: 'Batman: Year One' });

    expect(findOtherEdition([ownedBook], scannedBook)).toBeUndefined();
  });

  it.each([
    ['The Hobbit, or There and Back Again', 'The Hobbit: 75th Anniversary Edition'],
    ['Gone Girl: A Novel', 'Gone Girl: Movie Tie-In'],
    ['Sapiens: A Brief History', 'Sapiens: A Brief History: Tenth Anniversary Edition'],
  ])('matches %s with %s', (ownedTitle, scannedTitle) => {
    const ownedBook = buildSnapshotBook({ title: ownedTitle });

    expect(findOtherEdition([ownedBook], buildSnapshotBook({ title: scannedTitle }))).toBe(
      ownedBook,
    );
  });

  it('matches a subtitle after a different separator', () => {
    const ownedBook = buildSnapshotBook({ title: 'Frankenstein; or, The Modern Prometheus' });
    const scannedBook = buildSnapshotBook({ title: 'Frankenstein: The Modern Prometheus' });

    expect(findOtherEdition([ownedBook], scannedBook)).toBe(ownedBook);
  });
});

describe('listBooksByAuthor', () => {
  const work = { title: 'Mistborn: The Final Empire', authors: ['Brandon Sanderson'] };

  it('lists the most similar title first', () => {
    const books = ['Elantris', 'The Final Empire'].map((title) =>
      buildSnapshotBook({ title, authors: work.authors }),
    );

    expect(listBooksByAuthor(books, work)).toEqual([books[1], books[0]]);
  });

  it('omits an author with only the same first name', () => {
    expect(listBooksByAuthor([buildSnapshotBook({ authors: ['Brandon Mull'] })], work)).toEqual([]);
  });
});
