import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirmation } from '@/providers/confirmation-context';

/**
 * Asks before the screen closes with unsaved changes, by button, gesture or Android's back button.
 * Call the returned `allowLeaving` after a save, before navigating.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    requestConfirmation({
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    });
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
  return { allowLeaving };
}
