import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/layout';
import type { Move } from '@/domain/shelves/manual-order';
import { playHaptic } from '@/lib/haptics';

// Longer than a tap. The list does not release a row whose drag starts after the touch has ended.
const HANDLE_PRESS_DELAY_MS = 150;

interface RowPosition {
  index: number;
  itemCount: number;
  /** Returns whether the move was saved. */
  onMove: (move: Move) => boolean;
}

interface ReorderRowProps extends PropsWithChildren<RowPosition> {
  label: string;
  /** Listed after the moves. */
  extraActions?: readonly SheetAction[];
}

/** A row that moves by dragging, from the sheet that a tap opens, or by a screen reader's actions. */
export function ReorderRow({
  label,
  extraActions = [],
  children,
  ...position
}: ReorderRowProps): ReactNode {
  const drag = useReorderableDrag();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions = [...listMoveActions(position), ...extraActions];

  function startDrag(): void {
    playHaptic('selection');
    drag();
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${label}, ${position.index + 1} of ${position.itemCount}`}
        accessibilityActions={actions.map(({ title }) => ({ name: title, label: title }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ title }) => title === nativeEvent.actionName)?.onPress()
        }
        onPress={() => setIsSheetOpen(actions.length > 0)}
        onLongPress={startDrag}
        style={styles.content}
      >
        {children}
      </Touchable>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="drag-handle"
        delayLongPress={HANDLE_PRESS_DELAY_MS}
        onLongPress={startDrag}
        style={styles.handle}
      >
        <Icon name="reorder-three" size={26} color="textMuted" />
      </Pressable>
      {isSheetOpen && (
        <ActionSheet title={label} actions={actions} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

function listMoveActions({ index, itemCount, onMove }: RowPosition): SheetAction[] {
  const lastIndex = itemCount - 1;
  const moves = [
    { title: 'Move to top', icon: 'arrow-up-circle', toIndex: 0, isOffered: index > 1 },
    { title: 'Move up', icon: 'arrow-up', toIndex: index - 1, isOffered: index > 0 },
    { title: 'Move down', icon: 'arrow-down', toIndex: index + 1, isOffered: index < lastIndex },
    {
      title: 'Move to bottom',
      icon: 'arrow-down-circle',
      toIndex: lastIndex,
      isOffered: index < lastIndex - 1,
    },
  ] as const;

  function moveToIndex(toIndex: number): void {
    if (onMove({ fromIndex: index, toIndex })) {
      AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${itemCount}`);
    }
  }

  return moves
    .filter(({ isOffered }) => isOffered)
    .map(({ title, icon, toIndex }) => ({ title, icon, onPress: () => moveToIndex(toIndex) }));
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    marginBottom: SPACING.sm,
    borderRadius: RADII.button,
  },
  content: { flex: 1, paddingLeft: SPACING.md },
  handle: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
