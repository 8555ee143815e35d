import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Book } from '@/domain/books/book';
import { calculateProgress } from '@/domain/reading/progress';
import { formatMinutes, formatNumber } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { LiveActivityPrompt } from './live-activity-prompt';
import { TimerDial } from './timer-dial';
import type { ActiveTimer } from '../hooks/use-active-timer';

export function TimerContent({ timer, book }: ActiveTimer): ReactNode {
  const navigation = useRootNavigation();
  return (
    <ScrollContent>
      <Card>
        <Row gap="md">
          <BookCover book={book} width={40} />
          <Column isFlexible>
            <Text variant="bookTitle" numberOfLines={2}>
              {book.title}
            </Text>
            <Text variant="caption" color="textMuted">
              {describeStart(book)}
            </Text>
          </Column>
        </Row>
      </Card>
      <Column gap="lg" align="center" justify="space-evenly" style={styles.dialArea}>
        <TimerDial timer={timer} book={book} />
        <Row gap="md" justify="center" isWrapping>
          <Button
            label="Add quote"
            icon="chatbox-ellipses-outline"
            variant="outlined"
            isCompact
            onPress={() => navigation.navigate('QuoteEditor', { bookId: book.id })}
          />
          <Button
            label="Add note"
            icon="create-outline"
            variant="outlined"
            isCompact
            onPress={() => navigation.navigate('NoteEditor', { bookId: book.id })}
          />
        </Row>
      </Column>
      <LiveActivityPrompt />
    </ScrollContent>
  );
}

function describeStart(book: Book): string {
  const { currentPage, minutesRead } = calculateProgress(book);
  if (book.format === 'audio' && minutesRead > 0) return `Started at ${formatMinutes(minutesRead)}`;
  return currentPage > 0 ? `Started at page ${formatNumber(currentPage)}` : 'From the beginning';
}

const styles = StyleSheet.create({
  dialArea: { flexGrow: 1 },
});
