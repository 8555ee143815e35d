import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { SplitColumns } from '@/components/ui/split-columns';
import { hasReachedEnd } from '@/domain/reading/finish-book';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import type { BookChange } from '@/store/actions/book-actions';

import { BookPane } from './book-pane';
import { FinishOffer } from './finish-offer';
import { SessionEditor } from './session-editor';
import { SessionSheetHeader } from './session-sheet-header';
import { useAnnounceChange } from '../hooks/use-announce-change';
import type { SessionEditorOptions } from '../hooks/use-session-editor';

interface SessionSheetProps extends Omit<SessionEditorOptions, 'onSaved'> {
  title: string;
  /** Closes the sheet after a session is saved. Defaults to `onClose`. */
  onComplete?: () => void;
  /** Runs when the reader undoes the saved session. */
  onUndone?: () => void;
}

interface SavedSession {
  summary: string;
  change: BookChange;
}

/** Records a session, then offers to finish the book when the session reached its end. */
export function SessionSheet({
  title,
  onClose,
  onComplete = onClose,
  onUndone,
  ...editorOptions
}: SessionSheetProps): ReactNode {
  const { book, editedSession } = editorOptions;
  const isTwoPane = useIsTwoPane();
  const announceChange = useAnnounceChange();
  const [finalSession, setFinalSession] = useState<SavedSession | null>(null);

  function completeSession({ summary, change }: SavedSession): void {
    onComplete();
    announceChange(summary, change, { onUndone });
  }

  function handleSaved(summary: string, change: BookChange): void {
    if (hasReachedEnd(change.book)) setFinalSession({ summary, change });
    else completeSession({ summary, change });
  }

  function handleClose(): void {
    if (finalSession === null) onClose();
    else completeSession(finalSession);
  }

  const header = finalSession === null && (
    <SessionSheetHeader title={title} book={book} editedSession={editedSession} />
  );
  return (
    <Sheet title={title} isTitleHidden isWide={isTwoPane} onClose={handleClose}>
      <SplitColumns
        left={isTwoPane ? <BookPane title={title} book={book} /> : header}
        right={
          finalSession === null ? (
            <SessionEditor {...editorOptions} onClose={onClose} onSaved={handleSaved} />
          ) : (
            <FinishOffer
              book={book}
              pendingBadgeCodes={finalSession.change.earnedBadgeCodes}
              onFinished={onComplete}
              onDecline={handleClose}
            />
          )
        }
      />
    </Sheet>
  );
}
