import type { ReactNode } from 'react';

import { formatAuthors } from '@/domain/books/book-labels';
import type { SnapshotBook } from '@/domain/sharing/snapshot';

import { BookCover } from './book-cover';
import { Column, Row } from '../ui/stack';
import { Tag } from '../ui/tag';
import { Text } from '../ui/text';

const STATUS_TAGS = {
  wishlist: { label: 'Wishlist', icon: 'gift', tone: 'accent' },
  owned: { label: 'Owned', icon: 'checkmark-circle', tone: 'primary' },
} as const;

/** Shows every field that a snapshot holds about a book. */
export function SnapshotBookRow({ book }: { book: SnapshotBook }): ReactNode {
  return (
    <Row accessible gap="md">
      <BookCover book={book} width={48} />
      <Column isFlexible>
        <Text variant="bookTitle" numberOfLines={3}>
          {book.title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {formatAuthors(book.authors)}
        </Text>
        <Row gap="xs" justify="space-between" isWrapping>
          <Text variant="footnote" color="textMuted">
            {book.isbn13 ?? 'No ISBN'}
          </Text>
          <Tag {...STATUS_TAGS[book.status]} />
        </Row>
      </Column>
    </Row>
  );
}
