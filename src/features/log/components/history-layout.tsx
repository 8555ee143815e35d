import type { PropsWithChildren, ReactNode } from 'react';

import { contentStyles } from '@/components/ui/content-styles';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Column, Row } from '@/components/ui/stack';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';

import { HistoryList, type HistoryListProps } from './history-list';

type HistoryLayoutProps = PropsWithChildren<Omit<HistoryListProps, 'header'>>;

/** Puts `children` above the history or, on a landscape tablet, in a pane beside it. */
export function HistoryLayout({ children, ...listProps }: HistoryLayoutProps): ReactNode {
  const isTwoPane = useIsTwoPane();
  if (isTwoPane) {
    return (
      <Row align="stretch" isFlexible>
        <Column isFlexible>
          <ScrollContent>{children}</ScrollContent>
        </Column>
        <Column isFlexible>
          <HistoryList {...listProps} />
        </Column>
      </Row>
    );
  }

  const header = (
    <Column gap="lg" style={contentStyles.column}>
      {children}
    </Column>
  );
  return <HistoryList {...listProps} header={header} />;
}
