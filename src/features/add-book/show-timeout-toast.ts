import { ApiError } from '@/lib/api/api-error';
import { showApiErrorToast } from '@/lib/api/show-api-error-toast';

/** Does nothing for another `error`: only a timeout is late enough for the reader to look away. */
export function showTimeoutToast(error: unknown, onRetry: () => void): void {
  if (error instanceof ApiError && error.kind === 'timeout') showApiErrorToast(error, onRetry);
}
