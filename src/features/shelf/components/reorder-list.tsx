import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { contentStyles } from '@/components/ui/content-styles';
import { SPACING } from '@/constants/layout';
import type { Move } from '@/domain/shelves/manual-order';

interface ReorderListProps<Item> {
  items: Item[];
  /** Must return a ReorderRow. */
  renderRow: (item: Item, index: number) => ReactElement;
  header: ReactElement;
  onMove: (move: Move) => void;
}

export function ReorderList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  onMove,
}: ReorderListProps<Item>): ReactNode {
  // The left gutter is left to the swipe-back gesture of iOS.
  const panGesture = useMemo(() => Gesture.Pan().hitSlop({ left: -SPACING.gutter }), []);
  return (
    <ReorderableList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      panGesture={panGesture}
      onReorder={({ from, to }) => onMove({ fromIndex: from, toIndex: to })}
      contentContainerStyle={[contentStyles.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.lg },
  content: { paddingBottom: SPACING.xl },
});
