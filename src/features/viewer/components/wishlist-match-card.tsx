import { type ReactNode, useMemo } from 'react';

import type { SnapshotBook } from '@/domain/sharing/snapshot';
import { findOtherEdition } from '@/domain/sharing/snapshot-lookup';

import { MatchedBookCard } from './matched-book-card';
import { OtherEditionCard } from './other-edition-card';

interface WishlistMatchCardProps {
  books: readonly SnapshotBook[];
  wishlistBook: SnapshotBook;
}

/** Shows `wishlistBook`, or a warning when `books` has an owned edition of it. */
export function WishlistMatchCard({ books, wishlistBook }: WishlistMatchCardProps): ReactNode {
  const edition = useMemo(() => findOtherEdition(books, wishlistBook), [books, wishlistBook]);
  if (edition?.status === 'owned') return <OtherEditionCard book={edition} />;
  return <MatchedBookCard book={wishlistBook} />;
}
