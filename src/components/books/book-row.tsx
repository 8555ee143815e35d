import type { ReactNode } from 'react';

import { formatAuthors } from '@/domain/books/book-labels';

import { BookCover } from './book-cover';
import type { ListRowProps } from '../ui/list-row';
import { RowContent } from '../ui/row-content';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

export interface BookRowProps extends Pick<ListRowProps, 'accessory' | 'trailing'> {
  book: { title: string; authors: readonly string[]; coverUri?: string | null };
  /** A third line, below the authors. */
  detail?: string;
}

/** A small cover with the title and authors. Wrap it in a card or a Touchable. */
export function BookRow({ book, detail, accessory, trailing }: BookRowProps): ReactNode {
  return (
    <Row gap="md">
      <BookCover book={book} width={44} />
      <RowContent accessory={accessory}>
        <Text variant="bookTitle" numberOfLines={2}>
          {book.title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {formatAuthors(book.authors)}
        </Text>
        {detail !== undefined && (
          <Text variant="label" color="primary" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </RowContent>
      {trailing}
    </Row>
  );
}
