import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { BookRow } from '@/components/books/book-row';
import { Button } from '@/components/ui/button';
import { FormDateField } from '@/components/ui/form-date-field';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Book } from '@/domain/books/book';
import { createReadThroughDatesSchema } from '@/domain/reading/read-through-form';
import { type ReadThroughDates, removeReadThrough } from '@/domain/reading/read-through-history';
import { updateReadThrough } from '@/domain/reading/read-throughs';
import type { ReadThrough } from '@/domain/reading/session';
import { formatCount } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { useToday } from '@/hooks/use-today';
import { useConfirmation } from '@/providers/confirmation-context';
import { useLibraryStore } from '@/providers/library-provider';
import { type BookTransform, updateBook } from '@/store/actions/book-actions';
import { showUndoToast } from '@/store/show-undo-toast';

interface ReadThroughSheetProps {
  book: Book;
  readThrough: ReadThrough;
}

export function ReadThroughSheet({ book, readThrough }: ReadThroughSheetProps): ReactNode {
  const { id, startedOn, endedOn, outcome } = readThrough;
  const navigation = useRootNavigation();
  const store = useLibraryStore();
  const requestConfirmation = useConfirmation();
  const { control, handleSubmit, formState } = useForm<ReadThroughDates>({
    resolver: zodResolver(createReadThroughDatesSchema(useToday())),
    defaultValues: { startedOn, endedOn },
  });
  const saveAndClose = useSaveAndClose(formState.isDirty);

  function saveChange(toastTitle: string, transformBook: BookTransform): void {
    saveAndClose(() => {
      const change = updateBook(store, book.id, transformBook);
      showUndoToast(store, change, toastTitle);
    });
  }

  function saveDates(dates: ReadThroughDates): void {
    saveChange('Dates saved', (storedBook) => updateReadThrough(storedBook, id, dates));
  }

  function confirmRemoval(): void {
    requestConfirmation({
      title: 'Remove this read?',
      message: describeRemoval(book, id),
      confirmLabel: 'Remove',
      isDestructive: true,
      onConfirm: () =>
        saveChange('Read removed', (storedBook) => removeReadThrough(storedBook, id)),
    });
  }

  return (
    <Sheet title="Reading dates" onClose={() => navigation.goBack()}>
      <BookRow book={book} />
      <FormDateField control={control} name="startedOn" label="Start date" isClearable />
      {outcome !== 'inProgress' && (
        <FormDateField
          control={control}
          name="endedOn"
          label={outcome === 'finished' ? 'Finish date' : 'Date you stopped'}
          isClearable
        />
      )}
      {outcome === 'finished' && (
        <Text variant="caption" color="textMuted">
          With no finish date, it counts in your all-time totals but not in a month or year.
        </Text>
      )}
      <Column gap="xs">
        <Button label="Save" onPress={() => void handleSubmit(saveDates)()} />
        <Button label="Remove this read" variant="destructiveText" onPress={confirmRemoval} />
      </Column>
    </Sheet>
  );
}

function describeRemoval(book: Book, readThroughId: string): string {
  const sessions = book.sessions.filter((session) => session.readThroughId === readThroughId);
  const subject =
    sessions.length === 0 ? 'It' : `It and its ${formatCount(sessions.length, 'session')}`;
  return `${subject} will leave your history and totals. Your quotes and notes stay.`;
}
