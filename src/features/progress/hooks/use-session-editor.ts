import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Book } from '@/domain/books/book';
import type { LocalDate } from '@/domain/local-date';
import { isMinutesOnly, type Session } from '@/domain/reading/session';
import {
  createSessionFormSchema,
  type SessionDraft,
  type SessionFormValues,
} from '@/domain/reading/session-form';
import { formatReadingAmount } from '@/domain/reading/session-labels';
import type { SessionEntry } from '@/domain/reading/session-log';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSaveOnce } from '@/hooks/use-save-once';
import { useToday } from '@/hooks/use-today';
import { useLibraryStore } from '@/providers/library-provider';
import { type BookChange, type BookTransform, updateBook } from '@/store/actions/book-actions';
import { attemptWrite } from '@/store/attempt-write';
import { showUndoToast } from '@/store/show-undo-toast';

import { useAnnounceChange } from './use-announce-change';

export type SessionFormApi = UseFormReturn<SessionFormValues, unknown, SessionDraft>;

export interface SessionEditorOptions {
  book: Book;
  editedSession?: Session;
  initialDate: LocalDate;
  /** 0 leaves the field empty. */
  initialMinutes: number;
  /** Writes the session. It may throw StorageWriteError. */
  saveEntry: (entry: SessionEntry) => BookChange;
  onSaved: (summary: string, change: BookChange) => void;
  /** Closes the editor without a saved session. */
  onClose: () => void;
}

interface SessionEditorApi {
  form: SessionFormApi;
  submitForm: () => void;
  /**
   * Saves another change to the book and keeps the form. With `summary`, it offers Undo.
   * Returns whether it succeeded.
   */
  saveAndContinue: (transformBook: BookTransform, summary?: string) => boolean;
  /** Saves another change to the book instead of the form, and offers Undo. */
  saveAndClose: (summary: string, transformBook: BookTransform) => void;
}

export function useSessionEditor(options: SessionEditorOptions): SessionEditorApi {
  const { book, editedSession, initialDate, initialMinutes } = options;
  const store = useLibraryStore();
  const today = useToday();
  const saveOnce = useSaveOnce();
  const announceChange = useAnnounceChange();
  const form: SessionFormApi = useForm({
    resolver: zodResolver(createSessionFormSchema(book, today, editedSession)),
    // The first digits of a valid page are a lower page, which must not show an error.
    reValidateMode: 'onSubmit',
    defaultValues: {
      unit: 'currentPage',
      amount: editedSession && !isMinutesOnly(editedSession) ? String(editedSession.endPage) : '',
      minutes: initialMinutes === 0 ? '' : String(initialMinutes),
      date: initialDate,
    },
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => form.clearErrors() }),
    [form],
  );
  const { dirtyFields } = form.formState;
  const { allowLeaving } = useDiscardGuard(Boolean(dirtyFields.amount || dirtyFields.minutes));

  function saveDraft(draft: SessionDraft): void {
    saveOnce(() => {
      const change = options.saveEntry(draft);
      const amount = formatReadingAmount(draft.endPage - draft.startPage, draft.minutes ?? 0);
      allowLeaving();
      Keyboard.dismiss();
      options.onSaved(editedSession ? 'Session updated' : `Logged ${amount}`, change);
    });
  }

  function saveAndContinue(transformBook: BookTransform, summary?: string): boolean {
    return attemptWrite(() => {
      const change = updateBook(store, book.id, transformBook);
      form.clearErrors();
      if (summary !== undefined) showUndoToast(store, change, summary);
    });
  }

  function saveAndClose(summary: string, transformBook: BookTransform): void {
    saveOnce(() => {
      const change = updateBook(store, book.id, transformBook);
      allowLeaving();
      options.onClose();
      announceChange(summary, change);
    });
  }

  return {
    form,
    submitForm: () => void form.handleSubmit(saveDraft)(),
    saveAndContinue,
    saveAndClose,
  };
}
