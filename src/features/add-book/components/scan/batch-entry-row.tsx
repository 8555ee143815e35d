import type { ReactNode } from 'react';

import { BookRow } from '@/components/books/book-row';
import { BookRowSkeleton } from '@/components/books/book-row-skeleton';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { STATUS_LABELS } from '@/domain/books/book-labels';
import type { BookAddition } from '@/store/actions/book-actions';

import type { BatchEntry } from '../../hooks/use-batch-scan';
import { LOOKUP_FAILURE_TITLES } from '../../lookup-failure-titles';
import { InLibraryTag } from '../in-library-tag';

const PENDING_REASONS = { ...LOOKUP_FAILURE_TITLES, writeFailed: "The details didn't save" };

interface BatchEntryRowProps {
  entry: BatchEntry;
  onUndo: (addition: BookAddition) => void;
}

export function BatchEntryRow({ entry, onUndo }: BatchEntryRowProps): ReactNode {
  switch (entry.kind) {
    case 'loading':
      return (
        <Column accessible role="progressbar" aria-label={`Looking up ${entry.isbn13}`}>
          <BookRowSkeleton />
        </Column>
      );
    case 'added':
      return (
        <BookRow
          book={entry.book}
          detail={`Added to ${STATUS_LABELS[entry.book.status]}`}
          trailing={
            <IconButton
              icon="arrow-undo-outline"
              label={`Undo adding ${entry.book.title}`}
              onPress={() => onUndo(entry)}
            />
          }
        />
      );
    case 'duplicate':
      return entry.book.status === 'wishlist' ? (
        <BookRow book={entry.book} detail="Still on your wishlist" />
      ) : (
        <BookRow book={entry.book} accessory={<InLibraryTag />} />
      );
    default:
      return (
        <ListRow
          icon="barcode-outline"
          tone="neutral"
          title={entry.isbn13}
          description={PENDING_REASONS[entry.kind]}
          accessory={<Tag label="Saved for later" tone="neutral" />}
        />
      );
  }
}
