import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { SnapshotBookList } from '@/components/books/snapshot-book-list';
import { SnapshotSkeleton } from '@/components/books/snapshot-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { buildSnapshot } from '@/domain/sharing/snapshot';
import { formatCount } from '@/domain/text/format-number';
import { useLibrary } from '@/providers/library-provider';
import type { ScreenProps } from '@/types/navigation';

import { CreateShareFooter } from '../components/create-share-footer';
import { useUploadBlocker } from '../hooks/use-upload-blocker';
import { UPLOAD_BLOCKER_TEXT } from '../sharing-text';

export function SharePreviewScreen({ route }: ScreenProps<'SharePreview'>): ReactNode {
  const { shelfIds, isShared } = route.params;
  const blocker = useUploadBlocker(shelfIds);
  const books = useLibrary((state) => state.books);
  // Null in the first render, so that sorting a large library does not delay the screen.
  const deferredBooks = useDeferredValue<typeof books | null>(books, null);
  const snapshot = useMemo(
    () => deferredBooks && buildSnapshot(deferredBooks, shelfIds),
    [deferredBooks, shelfIds],
  );

  const header = (
    <Column gap="lg" style={styles.header}>
      {blocker === null ? (
        <Notice
          icon="lock-closed"
          tone="primary"
          title="This is all that people will see"
          message="Title, authors, ISBN, and owned or wishlist. Books you add to these shelves later are shared too."
        />
      ) : (
        <Notice icon="pause-circle" {...UPLOAD_BLOCKER_TEXT[blocker]} />
      )}
      {snapshot === null ? <SnapshotSkeleton /> : <BookCount bookCount={snapshot.length} />}
    </Column>
  );

  return (
    <Screen>
      <ScreenHeader title={isShared ? 'Your shared list' : 'Preview'} />
      <SnapshotBookList books={snapshot ?? []} header={header} />
      {!isShared && blocker === null && <CreateShareFooter shelfIds={shelfIds} />}
    </Screen>
  );
}

function BookCount({ bookCount }: { bookCount: number }): ReactNode {
  return bookCount > 0 ? (
    <Text role="heading" variant="overline" color="textMuted">
      {formatCount(bookCount, 'book')}
    </Text>
  ) : (
    <EmptyState
      pose="searching"
      isCompact
      title="Nothing to show yet"
      message="These shelves have no book that you own or wish for."
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
