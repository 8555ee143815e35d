import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { LOW_SPACE_ADVICE } from '@/constants/storage-texts';
import type { BackupArchive } from '@/domain/backup/backup-archive';
import { formatCount } from '@/domain/text/format-number';
import { useToday } from '@/hooks/use-today';
import { useLibrary } from '@/providers/library-provider';

import { ContentsComparison } from './contents-comparison';
import { formatBackupTime } from '../backup-texts';
import { useRestoreArchive } from '../hooks/use-restore-archive';

interface RestoreSheetProps {
  archive: BackupArchive;
  onClose: () => void;
}

export function RestoreSheet({ archive, onClose }: RestoreSheetProps): ReactNode {
  const today = useToday();
  const currentBooks = useLibrary((state) => state.books);
  const restore = useRestoreArchive(onClose);
  const coverCount = Object.keys(archive.covers).length;

  function closeWhenIdle(): void {
    if (!restore.isPending) onClose();
  }

  return (
    <Sheet title="Restore this backup?" onClose={closeWhenIdle}>
      <Row gap="sm" isWrapping>
        <Tag icon="time" label={formatBackupTime(archive.backup.createdAt, today)} />
        {coverCount > 0 && <Tag icon="image" label={formatCount(coverCount, 'cover photo')} />}
      </Row>
      <ContentsComparison currentBooks={currentBooks} backupBooks={archive.backup.books} />
      {restore.error ? (
        <Notice
          icon="alert-circle"
          tone="error"
          title="Nothing was restored"
          message={`Your library is unchanged. ${LOW_SPACE_ADVICE}`}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          It replaces the books, shelves, goals and settings on this phone. Foxleaf keeps a copy of
          them first, so you can go back.
        </Text>
      )}
      <Column gap="xs">
        <Button
          label={restore.error ? 'Try again' : 'Restore library'}
          icon="refresh"
          isLoading={restore.isPending}
          onPress={() => restore.mutate(archive)}
        />
        <Button label="Cancel" variant="text" isDisabled={restore.isPending} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
