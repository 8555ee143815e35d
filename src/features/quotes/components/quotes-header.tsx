import { type ReactNode, useState } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { TabHeader } from '@/components/ui/tab-header';
import { formatCount } from '@/domain/text/format-number';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { useExportMarkdown } from '../hooks/use-export-markdown';

export function QuotesHeader({ quoteCount }: { quoteCount: number }): ReactNode {
  const navigation = useRootNavigation();
  const isTwoPane = useIsTwoPane();
  const exportMarkdown = useExportMarkdown();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <TabHeader
        overline={quoteCount === 0 ? 'Lines worth keeping' : formatCount(quoteCount, 'quote')}
        title="Quotes"
        isWide={isTwoPane}
        actions={
          <>
            <IconButton
              icon="images-outline"
              label="Saved cards"
              onPress={() => navigation.navigate('SavedCards')}
            />
            <IconButton
              icon="ellipsis-horizontal"
              label="Import and export"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      {isMenuOpen && (
        <ActionSheet
          title="Import and export"
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              title: 'Kindle highlights',
              description: 'Import My Clippings.txt',
              icon: 'download',
              onPress: () => navigation.navigate('KindleImport'),
            },
            {
              title: 'Export as Markdown',
              description: 'All your quotes and notes in one file',
              icon: 'document-text',
              onPress: () => exportMarkdown(),
            },
          ]}
        />
      )}
    </>
  );
}
