import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Book } from '@/domain/books/book';
import { calculateFraction, calculateProgress } from '@/domain/reading/progress';
import type { Session } from '@/domain/reading/session';
import type { ProgressUnit, SessionDraft } from '@/domain/reading/session-form';
import { formatCount, formatNumber } from '@/domain/text/format-number';

export interface DraftProps {
  book: Book;
  draft: SessionDraft;
  editedSession: Session | undefined;
  unit: ProgressUnit;
}

/** Shows where the unsaved session would leave the reader. */
export function DraftSummary({ book, draft, editedSession, unit }: DraftProps): ReactNode {
  const readPageCount = draft.endPage - draft.startPage;
  const startMinutes = calculateProgress(book).minutesRead - (editedSession?.minutes ?? 0);
  const startFraction = calculateFraction(book, draft.startPage, startMinutes);
  const endFraction = calculateFraction(book, draft.endPage, startMinutes + (draft.minutes ?? 0));
  return (
    <Column gap="gutter">
      <Text variant="caption" color="textMuted" align="center">
        {describeAmount(book, draft, unit)}
        {readPageCount > 0 && ' · '}
        {readPageCount > 0 && (
          <Text variant="label" color="primary">
            +{formatCount(readPageCount, 'page')}
          </Text>
        )}
      </Text>
      {startFraction !== null && endFraction !== null && (
        <ProgressBar
          label="Progress before this session"
          fraction={startFraction}
          pendingFraction={endFraction}
        />
      )}
    </Column>
  );
}

function describeAmount(book: Book, { endPage }: SessionDraft, unit: ProgressUnit): string {
  if (book.format === 'audio') return 'minutes listened';
  if (unit !== 'currentPage') return `to page ${formatNumber(endPage)}`;
  return book.pageCount === null ? 'page reached' : `of ${formatNumber(book.pageCount)}`;
}
