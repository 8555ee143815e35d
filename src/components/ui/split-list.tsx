import type { ReactNode } from 'react';

import { useIsTwoPane } from '@/hooks/use-is-two-pane';

import { ScrollContent } from './scroll-content';
import { Column, Row } from './stack';
import { VirtualList, type VirtualListProps } from './virtual-list';

interface SplitListProps<Item> extends Omit<VirtualListProps<Item>, 'columnCount'> {
  summary: ReactNode;
}

/** A list whose `summary` is in a left pane on a landscape tablet, and above it elsewhere. */
export function SplitList<Item>({
  summary,
  header,
  ...listProps
}: SplitListProps<Item>): ReactNode {
  const isTwoPane = useIsTwoPane();
  const stackedHeader = (
    <>
      {summary}
      {header}
    </>
  );
  return (
    <Row align="stretch" isFlexible>
      {isTwoPane && (
        <Column isFlexible>
          <ScrollContent>{summary}</ScrollContent>
        </Column>
      )}
      <Column isFlexible>
        <VirtualList {...listProps} header={isTwoPane ? header : stackedHeader} />
      </Column>
    </Row>
  );
}
