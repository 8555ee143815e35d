import { type ReactNode, useMemo } from 'react';

import { Notice } from '@/components/ui/notice';
import type { SnapshotBook } from '@/domain/sharing/snapshot';
import { listBooksByAuthor } from '@/domain/sharing/snapshot-lookup';
import { formatNumber } from '@/domain/text/format-number';
import type { CatalogueBook } from '@/lib/api/api-types';

interface UnmatchedTitleNoticeProps {
  books: readonly SnapshotBook[];
  scannedBook: CatalogueBook;
}

/** Editions can have different titles, so no match does not prove that `books` lacks the work. */
export function UnmatchedTitleNotice({ books, scannedBook }: UnmatchedTitleNoticeProps): ReactNode {
  const message = useMemo(() => describeClosestBooks(books, scannedBook), [books, scannedBook]);
  return <Notice icon="help-circle" tone="neutral" title="No match by title" message={message} />;
}

function describeClosestBooks(books: readonly SnapshotBook[], scannedBook: CatalogueBook): string {
  const [closestBook, ...otherBooks] = listBooksByAuthor(books, scannedBook);
  if (closestBook === undefined) {
    return `We looked for “${scannedBook.title}”. Titles can differ between editions.`;
  }
  const otherCountText =
    otherBooks.length > 0 ? ` and ${formatNumber(otherBooks.length)} more` : '';
  return `By the same author, their list has “${closestBook.title}”${otherCountText}.`;
}
