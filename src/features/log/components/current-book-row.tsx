import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import type { Book } from '@/domain/books/book';
import { calculateProgress } from '@/domain/reading/progress';
import { formatMinutes, formatNumber, formatPercent } from '@/domain/text/format-number';
import { EntryRow } from '@/features/progress';
import { useStartTimer } from '@/features/timer';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { useMainAction } from '../hooks/use-main-action';

export function CurrentBookRow({ book }: { book: Book }): ReactNode {
  const navigation = useRootNavigation();
  const startTimer = useStartTimer();
  const mainAction = useMainAction(book);
  const description = describeProgress(book);
  return (
    <Row gap="sm">
      <Column isFlexible>
        <EntryRow
          label={`${book.title}, ${description}`}
          coverBook={book}
          title={book.title}
          description={description}
          onPress={() => navigation.navigate('BookJournal', { bookId: book.id })}
        />
      </Column>
      <IconButton {...mainAction} label={`${mainAction.label}: ${book.title}`} variant="primary" />
      <IconButton
        icon="play"
        label={`Timer: ${book.title}`}
        variant="tonal"
        onPress={() => startTimer(book.id)}
      />
    </Row>
  );
}

function describeProgress(book: Book): string {
  const { currentPage, minutesRead, fraction } = calculateProgress(book);
  const position =
    book.format === 'audio' ? formatMinutes(minutesRead) : `Page ${formatNumber(currentPage)}`;
  return fraction === null ? position : `${position} · ${formatPercent(fraction)}`;
}
