import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { LOCAL_BACKUP_LIMIT, type LocalBackupKind } from '@/domain/backup/local-backup';
import { formatCount } from '@/domain/text/format-number';
import { useToday } from '@/hooks/use-today';

import { formatBackupTime } from '../backup-texts';
import { useLocalBackups } from '../hooks/use-local-backups';
import type { OpenBackupMutation } from '../hooks/use-open-backup';

const KIND_LABELS: Record<LocalBackupKind, string> = {
  daily: 'daily copy',
  'before-restore': 'before a restore',
};

export function LocalBackupSection({
  openMutation,
}: {
  openMutation: OpenBackupMutation;
}): ReactNode {
  const today = useToday();
  const backups = useLocalBackups();
  return (
    <Section title="Copies on this phone">
      <ListCard>
        {backups.length === 0 && (
          <ListRow
            icon="time"
            tone="neutral"
            title="No copies yet"
            description="Foxleaf makes one each day that you open it with books on your shelf."
          />
        )}
        {backups.map((backup) => {
          const time = formatBackupTime(backup.createdAt, today);
          return (
            <ListRow
              key={backup.fileName}
              title={time}
              description={`${formatCount(backup.bookCount, 'book')} · ${KIND_LABELS[backup.kind]}`}
              accessory={
                <Button
                  label="Restore"
                  accessibilityLabel={`Restore ${time}, ${KIND_LABELS[backup.kind]}`}
                  variant="tonal"
                  isCompact
                  isLoading={openMutation.isPending && openMutation.variables === backup}
                  onPress={() => openMutation.mutate(backup)}
                />
              }
            />
          );
        })}
      </ListCard>
      <Text variant="caption" color="textMuted">
        The last {LOCAL_BACKUP_LIMIT} daily copies are kept. They undo a mistake, but not a lost
        phone.
      </Text>
    </Section>
  );
}
