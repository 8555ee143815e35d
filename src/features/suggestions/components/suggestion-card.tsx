import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RowContent } from '@/components/ui/row-content';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { formatAuthors } from '@/domain/books/book-labels';
import type { SuggestedBook } from '@/domain/suggestions/suggested-book';

import type { WishlistAdditions } from '../hooks/use-wishlist-additions';

interface SuggestionCardProps {
  book: SuggestedBook;
  detail: string;
  additions: WishlistAdditions;
}

/** Unlike in a BookRow, the title runs above the button, so it stays legible on a small phone. */
export function SuggestionCard({ book, detail, additions }: SuggestionCardProps): ReactNode {
  const action = additions.isAdded(book) ? (
    <Tag label="On wishlist" icon="checkmark" tone="accent" />
  ) : (
    <Button
      label="Wishlist"
      accessibilityLabel={`Add to wishlist: ${book.title}`}
      icon="add"
      variant="tonal"
      isCompact
      onPress={() => additions.addBook(book)}
    />
  );
  return (
    <Card style={styles.card}>
      <BookCover book={{ title: book.title, coverUri: book.coverUrl }} width={48} />
      <Column gap="xs" isFlexible>
        <Text variant="bookTitle" numberOfLines={2}>
          {book.title}
        </Text>
        <Row gap="sm" style={styles.footer}>
          <RowContent accessory={action}>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {formatAuthors(book.authors)}
            </Text>
            <Text variant="label" color="primary">
              {detail}
            </Text>
          </RowContent>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  footer: { minHeight: MIN_TOUCH_SIZE },
});
