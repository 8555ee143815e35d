import type { ReactNode } from 'react';

import { CoverBackdrop } from '@/components/books/cover-backdrop';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SplitColumns } from '@/components/ui/split-columns';
import { useBook } from '@/hooks/use-book';
import { useCloseWhenDeleted } from '@/hooks/use-close-when-deleted';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import type { ScreenProps } from '@/types/navigation';

import { JournalDetails } from '../components/journal-details';
import { JournalHeader } from '../components/journal-header';
import { JournalMenu } from '../components/journal-menu';
import { ProgressCard } from '../components/progress-card';
import { ReadingActions } from '../components/reading-actions';
import { RecentEntries } from '../components/recent-entries';

export function BookJournalScreen({ route }: ScreenProps<'BookJournal'>): ReactNode {
  const isTwoPane = useIsTwoPane();
  const book = useBook(route.params.bookId);
  useCloseWhenDeleted(book);
  if (book === undefined) return null;

  return (
    <Screen backdrop={<CoverBackdrop book={book} />}>
      <ScreenHeader actions={<JournalMenu book={book} />} />
      <ScrollContent isWide={isTwoPane}>
        <SplitColumns
          left={
            <>
              <JournalHeader book={book} />
              <ProgressCard book={book} />
              <ReadingActions book={book} />
              <RecentEntries book={book} />
            </>
          }
          right={<JournalDetails book={book} />}
        />
      </ScrollContent>
    </Screen>
  );
}
