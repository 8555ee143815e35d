import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { contentStyles } from '@/components/ui/content-styles';
import { SPACING } from '@/constants/layout';
import type { Move } from '@/domain/shelves/manual-order';

interface ReorderListProps<Item> {
  items: Item[];
  /** Must return a ReorderRow. */
  renderRow: (item: Item, index: number) => ReactElement;
  header: ReactElement;
  /** Returns whether the move was saved. */
  onMove: (move: Move) => boolean;
}

export function ReorderList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  onMove,
}: ReorderListProps<Item>): ReactNode {
  // The left gutter is left to the swipe-back gesture of iOS.
  const panGesture = useMemo(() => Gesture.Pan().hitSlop({ left: -SPACING.gutter }), []);
  const [failedMoveCount, setFailedMoveCount] = useState(0);

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    if (!onMove({ fromIndex: from, toIndex: to })) setFailedMoveCount(failedMoveCount + 1);
  }

  return (
    <ReorderableList
      // In screens. The default, 21, mounts about 100 rows after opening.
      windowSize={5}
      // The list expects its data to change after a drop. Remounting it restores the saved order.
      key={failedMoveCount}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      panGesture={panGesture}
      onReorder={handleReorder}
      contentContainerStyle={[contentStyles.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.lg },
  content: { paddingBottom: SPACING.xl },
});
