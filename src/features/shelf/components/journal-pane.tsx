import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { BookJournal } from '@/features/journal';
import { createThemedStyles } from '@/providers/theme-context';

interface JournalPaneProps {
  bookId: string | null;
  isVisible: boolean;
}

/** Once shown, it stays mounted while hidden, so rotation keeps the text typed in its sheets. */
export function JournalPane({ bookId, isVisible }: JournalPaneProps): ReactNode {
  const styles = useStyles();
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);
  if (!hasBeenVisible) return null;

  return (
    <View style={[styles.pane, !isVisible && styles.hidden]}>
      {bookId === null ? (
        <EmptyState
          pose="reading"
          title="Choose a book"
          message="Its progress, quotes and notes open here."
        />
      ) : (
        <BookJournal key={bookId} bookId={bookId} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: {
    flex: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  hidden: { display: 'none' },
}));
