import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/floating-button';
import { SPACING } from '@/constants/layout';
import { splitIntoChunks } from '@/lib/split-into-chunks';

import { ShelfRow, type ShelfRowProps } from './shelf-row';
import { calculateGridLayout } from '../grid-layout';
import { useShelfPaneWidth } from '../hooks/use-shelf-pane-width';

// A row is a position, not a record, so there is no visible item to keep in view.
const VISIBLE_CONTENT_POSITION = { disabled: true };

interface ShelfGridProps extends Omit<ShelfRowProps, 'coverWidth'> {
  /** The grid scrolls to its start when this changes. */
  scrollResetKey: string;
  header: ReactElement;
  emptyState: ReactNode;
}

export function ShelfGrid({
  books,
  scrollResetKey,
  header,
  emptyState,
  ...rowProps
}: ShelfGridProps): ReactNode {
  const listRef = useRef<FlashListRef<ShelfRowProps['books']>>(null);
  const { columnCount, coverWidth } = calculateGridLayout(useShelfPaneWidth());
  const rows = useMemo(() => splitIntoChunks(books, columnCount), [books, columnCount]);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  if (rows.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={[styles.header, styles.emptyContent]}
      >
        {header}
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={({ item }) => <ShelfRow {...rowProps} books={item} coverWidth={coverWidth} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  emptyContent: { flexGrow: 1, gap: SPACING.sm, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
