import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { getBackupDate } from '@/domain/backup/local-backup';
import { useToday } from '@/hooks/use-today';
import { showErrorToast } from '@/lib/toast';
import { useLibrary, useLibraryStore } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';

import { LOCAL_BACKUPS_KEY } from './use-local-backups';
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
  const lastSeenBooks = useRef(store.getState().books);

  const saveBackup = useEffectEvent(() => {
    if (hasPendingRestore(files)) return;
    lastSeenBooks.current = store.getState().books;
    saveDailyBackup(files, store.getState()).then(
      () => queryClient.invalidateQueries({ queryKey: LOCAL_BACKUPS_KEY }),
      () =>
        showErrorToast("Today's automatic backup didn't save", {
          message: 'Your phone may be out of space. Earlier copies are still there.',
        }),
    );
  });

  useEffect(() => {
    if (!isEnabled || !hasBooks) return undefined;
    const timeoutId = setTimeout(() => {
      const backupDates = listLocalBackups(files, 'daily').map(getBackupDate);
      if (!backupDates.includes(today)) saveBackup();
    }, START_DELAY_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background' && store.getState().books !== lastSeenBooks.current)
        saveBackup();
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [store, files, isEnabled, hasBooks, today]);
}
