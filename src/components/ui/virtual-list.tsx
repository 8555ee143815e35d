import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { contentStyles } from './content-styles';
import { Column } from './stack';

const CELL_GAP = SPACING.md;

interface VirtualListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** More than one column uses the full width of a tablet. */
  columnCount?: number;
}

/** The scrolling body of a screen that lists any number of cards. */
export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  columnCount = 1,
}: VirtualListProps<Item>): ReactNode {
  return (
    <View style={[contentStyles.column, columnCount > 1 && contentStyles.wide, styles.container]}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        numColumns={columnCount}
        renderItem={({ item }) => (
          <View style={[styles.cell, styles.item]}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={
          header ? (
            <Column gap="lg" style={styles.cell}>
              {header}
            </Column>
          ) : null
        }
        ListFooterComponent={
          footer ? (
            <Column gap="lg" style={styles.cell}>
              {footer}
            </Column>
          ) : null
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: 0 },
  content: { paddingHorizontal: SPACING.gutter - CELL_GAP / 2, paddingVertical: SPACING.xs },
  cell: { paddingHorizontal: CELL_GAP / 2, paddingBottom: CELL_GAP },
  item: { flexGrow: 1 },
});
