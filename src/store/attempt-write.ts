import { LOW_SPACE_ADVICE } from '@/constants/storage-texts';
import { showErrorToast } from '@/lib/toast';
import { StorageWriteError } from '@/services/storage/key-value-storage';

/**
 * Runs `write`, and tells the reader when storage refuses it. Put what must follow a successful
 * write, such as navigation, at the end of `write`. Returns whether it succeeded.
 */
export function attemptWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    if (!(error instanceof StorageWriteError)) throw error;
    showErrorToast("That didn't save", { message: LOW_SPACE_ADVICE });
    return false;
  }
}
