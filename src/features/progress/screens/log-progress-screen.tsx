import type { ReactNode } from 'react';

import { editSession, logSession, type SessionEntry } from '@/domain/reading/session-log';
import { useBook } from '@/hooks/use-book';
import { useCloseWhenDeleted } from '@/hooks/use-close-when-deleted';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';
import { useLibraryStore } from '@/providers/library-provider';
import { type BookChange, updateBook } from '@/store/actions/book-actions';
import type { ScreenProps } from '@/types/navigation';

import { SessionSheet } from '../components/session-sheet';

export function LogProgressScreen({ route }: ScreenProps<'LogProgress'>): ReactNode {
  const { bookId, sessionId } = route.params;
  const navigation = useRootNavigation();
  const store = useLibraryStore();
  const today = useToday();
  const book = useBook(bookId);
  const editedSession = book?.sessions.find(({ id }) => id === sessionId);
  const isSessionDeleted = sessionId !== undefined && editedSession === undefined;
  useCloseWhenDeleted(sessionId === undefined ? book : editedSession);
  if (book === undefined || isSessionDeleted) return null;

  function saveEntry(entry: SessionEntry): BookChange {
    return updateBook(store, bookId, (storedBook, context) =>
      sessionId === undefined
        ? logSession(storedBook, entry, context)
        : editSession(storedBook, sessionId, entry, context),
    );
  }

  return (
    <SessionSheet
      title={editedSession ? 'Edit session' : 'Log progress'}
      book={book}
      editedSession={editedSession}
      initialDate={editedSession?.startLocalDate ?? today}
      initialMinutes={editedSession?.minutes ?? 0}
      saveEntry={saveEntry}
      onClose={() => navigation.goBack()}
    />
  );
}
