import type { ReactNode } from 'react';

import { FoxHeading } from '@/components/fox/fox-heading';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { useToday } from '@/hooks/use-today';
import { useLibrary } from '@/providers/library-provider';

import { formatBackupTime } from '../backup-texts';
import { useExportArchive } from '../hooks/use-export-file';
import type { OpenBackupMutation } from '../hooks/use-open-backup';

export function FullBackupCard({ openMutation }: { openMutation: OpenBackupMutation }): ReactNode {
  const today = useToday();
  const hasBooks = useLibrary((state) => state.books.length > 0);
  const lastExportedAt = useLibrary((state) => state.lastExportedAt);
  const { startExport, isExporting } = useExportArchive();

  const restoreButton = (
    <Button
      label="Restore from a file"
      icon="folder-open-outline"
      variant={hasBooks ? 'tonal' : 'primary'}
      isLoading={openMutation.isPending && openMutation.variables === 'file'}
      onPress={() => openMutation.mutate('file')}
    />
  );

  if (!hasBooks) {
    return (
      <Card>
        <EmptyState
          pose="reading"
          title="New phone?"
          message="Save a full backup on the old one, send it here, and your library comes back. Share links stay with the old phone."
        >
          {restoreButton}
        </EmptyState>
      </Card>
    );
  }

  return (
    <Card>
      <FoxHeading
        pose="reading"
        title="Keep it safe"
        message="One file holds every book, session, quote, note and cover photo."
      />
      <Notice
        icon={lastExportedAt === null ? 'alert-circle' : 'shield-checkmark'}
        tone={lastExportedAt === null ? 'accent' : 'primary'}
        title={
          lastExportedAt === null
            ? 'No copy has left this phone'
            : `Last backup: ${formatBackupTime(lastExportedAt, today)}`
        }
        message="Signing in isn't a backup. Keep the file in cloud storage or on a computer."
      />
      <Column gap="sm">
        <Button
          label="Save a full backup"
          icon="share-outline"
          isLoading={isExporting}
          onPress={startExport}
        />
        {restoreButton}
      </Column>
    </Card>
  );
}
