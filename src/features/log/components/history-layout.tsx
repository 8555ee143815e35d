import type { PropsWithChildren, ReactNode } from 'react';

import { SidePaneLayout } from '@/components/side-pane-layout';
import { contentStyles } from '@/components/ui/content-styles';
import { Column } from '@/components/ui/stack';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';

import { HistoryList, type HistoryListProps } from './history-list';

type HistoryLayoutProps = PropsWithChildren<Omit<HistoryListProps, 'header'>>;

/** Puts `children` above the history or, on a landscape tablet, in a pane beside it. */
export function HistoryLayout({ children, ...listProps }: HistoryLayoutProps): ReactNode {
  const isTwoPane = useIsTwoPane();
  const header = (
    <Column gap="lg" style={contentStyles.column}>
      {children}
    </Column>
  );
  return (
    <SidePaneLayout sidePane={children}>
      <HistoryList {...listProps} header={isTwoPane ? undefined : header} />
    </SidePaneLayout>
  );
}
