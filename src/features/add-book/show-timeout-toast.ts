import { ApiError } from '@/lib/api/api-error';
import { showApiErrorToast } from '@/lib/api/show-api-error-toast';

/** Ignores any other `error`, which arrives without a delay and needs only the inline message. */
export function showTimeoutToast(error: unknown, onRetry: () => void): void {
  if (error instanceof ApiError && error.kind === 'timeout') showApiErrorToast(error, onRetry);
}
