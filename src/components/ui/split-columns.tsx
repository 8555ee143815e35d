import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsTwoPane } from '@/hooks/use-is-two-pane';

import { Column } from './stack';

interface SplitColumnsProps {
  left: ReactNode;
  right: ReactNode;
}

/**
 * Side by side on a landscape tablet and stacked elsewhere. The element tree is the same in both,
 * so rotation keeps the state of its children.
 */
export function SplitColumns({ left, right }: SplitColumnsProps): ReactNode {
  const isTwoPane = useIsTwoPane();
  return (
    <Column gap={isTwoPane ? 'xl' : 'lg'} style={isTwoPane && styles.sideBySide}>
      <Column gap="lg" isFlexible={isTwoPane}>
        {left}
      </Column>
      <Column gap="lg" isFlexible={isTwoPane}>
        {right}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
});
