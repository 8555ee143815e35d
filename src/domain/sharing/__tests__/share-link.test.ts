import { buildBook } from '@test/builders/book';

import { SYSTEM_SHELVES } from '../../shelves/shelf';
import { findUploadBlocker } from '../share-link';

it.each([
  [20_000, ['all'], null],
  [20_001, ['all'], 'tooManyBooks'],
  [20_001, ['wishlist'], null],
])('for %i TBR books and shelves %j gives the blocker %s', (bookCount, shelfIds, expected) => {
  const books = Array(bookCount).fill(buildBook());

  const blocker = findUploadBlocker({ books, shelves: SYSTEM_SHELVES, isComplete: true }, shelfIds);

  expect(blocker).toBe(expected);
});
