import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { BookDraft, Destination } from '@/domain/book-entry/book-fields';
import { showSuccessToast } from '@/lib/toast';
import type { BookAddition } from '@/store/actions/book-actions';

import { NewBookPane } from './new-book-pane';
import { useAnnounceAdditions } from '../hooks/use-announce-additions';
import { useNewBookForm } from '../hooks/use-new-book-form';

interface DraftEditorProps {
  draft: BookDraft;
  destination: Destination;
  /** Navigates back to the list that the draft came from. */
  onSaved: () => void;
}

/** A whole screen that completes one entry of a list of scans or spine titles. */
export function DraftEditor({ draft, destination, onSaved }: DraftEditorProps): ReactNode {
  const announceAdditions = useAnnounceAdditions();

  function handleAdded(addition: BookAddition): void {
    showSuccessToast(`Added “${addition.book.title}”`);
    onSaved();
    announceAdditions([addition]);
  }

  const form = useNewBookForm({ draft, destination, onAdded: handleAdded });
  return (
    <Screen>
      <ScreenHeader title="Book details" />
      <NewBookPane form={form} draft={draft} />
    </Screen>
  );
}
