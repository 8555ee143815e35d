import type { PropsWithChildren, ReactNode } from 'react';

import { useIsTwoPane } from '@/hooks/use-is-two-pane';

import { ScrollContent } from './ui/scroll-content';
import { Column, Row } from './ui/stack';

interface SidePaneLayoutProps extends PropsWithChildren {
  sidePane: ReactNode;
}

/** Shows the list in `children` and, only on a landscape tablet, `sidePane` beside it. */
export function SidePaneLayout({ sidePane, children }: SidePaneLayoutProps): ReactNode {
  const isTwoPane = useIsTwoPane();
  return (
    <Row align="stretch" isFlexible>
      {isTwoPane && (
        <Column isFlexible>
          <ScrollContent>{sidePane}</ScrollContent>
        </Column>
      )}
      <Column isFlexible>{children}</Column>
    </Row>
  );
}
