import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { getBackupDate } from '@/domain/backup/local-backup';
import type { Book } from '@/domain/books/book';
import { useToday } from '@/hooks/use-today';
import { reportError } from '@/lib/report-error';
import { showErrorToast } from '@/lib/toast';
import { useLibrary, useLibraryStore } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';

import { LOCAL_BACKUPS_KEY } from './use-local-backups';
import { describeSaveError } from '../backup-texts';
import { listLocalBackups, saveDailyBackup } from '../local-backups';
import { hasPendingRestore } from '../restore-archive';

// Serializing a large library would otherwise delay the first screen.
const START_DELAY_MS = 5000;

/** Saves a copy once a day, and updates it when the app is left with changed books. */
export function useDailyBackup(isEnabled: boolean): void {
  const store = useLibraryStore();
  const { files } = useServices();
  const queryClient = useQueryClient();
  const today = useToday();
  const hasBooks = useLibrary((state) => state.books.length > 0);
  const backedUpBooks = useRef(store.getState().books);

  const saveBackup = useEffectEvent((unchangedBooks: readonly Book[]) => {
    if (hasPendingRestore(files)) return;
    const library = store.getState();
    saveDailyBackup(files, library, new Set(unchangedBooks)).then(
      () => {
        backedUpBooks.current = library.books;
        return queryClient.invalidateQueries({ queryKey: LOCAL_BACKUPS_KEY });
      },
      (error: Error) => {
        reportError(error);
        showErrorToast("Today's automatic backup didn't save", {
          message: describeSaveError(error, library.books),
        });
      },
    );
  });

  useEffect(() => {
    if (!isEnabled || !hasBooks) return undefined;
    const timeoutId = setTimeout(() => {
      const backupDates = listLocalBackups(files, 'daily').map(getBackupDate);
      if (!backupDates.includes(today)) saveBackup([]);
    }, START_DELAY_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      const hasChanges = store.getState().books !== backedUpBooks.current;
      if (appState === 'background' && hasChanges) saveBackup(backedUpBooks.current);
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [store, files, isEnabled, hasBooks, today]);
}
