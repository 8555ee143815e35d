import type { ReactNode } from 'react';

import type { Book } from '@/domain/books/book';
import { calculateProgress, type Progress } from '@/domain/reading/progress';
import { formatMinutes, formatNumber, formatPercent } from '@/domain/text/format-number';

import { ProgressBar } from '../ui/progress-bar';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';

/** The position in a book. A book of unknown length has no bar. */
export function BookProgress({ book }: { book: Book }): ReactNode {
  const progress = calculateProgress(book);
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="label">{formatPosition(book, progress)}</Text>
        {progress.fraction !== null && (
          <Text variant="label" color="primary">
            {formatPercent(progress.fraction)}
          </Text>
        )}
      </Row>
      {progress.fraction !== null && (
        <ProgressBar label={`Progress in ${book.title}`} fraction={progress.fraction} />
      )}
    </Column>
  );
}

function formatPosition(book: Book, { currentPage, minutesRead }: Progress): string {
  if (book.format === 'audio') {
    if (book.status === 'finished') return 'Listened to the end';
    return book.durationMinutes === null
      ? `${formatMinutes(minutesRead)} listened`
      : `${formatMinutes(minutesRead)} of ${formatMinutes(book.durationMinutes)}`;
  }
  // An e-book's page is usually converted from a percentage.
  const isEstimate = book.format === 'ebook' && book.status !== 'finished' && currentPage > 0;
  const pageText = `${isEstimate ? 'About page' : 'Page'} ${formatNumber(currentPage)}`;
  if (book.pageCount !== null) return `${pageText} of ${formatNumber(book.pageCount)}`;
  return book.status === 'finished' ? 'Read to the end' : pageText;
}
