import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { Row } from '@/components/ui/stack';
import { resumeReading } from '@/domain/books/book-status';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useSaveOnce } from '@/hooks/use-save-once';
import { useLibraryStore } from '@/providers/library-provider';
import { updateBook } from '@/store/actions/book-actions';
import { showUndoToast } from '@/store/show-undo-toast';

interface PickActionsProps {
  bookId: string;
  hasAlternatives: boolean;
  onDrawNext: () => void;
}

export function PickActions({ bookId, hasAlternatives, onDrawNext }: PickActionsProps): ReactNode {
  const navigation = useRootNavigation();
  const store = useLibraryStore();
  const saveOnce = useSaveOnce();

  function acceptBook(): void {
    saveOnce(() => {
      showUndoToast(store, updateBook(store, bookId, resumeReading), 'Moved to Reading');
      navigation.replace('BookJournal', { bookId });
    });
  }

  return (
    <ScreenFooter>
      <Row gap="md">
        <Button
          label="Another"
          icon="shuffle"
          variant="tonal"
          isFlexible
          isDisabled={!hasAlternatives}
          onPress={onDrawNext}
        />
        <Button label="Accept" icon="checkmark" isFlexible onPress={acceptBook} />
      </Row>
    </ScreenFooter>
  );
}
