import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import type { Book } from '@/domain/books/book';
import { useStartTimer } from '@/features/timer';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { useStatusAction } from '../hooks/use-status-action';

export function ReadingActions({ book }: { book: Book }): ReactNode {
  const navigation = useRootNavigation();
  const startTimer = useStartTimer();
  const runStatusAction = useStatusAction(book.id);
  const hasEnded = book.status === 'finished' || book.status === 'dnf';

  return (
    <Row gap="sm">
      {book.status === 'finished' && (
        <Button
          label="Read it again"
          icon="refresh"
          isFlexible
          onPress={() => runStatusAction('readAgain')}
        />
      )}
      {book.status === 'dnf' && (
        <Button
          label="Resume reading"
          icon="play"
          isFlexible
          onPress={() => runStatusAction('resume')}
        />
      )}
      {!hasEnded && (
        <>
          <Button
            label="Log progress"
            icon="bookmark"
            isFlexible
            onPress={() => navigation.navigate('LogProgress', { bookId: book.id })}
          />
          <IconButton
            icon="play"
            label="Start timer"
            variant="tonal"
            isLarge
            onPress={() => startTimer(book.id)}
          />
        </>
      )}
      <IconButton
        icon="chatbox-ellipses"
        label="Add quote"
        variant="tonal"
        isLarge
        onPress={() => navigation.navigate('QuoteEditor', { bookId: book.id })}
      />
    </Row>
  );
}
