import { describeApiError } from './describe-api-error';
import { showErrorToast } from '../toast';

export function showApiErrorToast(error: unknown, onRetry: () => void): void {
  const { title, message } = describeApiError(error);
  showErrorToast(title, { message, action: { label: 'Retry', onPress: onRetry } });
}
