import type { ReactNode } from 'react';

import type { SnapshotBook } from '@/domain/sharing/snapshot';

import { MatchedBookCard } from './matched-book-card';

const WARNINGS = {
  owned: 'They own another edition',
  wishlist: 'They wish for another edition',
};

/** A book without an ISBN can be the very edition that was scanned. */
const WARNINGS_WITHOUT_ISBN = {
  owned: 'They already own this title',
  wishlist: 'This title is on their wishlist',
};

export function OtherEditionCard({ book }: { book: SnapshotBook }): ReactNode {
  const warnings = book.isbn13 === null ? WARNINGS_WITHOUT_ISBN : WARNINGS;
  return <MatchedBookCard book={book} warning={warnings[book.status]} />;
}
