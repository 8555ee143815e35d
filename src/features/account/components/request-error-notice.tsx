import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { describeApiError } from '@/lib/api/describe-api-error';

interface RequestErrorNoticeProps {
  error: Error;
  onRetry: () => void;
}

export function RequestErrorNotice({ error, onRetry }: RequestErrorNoticeProps): ReactNode {
  return (
    <Notice icon="cloud-offline" {...describeApiError(error)}>
      <Button label="Try again" variant="outlined" isCompact onPress={onRetry} />
    </Notice>
  );
}
