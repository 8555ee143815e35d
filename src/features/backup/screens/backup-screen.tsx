import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SplitColumns } from '@/components/ui/split-columns';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibrary } from '@/providers/library-provider';

import { ExportSection } from '../components/export-section';
import { FullBackupCard } from '../components/full-backup-card';
import { LocalBackupSection } from '../components/local-backup-section';
import { RestoreFlow } from '../components/restore-flow';
import { useLibraryHealth } from '../hooks/use-library-health';
import { useOpenBackup } from '../hooks/use-open-backup';

export function BackupScreen(): ReactNode {
  const navigation = useRootNavigation();
  const isTwoPane = useIsTwoPane();
  const hasBooks = useLibrary((state) => state.books.length > 0);
  const { needsRecovery } = useLibraryHealth();
  const openMutation = useOpenBackup();
  return (
    <Screen>
      <ScreenHeader title="Export and backup" />
      <ScrollContent isWide={isTwoPane}>
        {needsRecovery && (
          <Notice
            icon="warning"
            tone="error"
            title="Daily copies are paused"
            message="Part of your library is missing, and the copies below may still have it."
          >
            <Button
              label="See what happened"
              variant="outlined"
              isCompact
              onPress={() => navigation.navigate('Recovery')}
            />
          </Notice>
        )}
        <SplitColumns
          left={
            <>
              <FullBackupCard openMutation={openMutation} />
              {hasBooks && <ExportSection />}
            </>
          }
          right={<LocalBackupSection openMutation={openMutation} />}
        />
      </ScrollContent>
      <RestoreFlow openMutation={openMutation} />
    </Screen>
  );
}
