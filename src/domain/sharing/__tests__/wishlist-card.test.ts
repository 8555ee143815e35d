import { buildBook } from '@test/builders/book';
import { buildShareLink } from '@test/builders/sharing';

import { buildWishlistCard, findWishlistLink } from '../wishlist-card';

it('builds no card without a wishlist book', () => {
  expect(buildWishlistCard([buildBook({ status: 'tbr' })])).toBeNull();
});

it.each([
  [1, 'single', 0],
  [6, 'list', 0],
  [18, 'grid', 0],
  [200, 'grid', 182],
])('lays out %i books as %s and omits %i', (bookCount, layout, omittedBookCount) => {
  const books = Array.from({ length: bookCount }, () => buildBook({ status: 'wishlist' }));

  expect(buildWishlistCard(books)).toMatchObject({ layout, omittedBookCount });
});

it('lists the most recently added book first', () => {
  const olderBook = buildBook({ status: 'wishlist', addedAt: '2025-01-01T00:00:00.000Z' });
  const newerBook = buildBook({ status: 'wishlist', addedAt: '2026-01-01T00:00:00.000Z' });

  expect(buildWishlistCard([olderBook, newerBook])?.books).toEqual([newerBook, olderBook]);
});

it.each([{ revoked: true }, { shelfIds: ['tbr'] }])(
  'does not offer a link with %j',
  (overrides) => {
    expect(findWishlistLink([buildShareLink(overrides)])).toBeUndefined();
  },
);
