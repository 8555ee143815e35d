import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Portal } from 'react-native-paper';

import { HasOpenSheetContext, SetOpenSheetCountContext } from './sheet-context';
import { Column } from './stack';

/** Renders the sheets of `children` above them, and hides what they cover from screen readers. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const hasOpenSheet = openSheetCount > 0;
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <Portal.Host>
        <Column isFlexible aria-hidden={hasOpenSheet} collapsable={false}>
          <HasOpenSheetContext value={hasOpenSheet}>{children}</HasOpenSheetContext>
        </Column>
      </Portal.Host>
    </SetOpenSheetCountContext>
  );
}
