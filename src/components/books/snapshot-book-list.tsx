import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { SnapshotBook } from '@/domain/sharing/snapshot';

import { SnapshotBookRow } from './snapshot-book-row';
import { Card } from '../ui/card';
import { contentStyles } from '../ui/content-styles';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/floating-button';

interface SnapshotBookListProps {
  books: readonly SnapshotBook[];
  /** Scrolls with the list. */
  header: ReactElement;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

/** The read-only list of a snapshot, for both the owner's preview and the viewer. */
export function SnapshotBookList({
  books,
  header,
  scrollResetKey,
}: SnapshotBookListProps): ReactNode {
  const listRef = useRef<FlashListRef<SnapshotBook>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={books}
      renderItem={renderBook}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={contentStyles.column}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      // Lets a hardware keyboard scroll a list that has no controls.
      tabIndex={0}
    />
  );
}

function renderBook({ item }: { item: SnapshotBook }): ReactElement {
  return (
    <View style={contentStyles.column}>
      <Card style={styles.card}>
        <SnapshotBookRow book={item} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  card: { marginBottom: SPACING.sm, paddingVertical: SPACING.md },
});
