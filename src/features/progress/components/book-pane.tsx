import type { ReactNode } from 'react';

import { BookCover } from '@/components/books/book-cover';
import { BookProgress } from '@/components/books/book-progress';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import type { Book } from '@/domain/books/book';
import { formatAuthors } from '@/domain/books/book-labels';
import { listCurrentSessions } from '@/domain/reading/progress';
import { describeSession } from '@/domain/reading/session-labels';
import { formatRelativeDate } from '@/domain/text/format-date';
import { useToday } from '@/hooks/use-today';
import { createThemedStyles } from '@/providers/theme-context';

const RECENT_SESSION_COUNT = 3;

/** The left half of the session sheet on a landscape tablet. */
export function BookPane({ title, book }: { title: string; book: Book }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const recentSessions = listCurrentSessions(book).slice(-RECENT_SESSION_COUNT).reverse();
  return (
    <Column gap="gutter" justify="center" style={styles.pane}>
      <Row gap="gutter">
        <BookCover book={book} width={104} />
        <Column gap="md" isFlexible>
          <Column gap="xs">
            <Text role="heading" variant="overline" color="primary">
              {title}
            </Text>
            <Text variant="bookTitleLarge" numberOfLines={2}>
              {book.title}
            </Text>
            <Text color="textMuted" numberOfLines={1}>
              {formatAuthors(book.authors)}
            </Text>
          </Column>
          <BookProgress book={book} />
        </Column>
      </Row>
      {recentSessions.length > 0 && (
        <Section title="Recent sessions">
          {recentSessions.map((session) => (
            <Row key={session.id} gap="md" justify="space-between" isWrapping>
              <Text variant="label">{formatRelativeDate(session.startLocalDate, today)}</Text>
              <Text variant="caption" color="textMuted">
                {describeSession(book, session)}
              </Text>
            </Row>
          ))}
        </Section>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: {
    flexGrow: 1,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
  },
}));
