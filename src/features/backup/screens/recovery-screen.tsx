import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { LOW_SPACE_ADVICE } from '@/constants/storage-texts';
import { formatCount } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useServices } from '@/providers/services-context';

import { LocalBackupSection } from '../components/local-backup-section';
import { RestoreFlow } from '../components/restore-flow';
import { useAcceptLibrary } from '../hooks/use-accept-library';
import { type LibraryHealth, useLibraryHealth } from '../hooks/use-library-health';
import { useLocalBackups } from '../hooks/use-local-backups';
import { useOpenBackup } from '../hooks/use-open-backup';
import { hasPendingRestore } from '../restore-archive';

export function RecoveryScreen(): ReactNode {
  const navigation = useRootNavigation();
  const { files } = useServices();
  const health = useLibraryHealth();
  const backups = useLocalBackups();
  const openMutation = useOpenBackup();
  const requestAcceptance = useAcceptLibrary();
  const isCorrupt = health.status === 'corrupt';
  const isHealthy = health.status === 'healthy';
  const latestBackup = backups.find(({ kind }) => kind === 'daily');

  useEffect(() => {
    if (isHealthy) navigation.goBack();
  }, [navigation, isHealthy]);

  const { title, message } = isCorrupt
    ? describeCorruption(health, latestBackup !== undefined)
    : describeFailedCheck(hasPendingRestore(files));

  if (isHealthy) return <Screen />;
  return (
    <Screen>
      <ScreenHeader title="Recover your library" backKind="close" />
      <ScrollContent>
        <EmptyState pose="searching" title={title} message={message}>
          {!isCorrupt && (
            <Button
              label="Try again"
              isLoading={health.status === 'checking'}
              onPress={health.repeatCheck}
            />
          )}
          {isCorrupt && latestBackup && (
            <Button
              label="Restore the latest backup"
              icon="refresh"
              isLoading={openMutation.isPending && openMutation.variables === latestBackup}
              onPress={() => openMutation.mutate(latestBackup)}
            />
          )}
          <Button
            label="Restore from a file"
            icon="folder-open-outline"
            variant="tonal"
            isLoading={openMutation.isPending && openMutation.variables === 'file'}
            onPress={() => openMutation.mutate('file')}
          />
          <Button label="Keep my library as it is" variant="text" onPress={requestAcceptance} />
        </EmptyState>
        {backups.length > 0 && <LocalBackupSection openMutation={openMutation} />}
      </ScrollContent>
      <RestoreFlow openMutation={openMutation} />
    </Screen>
  );
}

function describeCorruption(
  { missingBookCount = 0, unreadableRecordCount }: LibraryHealth,
  hasBackup: boolean,
): { title: string; message: string } {
  const title =
    missingBookCount > 0
      ? `${formatCount(missingBookCount, 'book is', 'books are')} missing`
      : `${formatCount(unreadableRecordCount, 'record')} can't be read`;
  const advice = hasBackup
    ? 'Your latest daily copy can bring it back.'
    : "There's no daily copy here, but a backup file can bring it back.";
  return { title, message: `Some of what was stored on this phone is damaged. ${advice}` };
}

function describeFailedCheck(isRestorePending: boolean): { title: string; message: string } {
  if (!isRestorePending) {
    return { title: "Your library couldn't be checked", message: LOW_SPACE_ADVICE };
  }
  return {
    title: "Your restore isn't finished",
    message: `A copy of your earlier library is safe. ${LOW_SPACE_ADVICE}`,
  };
}
