import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';

import { RestoreSheet } from './restore-sheet';
import { describeOpenError } from '../backup-texts';
import type { BackupOpening } from '../hooks/use-open-backup';

/** Shows what an opened backup holds and asks to restore it, or says why it did not open. */
export function RestoreFlow({ opening }: { opening: BackupOpening }): ReactNode {
  if (opening.data) return <RestoreSheet archive={opening.data} onClose={opening.reset} />;
  if (opening.error === null) return null;

  const { title, message } = describeOpenError(opening.error);
  return (
    <Sheet
      title={title}
      onClose={opening.reset}
      header={
        <EmptyState
          pose="searching"
          isCompact
          title={title}
          message={`${message} Your library is unchanged.`}
        />
      }
    >
      <Button label="OK" variant="tonal" onPress={opening.reset} />
    </Sheet>
  );
}
