import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverBackdrop } from '@/components/books/cover-backdrop';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/layout';
import { useBook } from '@/hooks/use-book';

import { JournalDetails } from './journal-details';
import { JournalHeader } from './journal-header';
import { JournalMenu } from './journal-menu';
import { ProgressCard } from './progress-card';
import { ReadingActions } from './reading-actions';
import { RecentEntries } from './recent-entries';

/** The journal as a tablet's right pane. It renders nothing once the book is deleted. */
export function BookJournal({ bookId }: { bookId: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const book = useBook(bookId);
  if (book === undefined) return null;

  return (
    <Column key={book.id} isFlexible style={{ paddingTop: insets.top }}>
      <CoverBackdrop book={book} />
      <ScrollContent>
        <Row gap="sm" align="flex-start" style={styles.header}>
          <Column isFlexible>
            <JournalHeader book={book} />
          </Column>
          <Column gap="sm">
            <JournalMenu book={book} />
          </Column>
        </Row>
        <ProgressCard book={book} />
        <ReadingActions book={book} />
        <RecentEntries book={book} />
        <JournalDetails book={book} />
      </ScrollContent>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.gutter },
});
