import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { BookRow } from '@/components/books/book-row';
import { Button } from '@/components/ui/button';
import { FormDateField } from '@/components/ui/form-date-field';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import { createLoanFormSchema } from '@/domain/books/loan-form';
import { findOpenLoan, lendBook, type LoanFields } from '@/domain/books/loans';
import { useBook } from '@/hooks/use-book';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { useToday } from '@/hooks/use-today';
import { useLibraryStore } from '@/providers/library-provider';
import { updateBook } from '@/store/actions/book-actions';
import type { ScreenProps } from '@/types/navigation';

import { BorrowerSuggestions } from '../components/borrower-suggestions';

/** Starts a loan, or edits the book's open one. */
export function LendBookScreen({ route }: ScreenProps<'LendBook'>): ReactNode {
  const { bookId } = route.params;
  const navigation = useRootNavigation();
  const store = useLibraryStore();
  const today = useToday();
  const book = useBook(bookId);
  const [initialLoan] = useState(() => book && findOpenLoan(book));
  const { control, handleSubmit, formState } = useForm<LoanFields>({
    resolver: zodResolver(createLoanFormSchema(today)),
    defaultValues: { borrower: initialLoan?.borrower ?? '', lentAt: initialLoan?.lentAt ?? today },
  });
  const saveAndClose = useSaveAndClose(formState.isDirty);
  if (book === undefined) return null;

  function saveLoan(fields: LoanFields): void {
    saveAndClose(() =>
      updateBook(store, bookId, (storedBook, context) => lendBook(storedBook, fields, context)),
    );
  }

  return (
    <Sheet title={initialLoan ? 'Edit loan' : 'Lend this book'} onClose={() => navigation.goBack()}>
      <BookRow book={book} />
      <FormTextField
        control={control}
        name="borrower"
        label="Borrower"
        placeholder="Who has it?"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <BorrowerSuggestions control={control} />
      <FormDateField control={control} name="lentAt" label="Date lent" />
      <Button label="Save" onPress={() => void handleSubmit(saveLoan)()} />
    </Sheet>
  );
}
