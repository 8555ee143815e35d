import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Column } from '@/components/ui/stack';
import type { Book } from '@/domain/books/book';
import { exceedsPageCount } from '@/domain/books/page-limit';
import { listCurrentSessions } from '@/domain/reading/progress';
import { formatNumber } from '@/domain/text/format-number';

import type { DraftProps } from './draft-summary';

export interface DraftErrorActions {
  onChangePageCount: () => void;
  onCorrectPage: (page: number) => void;
}

interface DraftErrorProps extends DraftProps, DraftErrorActions {
  message: string;
}

/** A validation error, with the action that resolves it when the stored data may be wrong. */
export function DraftError({
  book,
  draft,
  editedSession,
  unit,
  message,
  onChangePageCount,
  onCorrectPage,
}: DraftErrorProps): ReactNode {
  const { startPage, endPage, nextSession } = draft;
  const isNewLastSession = editedSession === undefined && nextSession === undefined;
  return (
    <Column gap="sm" align="center">
      <FieldError message={message} align="center" />
      {unit !== 'percent' && exceedsPageCount(book, endPage) && (
        <Button label="Change page count" variant="tonal" isCompact onPress={onChangePageCount} />
      )}
      {isNewLastSession && endPage < startPage && (
        <Button
          label={describeCorrection(book, endPage)}
          variant="tonal"
          isCompact
          onPress={() => onCorrectPage(endPage)}
        />
      )}
    </Column>
  );
}

function describeCorrection(book: Book, page: number): string {
  const entryCount = listCurrentSessions(book).filter(({ endPage }) => endPage > page).length;
  const entries = entryCount > 1 ? `${entryCount} entries` : 'entry';
  return `Correct last ${entries} to page ${formatNumber(page)}`;
}
