import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import type { Book } from '@/domain/books/book';
import { getDefaultPageText, getPageLimit } from '@/domain/books/page-field';
import { addQuote, type QuoteFields } from '@/domain/quotes/quote-edits';
import { createQuoteFormSchema, type QuoteFormValues } from '@/domain/quotes/quote-form';
import type { QuoteEntry } from '@/domain/quotes/quote-list';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { showSuccessToast } from '@/lib/toast';
import { useLibraryStore } from '@/providers/library-provider';
import { updateBook } from '@/store/actions/book-actions';
import { editQuote } from '@/store/actions/quote-actions';

export interface QuoteForm {
  control: Control<QuoteFormValues, unknown, QuoteFields>;
  book: Book | undefined;
  /** True after an attempt to save without a book. */
  isBookMissing: boolean;
  selectBook: (book: Book) => void;
  appendPhotoText: (text: string) => void;
  saveQuote: () => void;
}

/** Edits `initial.quote`, or adds a quote when there is none. */
export function useQuoteForm(initial: Partial<QuoteEntry>): QuoteForm {
  const store = useLibraryStore();
  const [book, setBook] = useState(initial.book);
  const { control, handleSubmit, formState, getFieldState, getValues, resetField, setValue } =
    useForm<QuoteFormValues, unknown, QuoteFields>({
      resolver: zodResolver(createQuoteFormSchema(getPageLimit(book, initial.quote?.page))),
      defaultValues: getDefaultValues(initial),
    });
  const saveAndClose = useSaveAndClose(formState.isDirty);

  function selectBook(nextBook: Book): void {
    setBook(nextBook);
    const hasDefaultPage = initial.quote === undefined && !getFieldState('page').isDirty;
    if (hasDefaultPage) resetField('page', { defaultValue: getDefaultPageText(nextBook) });
  }

  function saveFields(fields: QuoteFields): void {
    if (book === undefined) return;
    saveAndClose(() => {
      if (initial.book && initial.quote) {
        editQuote(store, { book: initial.book, quote: initial.quote }, fields, book.id);
      } else {
        updateBook(store, book.id, (storedBook, context) => addQuote(storedBook, fields, context));
      }
      showSuccessToast('Quote saved');
    });
  }

  // Appending lets a passage that continues on the next page come from two photos.
  function appendPhotoText(text: string): void {
    setValue('text', `${getValues('text')} ${text}`.trim(), { shouldDirty: true });
    setValue('fromPhoto', true);
  }

  return {
    control,
    book,
    isBookMissing: formState.isSubmitted && book === undefined,
    selectBook,
    appendPhotoText,
    saveQuote: () => void handleSubmit(saveFields)(),
  };
}

function getDefaultValues({ book, quote }: Partial<QuoteEntry>): QuoteFormValues {
  if (quote)
    return { text: quote.text, page: String(quote.page ?? ''), fromPhoto: quote.fromPhoto };
  return { text: '', page: book ? getDefaultPageText(book) : '', fromPhoto: false };
}
