import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentStyles } from '@/components/ui/content-styles';
import { SPACING } from '@/constants/layout';
import type { LocalDate } from '@/domain/local-date';
import { type Activity, getDayTotals } from '@/domain/reading/activity';
import type { HistoryDay, HistoryEntry } from '@/domain/reading/history';

import { DayHeading } from './day-heading';
import { HistoryEntryRow } from './history-entry-row';

// The list is sorted newest first, so a new entry must push the others down.
const CONTENT_POSITION_OPTIONS = { disabled: true };

interface HistoryItem {
  date: LocalDate;
  entry: HistoryEntry;
  isFirst: boolean;
  isLast: boolean;
}

export interface HistoryListProps {
  days: readonly HistoryDay[];
  activity: Activity;
  today: LocalDate;
  header?: ReactElement;
  emptyState: ReactNode;
  onEndReached?: () => void;
}

/** Draws each day as one card, but virtualizes by entry, because a day can have hundreds. */
export function HistoryList({
  days,
  activity,
  today,
  header,
  emptyState,
  onEndReached,
}: HistoryListProps): ReactNode {
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  useScrollToTop(listRef);
  const items = useMemo(() => days.flatMap(listDayItems), [days]);

  return (
    <FlashList
      ref={listRef}
      testID="history-list"
      data={items}
      keyExtractor={({ entry }) => entry.id}
      renderItem={({ item: { date, ...rowProps } }) => (
        <View style={contentStyles.column}>
          {rowProps.isFirst && (
            <DayHeading date={date} today={today} totals={getDayTotals(activity, date)} />
          )}
          <HistoryEntryRow {...rowProps} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={[contentStyles.column, styles.empty]}>{emptyState}</View>}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

function listDayItems({ date, entries }: HistoryDay): HistoryItem[] {
  return entries.map((entry, index) => ({
    date,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  empty: { paddingTop: SPACING.xl },
});
