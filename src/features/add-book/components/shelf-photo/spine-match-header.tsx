import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { BookStatus } from '@/domain/books/book';

import type { SpineMatch } from '../../hooks/use-spine-matches';
import { LOOKUP_FAILURE_TITLES } from '../../lookup-failure-titles';
import { FieldGroup } from '../form/field-group';
import { StatusChips } from '../status-chips';

interface SpineMatchHeaderProps {
  matches: readonly SpineMatch[];
  status: BookStatus;
  onStatusChange: (status: BookStatus) => void;
  onRetry: () => void;
}

export function SpineMatchHeader({
  matches,
  status,
  onStatusChange,
  onRetry,
}: SpineMatchHeaderProps): ReactNode {
  return (
    <>
      {matches.some(({ kind }) => kind === 'offline') && (
        <Notice
          icon="cloud-offline"
          title={LOOKUP_FAILURE_TITLES.offline}
          message="The search starts by itself when you reconnect."
        />
      )}
      {matches.some(({ kind }) => kind === 'unreachable') && (
        <Notice icon="cloud-offline" title="Some titles couldn't be searched">
          <Button label="Retry" icon="refresh" variant="outlined" isCompact onPress={onRetry} />
        </Notice>
      )}
      <FieldGroup label="Add to">
        <StatusChips value={status} onChange={onStatusChange} isCompact />
      </FieldGroup>
    </>
  );
}
