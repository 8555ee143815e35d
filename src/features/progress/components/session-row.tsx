import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';
import type { Book } from '@/domain/books/book';
import { countSessionPages } from '@/domain/reading/daily-totals';
import type { Session } from '@/domain/reading/session';
import { describeSession } from '@/domain/reading/session-labels';
import { formatRelativeDate } from '@/domain/text/format-date';
import { formatNumber } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';

export const SESSION_COVER_WIDTH = 36;

interface SessionRowProps {
  book: Book;
  session: Session;
  /** A list of one book names each session's date; a list of one day names each book. */
  heading?: 'date' | 'book';
}

/** One session, which opens its editor. */
export function SessionRow({ book, session, heading = 'date' }: SessionRowProps): ReactNode {
  const navigation = useRootNavigation();
  const dateText = formatRelativeDate(session.startLocalDate, useToday());
  const title = heading === 'book' ? book.title : dateText;
  const description = describeSession(book, session);
  const pageCount = countSessionPages(book, session);
  return (
    <Touchable
      aria-label={`Edit session: ${title}, ${description}`}
      onPress={() => navigation.navigate('LogProgress', { bookId: book.id, sessionId: session.id })}
      style={styles.row}
    >
      {heading === 'book' && <BookCover book={book} width={SESSION_COVER_WIDTH} />}
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Column>
      {pageCount > 0 ? (
        <Text variant="button" color="primary">
          +{formatNumber(pageCount)}
        </Text>
      ) : (
        <Icon name={book.format === 'audio' ? 'headset' : 'time'} color="primary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
