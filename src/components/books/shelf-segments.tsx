import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { BookCountByShelfId } from '@/domain/shelves/segments';
import type { Shelf } from '@/domain/shelves/shelf';

import { Chip } from '../ui/chip';
import { Row } from '../ui/stack';

interface ShelfSegmentsProps {
  segments: readonly Shelf[];
  selectedShelfId: string;
  onSelect: (shelfId: string) => void;
  bookCounts?: BookCountByShelfId;
  /** A control after the last segment. */
  trailing?: ReactNode;
}

/** A scrolling row of shelves that centres the selected one. */
export function ShelfSegments({
  segments,
  selectedShelfId,
  onSelect,
  bookCounts,
  trailing,
}: ShelfSegmentsProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [centerXByShelfId, setCenterXByShelfId] = useState<Record<string, number>>({});
  const selectedCenterX = centerXByShelfId[selectedShelfId];

  useEffect(() => {
    if (selectedCenterX === undefined || viewportWidth === 0) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenterX - viewportWidth / 2) });
  }, [selectedCenterX, viewportWidth]);

  function recordLayout(shelfId: string, { x, width }: LayoutRectangle): void {
    setCenterXByShelfId((previous) => ({ ...previous, [shelfId]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Row role="tablist" aria-label="Shelves" gap="sm" style={styles.tabList}>
        {segments.map((shelf) => (
          <Chip
            key={shelf.id}
            role="tab"
            label={shelf.name}
            count={bookCounts && (bookCounts[shelf.id] ?? 0)}
            isSelected={shelf.id === selectedShelfId}
            onLayout={(event) => recordLayout(shelf.id, event.nativeEvent.layout)}
            onPress={() => onSelect(shelf.id)}
            style={styles.chip}
          />
        ))}
      </Row>
      {trailing}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingRight: SPACING.gutter },
  // The gutter is inside the list, so that a chip's x is its offset in the scroll view.
  tabList: { paddingLeft: SPACING.gutter },
  chip: { maxWidth: 240 },
});
