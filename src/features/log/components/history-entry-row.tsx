import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, RADII, SPACING } from '@/constants/layout';
import type { HistoryEntry } from '@/domain/reading/history';
import { SessionRow } from '@/features/progress';
import { createThemedStyles } from '@/providers/theme-context';

import { FinishRow } from './finish-row';

interface HistoryEntryRowProps {
  entry: HistoryEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** One segment of a day's card. */
export function HistoryEntryRow({ entry, isFirst, isLast }: HistoryEntryRowProps): ReactNode {
  const styles = useStyles();
  const { book, session } = entry;
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {session === null ? (
        <FinishRow book={book} />
      ) : (
        <SessionRow book={book} session={session} heading="book" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: SPACING.sm,
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    paddingBottom: SPACING.sm,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
