import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirmation } from '@/providers/confirmation-context';

/**
 * Asks before the screen closes with unsaved changes, by button, gesture or Android's back button.
 * Call the returned `allowLeaving` after a save, before navigating.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    confirmDiscard(() => navigation.dispatch(data.action));
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
  return { allowLeaving };
}

/** For a sheet that is not a route. Returns `onClose`, preceded by the same confirmation. */
export function useGuardedClose(hasUnsavedChanges: boolean, onClose: () => void): () => void {
  const confirmDiscard = useConfirmDiscard();
  return hasUnsavedChanges ? () => confirmDiscard(onClose) : onClose;
}

function useConfirmDiscard(): (onConfirm: () => void) => void {
  const requestConfirmation = useConfirmation();
  return (onConfirm) =>
    requestConfirmation({
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm,
    });
}
