import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { BadgeCode } from '@/constants/badges';
import type { Book } from '@/domain/books/book';
import {
  canLogRemainingPages,
  countRemainingPages,
  finishBook,
  finishWithRemainingPages,
} from '@/domain/reading/finish-book';
import { formatCount } from '@/domain/text/format-number';
import { useSaveOnce } from '@/hooks/use-save-once';
import { useToday } from '@/hooks/use-today';
import { useLibraryStore } from '@/providers/library-provider';
import { type BookTransform, updateBook } from '@/store/actions/book-actions';

import { useAnnounceChange } from '../hooks/use-announce-change';

interface FinishOfferProps {
  book: Book;
  /** Badges that the last session earned, which the finish celebration includes. */
  pendingBadgeCodes?: readonly BadgeCode[];
  onFinished: () => void;
  onDecline: () => void;
}

export function FinishOffer({
  book,
  pendingBadgeCodes,
  onFinished,
  onDecline,
}: FinishOfferProps): ReactNode {
  const store = useLibraryStore();
  const today = useToday();
  const saveOnce = useSaveOnce();
  const announceChange = useAnnounceChange();
  const remainingPageCount = countRemainingPages(book);

  function saveFinish(transformBook: BookTransform): void {
    saveOnce(() => {
      const change = updateBook(store, book.id, transformBook);
      onFinished();
      announceChange('Moved to Finished', change, { pendingBadgeCodes });
    });
  }

  if (!canLogRemainingPages(book, today)) {
    return (
      <EmptyState
        pose="celebrating"
        isCompact
        title={remainingPageCount === 0 ? 'You reached the end!' : 'All done?'}
        message={`Shall we move ${book.title} to Finished?`}
      >
        <Button label="Mark finished" icon="checkmark" onPress={() => saveFinish(finishBook)} />
        <Button label="Not yet" variant="text" onPress={onDecline} />
      </EmptyState>
    );
  }

  const remainingPages = formatCount(remainingPageCount, 'page');
  return (
    <EmptyState
      pose="reading"
      isCompact
      title={`Log the last ${remainingPages}?`}
      message={`Pages you log count as today's reading. ${book.title} moves to Finished either way.`}
    >
      <Button
        label={`Log ${remainingPages} and finish`}
        onPress={() => saveFinish(finishWithRemainingPages)}
      />
      <Button
        label="Finish without logging"
        variant="tonal"
        onPress={() => saveFinish(finishBook)}
      />
      <Button label="Cancel" variant="text" onPress={onDecline} />
    </EmptyState>
  );
}
