import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SplitColumns } from '@/components/ui/split-columns';
import { TabHeader } from '@/components/ui/tab-header';
import { getYearKey } from '@/domain/local-date';
import { findFirstActiveMonth } from '@/domain/reading/activity';
import { ProBanner } from '@/features/pro';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';

import { LibrarySection } from '../components/library-section';
import { SettingsSection } from '../components/settings-section';
import { SharingSection } from '../components/sharing-section';

export function ProfileScreen(): ReactNode {
  const isTwoPane = useIsTwoPane();
  const { activity, books, lastExportedAt, preferences, series, shareLinks } = useFocusedLibrary();
  const firstMonth = findFirstActiveMonth(activity);
  const overline =
    firstMonth === undefined ? 'Your reading life' : `Reading since ${getYearKey(firstMonth)}`;

  return (
    <Screen>
      <TabHeader overline={overline} title="Profile" isWide={isTwoPane} />
      <ScrollContent isWide={isTwoPane}>
        <SplitColumns
          left={
            <>
              <ProBanner />
              <SharingSection books={books} shareLinks={shareLinks} />
            </>
          }
          right={
            <>
              <LibrarySection series={series} lastExportedAt={lastExportedAt} />
              <SettingsSection preferences={preferences} />
            </>
          }
        />
      </ScrollContent>
    </Screen>
  );
}
