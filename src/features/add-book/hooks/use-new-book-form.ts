import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
  type BookDraft,
  type BookFields,
  createBookFields,
  type Destination,
} from '@/domain/book-entry/book-fields';
import {
  type BookFormOutput,
  type BookFormValues,
  toBookFormValues,
} from '@/domain/book-entry/book-form';
import { findDraftDuplicate } from '@/domain/book-entry/draft-duplicate';
import type { Book } from '@/domain/books/book';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';
import { playHaptic } from '@/lib/haptics';
import { useLibraryStore } from '@/providers/library-provider';
import type { BookAddition } from '@/store/actions/book-actions';
import { addEnteredBook } from '@/store/actions/book-entry-actions';
import { clearCompletedIsbn } from '@/store/actions/pending-isbn-actions';

import { type BookFieldProps, useBookForm } from './use-book-form';
import { useSaveWithCover } from './use-save-with-cover';
import type { DuplicateSheetProps } from '../components/duplicate-sheet';

/** `loadDraft` keeps the values of these fields. */
const DESTINATION_FIELDS = ['status', 'finishedOn', 'shelfIds'];

interface NewBookFormOptions {
  draft: BookDraft;
  destination: Destination;
  onAdded: (addition: BookAddition) => void;
}

export interface NewBookForm extends BookFieldProps {
  /** Whether `loadDraft` would overwrite something that the reader entered. */
  hasEnteredDetails: () => boolean;
  loadDraft: (draft: BookDraft) => void;
  submitForm: () => void;
  /** Set while a submitted book awaits the reader's decision about its duplicate. */
  duplicateWarning: DuplicateSheetProps | null;
}

export function useNewBookForm({ draft, destination, onAdded }: NewBookFormOptions): NewBookForm {
  const store = useLibraryStore();
  const navigation = useRootNavigation();
  const today = useToday();
  const initialFields: BookFields = { ...createBookFields(draft, destination), finishedOn: today };
  const { control, formState, getFieldState, getValues, handleSubmit, reset } =
    useBookForm(initialFields);
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const saveWithCover = useSaveWithCover();
  const [duplicate, setDuplicate] = useState<{ book: Book; output: BookFormOutput } | null>(null);

  function hasEnteredDetails(): boolean {
    const names = Object.keys(getValues()) as (keyof BookFormValues)[];
    return names.some((name) => !DESTINATION_FIELDS.includes(name) && getFieldState(name).isDirty);
  }

  function loadDraft(nextDraft: BookDraft): void {
    const { status, shelfIds, finishedOn } = getValues();
    reset(toBookFormValues({ ...createBookFields(nextDraft, { status, shelfIds }), finishedOn }));
  }

  function saveBook(output: BookFormOutput): Promise<void> {
    setDuplicate(null);
    return saveWithCover(output, (fields) => {
      const addition = addEnteredBook(store, fields, draft);
      playHaptic('success');
      allowLeaving();
      onAdded(addition);
    });
  }

  async function saveUnlessDuplicate(output: BookFormOutput): Promise<void> {
    Keyboard.dismiss();
    const book = findDraftDuplicate(store.getState().books, output, draft.source);
    if (book === undefined || book.id === draft.copyOfBookId) await saveBook(output);
    else setDuplicate({ book, output });
  }

  function openExistingBook(book: Book, enteredIsbn: string | null): void {
    clearCompletedIsbn(store, enteredIsbn);
    allowLeaving();
    navigation.replace('BookJournal', { bookId: book.id });
  }

  return {
    control,
    hasEnteredDetails,
    loadDraft,
    submitForm: () => void handleSubmit(saveUnlessDuplicate)(),
    duplicateWarning: duplicate && {
      book: duplicate.book,
      onOpenExisting: () => openExistingBook(duplicate.book, duplicate.output.isbn13),
      onAddCopy: () => void saveBook(duplicate.output),
      onClose: () => setDuplicate(null),
    },
  };
}
