import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Book } from '@/domain/books/book';
import { countSessionPages } from '@/domain/reading/daily-totals';
import type { Session } from '@/domain/reading/session';
import { describeSession } from '@/domain/reading/session-labels';
import { formatRelativeDate } from '@/domain/text/format-date';
import { formatNumber } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';

import { EntryRow } from './entry-row';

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
  const readPageCount = countSessionPages(session);
  return (
    <EntryRow
      label={`Edit session: ${title}, ${description}`}
      coverBook={heading === 'book' ? book : undefined}
      title={title}
      description={description}
      trailing={
        readPageCount > 0 ? (
          <Text variant="button" color="primary">
            +{formatNumber(readPageCount)}
          </Text>
        ) : (
          <Icon name={book.format === 'audio' ? 'headset' : 'time'} color="primary" />
        )
      }
      onPress={() => navigation.navigate('LogProgress', { bookId: book.id, sessionId: session.id })}
    />
  );
}
