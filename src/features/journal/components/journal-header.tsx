import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { BookTitle } from '@/components/books/book-title';
import { RatingInput } from '@/components/books/rating-input';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Book } from '@/domain/books/book';
import { formatAuthors } from '@/domain/books/book-labels';
import { useBookUpdate } from '@/hooks/use-book-update';

import { SeriesLink } from './series-link';
import { StatusSelector } from './status-selector';

const COVER_WIDTH = 116;

export function JournalHeader({ book }: { book: Book }): ReactNode {
  const { applyUpdate } = useBookUpdate(book.id);
  const authors = formatAuthors(book.authors);
  return (
    <Row gap="lg">
      <BookCover book={book} width={COVER_WIDTH} />
      <Column align="flex-start" isFlexible>
        <SeriesLink book={book} />
        <Column gap="xs" style={styles.titles}>
          <BookTitle title={book.title} />
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {book.genre === null ? authors : `${authors} · ${book.genre}`}
          </Text>
        </Column>
        <RatingInput
          value={book.rating}
          starSize={26}
          onChange={(rating) => applyUpdate((storedBook) => ({ ...storedBook, rating }))}
        />
        <StatusSelector book={book} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { alignSelf: 'stretch' },
});
