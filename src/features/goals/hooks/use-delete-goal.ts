import { showSuccessToast } from '@/lib/toast';
import { useConfirmation } from '@/providers/confirmation-context';
import { useLibraryStore } from '@/providers/library-provider';
import { deleteGoal } from '@/store/actions/goal-actions';
import { attemptWrite } from '@/store/attempt-write';

/** Returns a function that asks for confirmation and then deletes the goal. */
export function useDeleteGoal(): (goalId: string, onDeleted?: () => void) => void {
  const store = useLibraryStore();
  const requestConfirmation = useConfirmation();

  return (goalId, onDeleted) =>
    requestConfirmation({
      title: 'Delete this goal?',
      message: 'Your books and reading log stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () =>
        attemptWrite(() => {
          deleteGoal(store, goalId);
          showSuccessToast('Goal deleted');
          onDeleted?.();
        }),
    });
}
