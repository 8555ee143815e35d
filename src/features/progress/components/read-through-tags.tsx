import type { ReactNode } from 'react';

import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import type { Book } from '@/domain/books/book';
import { calculateProgress, getCurrentReadThrough } from '@/domain/reading/progress';
import { countReadThroughDays } from '@/domain/reading/read-through-history';
import { formatCount, formatMinutes } from '@/domain/text/format-number';

/** The pages, time and days of the current read-through, where they are known. */
export function ReadThroughTags({ book }: { book: Book }): ReactNode {
  const { currentPage, minutesRead } = calculateProgress(book);
  const readThrough = getCurrentReadThrough(book);
  const dayCount = (readThrough && countReadThroughDays(readThrough)) ?? 0;
  return (
    <Row gap="sm" justify="center" isWrapping>
      {book.format !== 'audio' && currentPage > 0 && (
        <Tag icon="document-text" label={formatCount(currentPage, 'page')} />
      )}
      {minutesRead > 0 && <Tag icon="time" label={formatMinutes(minutesRead)} />}
      {dayCount > 0 && <Tag icon="calendar" label={formatCount(dayCount, 'day')} />}
    </Row>
  );
}
