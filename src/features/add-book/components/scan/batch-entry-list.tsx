import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Fox } from '@/components/fox/fox';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { BookAddition } from '@/store/actions/book-actions';

import { BatchEntryRow } from './batch-entry-row';
import type { BatchEntry } from '../../hooks/use-batch-scan';

interface BatchEntryListProps {
  entries: readonly BatchEntry[];
  onUndo: (addition: BookAddition) => void;
}

export function BatchEntryList({ entries, onUndo }: BatchEntryListProps): ReactNode {
  const isLargeText = useIsLargeText();
  if (entries.length === 0) {
    return (
      <ScrollView
        alwaysBounceVertical={false}
        tabIndex={0}
        contentContainerStyle={styles.emptyContent}
      >
        <Row gap="md">
          {!isLargeText && <Fox pose="searching" size={104} />}
          <Column isFlexible>
            <Text variant="bodyStrong">Ready when you are</Text>
            <Text variant="caption" color="textMuted">
              Each book is saved the moment you scan it, even without a signal.
            </Text>
          </Column>
        </Row>
      </ScrollView>
    );
  }
  return (
    <Column isFlexible>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.isbn13}
        getItemType={(entry) => entry.kind}
        ItemSeparatorComponent={RowSeparator}
        // The default keeps the older rows in view, which hides each new first row.
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={0}
        renderItem={({ item }) => <BatchEntryRow entry={item} onUndo={onUndo} />}
      />
    </Column>
  );
}

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, justifyContent: 'center' },
  separator: { height: SPACING.md },
});
