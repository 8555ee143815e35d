import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { BookProgress } from '@/components/books/book-progress';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Book } from '@/domain/books/book';
import { formatAuthors } from '@/domain/books/book-labels';
import { useStartTimer } from '@/features/timer';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { useMainAction } from '../hooks/use-main-action';

export function CurrentBookCard({ book }: { book: Book }): ReactNode {
  const navigation = useRootNavigation();
  const startTimer = useStartTimer();
  const mainAction = useMainAction(book);
  return (
    <Card>
      <Touchable
        accessibilityHint="Opens the book's journal"
        onPress={() => navigation.navigate('BookJournal', { bookId: book.id })}
      >
        <Row gap="lg">
          <BookCover book={book} width={76} />
          <Column gap="md" isFlexible>
            <Column>
              <Text variant="bookTitle" numberOfLines={2}>
                {book.title}
              </Text>
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {formatAuthors(book.authors)}
              </Text>
            </Column>
            <BookProgress book={book} />
          </Column>
        </Row>
      </Touchable>
      <Row gap="sm" isWrapping>
        <Button
          {...mainAction}
          accessibilityLabel={`${mainAction.label}: ${book.title}`}
          style={styles.mainButton}
        />
        <Button
          label="Timer"
          accessibilityLabel={`Timer: ${book.title}`}
          icon="play"
          variant="tonal"
          onPress={() => startTimer(book.id)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  mainButton: { flexGrow: 1 },
});
