import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useConfirmation } from '@/providers/confirmation-context';
import { useLibraryStore } from '@/providers/library-provider';
import { discardTimer } from '@/store/actions/timer-actions';
import { attemptWrite } from '@/store/attempt-write';

/** Returns a handler that asks, then discards the timer and closes its screen. */
export function useDiscardTimer(): () => void {
  const navigation = useRootNavigation();
  const store = useLibraryStore();
  const requestConfirmation = useConfirmation();

  function handleConfirm(): void {
    if (attemptWrite(() => discardTimer(store))) navigation.goBack();
  }

  return () =>
    requestConfirmation({
      title: 'Discard this timer?',
      message: "Its time won't be logged.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep timer',
      isDestructive: true,
      onConfirm: handleConfirm,
    });
}
