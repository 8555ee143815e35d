import { useEffect } from 'react';

import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibraryStore } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';

import { useDailyBackup } from './use-daily-backup';
import { useLibraryHealth } from './use-library-health';
import { trackBookCount } from '../book-count-file';

/** Backs up a healthy library daily, and offers recovery at launch for a corrupt one. */
export function useAutomaticBackup(): void {
  const store = useLibraryStore();
  const { files } = useServices();
  const navigation = useRootNavigation();
  const { status, needsRecovery, missingBookCount } = useLibraryHealth();

  useDailyBackup(status === 'healthy');

  useEffect(() => {
    if (missingBookCount === undefined) return undefined;
    return trackBookCount(store, files, missingBookCount);
  }, [store, files, missingBookCount]);

  useEffect(() => {
    if (needsRecovery) navigation.navigate('Recovery');
  }, [navigation, needsRecovery]);
}
