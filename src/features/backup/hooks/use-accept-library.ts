import { useConfirmation } from '@/providers/confirmation-context';
import { useLibraryStore } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';
import { quarantineUnreadableRecords } from '@/store/actions/restore-actions';
import { attemptWrite } from '@/store/attempt-write';

import { useLibraryHealth } from './use-library-health';
import { deleteBookCount } from '../book-count-file';
import { cancelPendingRestore } from '../restore-archive';

/** Returns a function that asks the reader, then treats the corrupt library as complete. */
export function useAcceptLibrary(): () => void {
  const store = useLibraryStore();
  const { files } = useServices();
  const requestConfirmation = useConfirmation();
  const { markResolved } = useLibraryHealth();

  function acceptLibrary(): void {
    quarantineUnreadableRecords(store);
    cancelPendingRestore(files);
    deleteBookCount(files);
    markResolved();
  }

  return () =>
    requestConfirmation({
      title: 'Carry on without restoring?',
      message: "Daily copies start again. In time they replace the ones that have what's missing.",
      confirmLabel: 'Carry on',
      isDestructive: true,
      onConfirm: () => attemptWrite(acceptLibrary),
    });
}
