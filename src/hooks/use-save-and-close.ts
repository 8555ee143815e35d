import { useNavigation } from '@react-navigation/native';

import { useDiscardGuard } from './use-discard-guard';
import { useSaveOnce } from './use-save-once';

/**
 * Guards a form's unsaved changes, and returns a function that runs `write` once and closes the
 * screen. After a failed write the form stays open.
 */
export function useSaveAndClose(hasUnsavedChanges: boolean): (write: () => void) => void {
  const navigation = useNavigation();
  const saveOnce = useSaveOnce();
  const { allowLeaving } = useDiscardGuard(hasUnsavedChanges);

  return (write) =>
    saveOnce(() => {
      write();
      allowLeaving();
      navigation.goBack();
    });
}
