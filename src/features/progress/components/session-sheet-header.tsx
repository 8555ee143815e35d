import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Book } from '@/domain/books/book';
import { calculateProgress } from '@/domain/reading/progress';
import type { Session } from '@/domain/reading/session';
import { describeSession } from '@/domain/reading/session-labels';
import { formatMinutes, formatNumber } from '@/domain/text/format-number';

interface SessionSheetHeaderProps {
  title: string;
  book: Book;
  editedSession: Session | undefined;
}

export function SessionSheetHeader({
  title,
  book,
  editedSession,
}: SessionSheetHeaderProps): ReactNode {
  return (
    <Row gap="md">
      <BookCover book={book} width={36} />
      <Column isFlexible>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Row gap="xs">
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.bookTitle}>
            {book.title}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.position}>
            · {editedSession ? describeSession(book, editedSession) : describePosition(book)}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

function describePosition(book: Book): string {
  const { currentPage, minutesRead } = calculateProgress(book);
  if (book.format === 'audio') return `${formatMinutes(minutesRead)} so far`;
  return currentPage === 0 ? 'no pages yet' : `last at page ${formatNumber(currentPage)}`;
}

const styles = StyleSheet.create({
  bookTitle: { flexShrink: 1 },
  position: { flexShrink: 0, maxWidth: '75%' },
});
