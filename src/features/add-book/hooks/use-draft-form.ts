import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { BookDraft, Destination } from '@/domain/book-entry/book-fields';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useConfirmation } from '@/providers/confirmation-context';
import type { BookAddition } from '@/store/actions/book-actions';

import { useAnnounceAdditions } from './use-announce-additions';
import { type NewBookForm, useNewBookForm } from './use-new-book-form';

const EMPTY_DRAFT: BookDraft = { source: 'manual' };

interface DraftForm {
  form: NewBookForm;
  /** The search result or scan that fills the form, or null during manual entry. */
  draft: BookDraft | null;
  /** Asks first when the reader has entered details that the change would overwrite. */
  selectDraft: (draft: BookDraft | null) => void;
}

/** The form state that all tabs of Add Book share. Saving replaces the screen with the book's journal. */
export function useDraftForm(destination: Destination): DraftForm {
  const navigation = useRootNavigation();
  const requestConfirmation = useConfirmation();
  const announceAdditions = useAnnounceAdditions();
  const [draft, setDraft] = useState<BookDraft | null>(null);
  const form = useNewBookForm({ draft: draft ?? EMPTY_DRAFT, destination, onAdded: openJournal });

  function openJournal(addition: BookAddition): void {
    navigation.replace('BookJournal', { bookId: addition.book.id });
    announceAdditions([addition]);
  }

  function replaceDraft(nextDraft: BookDraft | null): void {
    Keyboard.dismiss();
    form.loadDraft(nextDraft ?? EMPTY_DRAFT);
    setDraft(nextDraft);
  }

  function selectDraft(nextDraft: BookDraft | null): void {
    if (!form.hasEnteredDetails()) {
      replaceDraft(nextDraft);
      return;
    }
    requestConfirmation({
      title: 'Discard the details you entered?',
      message: "The book you were filling in hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep them',
      isDestructive: true,
      onConfirm: () => replaceDraft(nextDraft),
    });
  }

  return { form, draft, selectDraft };
}
