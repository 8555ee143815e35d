import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';

import { RestoreSheet } from './restore-sheet';
import { describeOpenError } from '../backup-texts';
import type { OpenBackupMutation } from '../hooks/use-open-backup';

/** Shows what an opened backup holds and asks to restore it, or says why it did not open. */
export function RestoreFlow({ openMutation }: { openMutation: OpenBackupMutation }): ReactNode {
  if (openMutation.data)
    return <RestoreSheet archive={openMutation.data} onClose={openMutation.reset} />;
  if (openMutation.error === null) return null;

  const { title, message } = describeOpenError(openMutation.error);
  return (
    <Sheet
      title={title}
      onClose={openMutation.reset}
      header={
        <EmptyState
          pose="searching"
          isCompact
          title={title}
          message={`${message} Your library is unchanged.`}
        />
      }
    >
      <Button label="OK" variant="tonal" onPress={openMutation.reset} />
    </Sheet>
  );
}
