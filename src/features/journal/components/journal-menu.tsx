import { type ReactNode, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import type { Book } from '@/domain/books/book';
import { getMainTitle } from '@/domain/books/book-labels';
import { useExportMarkdown } from '@/features/quotes';
import { useBookUpdate } from '@/hooks/use-book-update';
import { useDeleteBooks } from '@/hooks/use-delete-books';
import { useRootNavigation } from '@/hooks/use-root-navigation';

/** The Edit button, and the button that opens the less frequent commands. */
export function JournalMenu({ book }: { book: Book }): ReactNode {
  const navigation = useRootNavigation();
  const exportMarkdown = useExportMarkdown();
  const requestDeletion = useDeleteBooks();
  const { applyUndoableUpdate } = useBookUpdate(book.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const clearRatingAction: SheetAction = {
    title: 'Clear rating',
    icon: 'star-outline',
    onPress: () =>
      applyUndoableUpdate('Rating cleared', (storedBook) => ({ ...storedBook, rating: null })),
  };
  const actions: SheetAction[] = [
    {
      title: 'Write a note',
      icon: 'document-text',
      onPress: () => navigation.navigate('NoteEditor', { bookId: book.id }),
    },
    { title: 'Export quotes and notes', icon: 'share', onPress: () => exportMarkdown(book) },
    ...(book.rating === null ? [] : [clearRatingAction]),
    { title: 'Delete book', icon: 'trash', tone: 'error', onPress: () => requestDeletion([book]) },
  ];

  return (
    <>
      <IconButton
        icon="create-outline"
        label="Edit"
        onPress={() => navigation.navigate('EditBook', { bookId: book.id })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label="Book options"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title={getMainTitle(book.title)}
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
