import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { BookFields } from '@/domain/book-entry/book-fields';
import {
  findHighestLoggedPage,
  getBookFields,
  hasReadingHistory,
} from '@/domain/book-entry/edit-book';
import type { Book } from '@/domain/books/book';
import { useBook } from '@/hooks/use-book';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { playHaptic } from '@/lib/haptics';
import { useLibrary, useLibraryStore } from '@/providers/library-provider';
import { saveBookEdits } from '@/store/actions/book-entry-actions';
import type { ScreenProps } from '@/types/navigation';

import { BookForm } from '../components/form/book-form';
import { useBookForm } from '../hooks/use-book-form';
import { useSaveWithCover } from '../hooks/use-save-with-cover';

export function EditBookScreen({ route }: ScreenProps<'EditBook'>): ReactNode {
  const book = useBook(route.params.bookId);
  return book === undefined ? null : <BookEditor book={book} />;
}

function BookEditor({ book }: { book: Book }): ReactNode {
  const store = useLibraryStore();
  const navigation = useRootNavigation();
  const allSeries = useLibrary((state) => state.series);
  const hasTimer = useLibrary((state) => state.timer?.bookId === book.id);
  const form = useBookForm(getBookFields(book, allSeries), findHighestLoggedPage(book));
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const saveWithCover = useSaveWithCover(book.coverUri);

  function saveFields(fields: BookFields): void {
    const { earnedBadgeCodes } = saveBookEdits(store, book.id, fields);
    playHaptic('success');
    allowLeaving();
    if (earnedBadgeCodes.length === 0) navigation.goBack();
    else navigation.replace('Celebration', { badgeCodes: earnedBadgeCodes });
  }

  const submitForm = form.handleSubmit((output) => saveWithCover(output, saveFields));
  return (
    <Screen>
      <ScreenHeader title="Edit book" backKind="close" />
      <BookForm
        control={form.control}
        onSubmit={() => void submitForm()}
        isStatusLocked={hasTimer || hasReadingHistory(book)}
        isExpanded
      />
    </Screen>
  );
}
