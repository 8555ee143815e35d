import { type ReactNode, useMemo } from 'react';

import { Notice } from '@/components/ui/notice';
import type { SnapshotBook } from '@/domain/sharing/snapshot';
import { findOtherEdition } from '@/domain/sharing/snapshot-lookup';
import { useCatalogueSearch } from '@/hooks/use-catalogue-search';

import { OtherEditionCard } from './other-edition-card';
import { UnmatchedTitleNotice } from './unmatched-title-notice';

interface OtherEditionCheckProps {
  books: readonly SnapshotBook[];
  isbn13: string;
}

/** Looks up the title of an unmatched ISBN, and warns when the shelf has that title. */
export function OtherEditionCheck({ books, isbn13 }: OtherEditionCheckProps): ReactNode {
  const lookup = useCatalogueSearch({ isbn: isbn13 });
  const scannedBook = lookup.data?.[0];
  const otherEdition = useMemo(
    () => scannedBook && findOtherEdition(books, scannedBook),
    [books, scannedBook],
  );

  if (otherEdition) return <OtherEditionCard book={otherEdition} />;
  if (scannedBook) return <UnmatchedTitleNotice books={books} scannedBook={scannedBook} />;
  if (lookup.isLoading) {
    return (
      <Notice
        icon="hourglass"
        tone="neutral"
        title="Checking other editions…"
        message="They may have it with a different barcode."
      />
    );
  }
  return (
    <Notice
      icon="help-circle"
      title="Search by title to be sure"
      message={
        lookup.isSuccess
          ? "We don't know this ISBN, so we couldn't check other editions."
          : "Other editions can't be checked without a connection to Foxleaf."
      }
    />
  );
}
