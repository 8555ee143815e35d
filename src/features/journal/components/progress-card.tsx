import type { ReactNode } from 'react';

import { BookProgress } from '@/components/books/book-progress';
import { Card } from '@/components/ui/card';
import { type Metric, MetricRow } from '@/components/ui/metric-row';
import type { Book } from '@/domain/books/book';
import { calculateProgress } from '@/domain/reading/progress';
import { calculateBookPace, estimateMinutesLeft } from '@/domain/reading/reading-time';
import type { ReadingTotals } from '@/domain/reading/reading-totals';
import { formatMinutes, formatNumber } from '@/domain/text/format-number';
import { useLibrary } from '@/providers/library-provider';

export function ProgressCard({ book }: { book: Book }): ReactNode {
  const libraryTotals = useLibrary((state) => state.activity.allTime);
  return (
    <Card>
      <BookProgress book={book} />
      <MetricRow metrics={buildMetrics(book, libraryTotals)} />
    </Card>
  );
}

function buildMetrics(book: Book, libraryTotals: ReadingTotals): Metric[] {
  const { minutesRead } = calculateProgress(book);
  // The library's pace does not apply to a finished book without timed sessions.
  if (book.status === 'finished' && minutesRead === 0) return [];

  const pagesPerHour = calculateBookPace(book, libraryTotals);
  const minutesLeft = estimateMinutesLeft(book, pagesPerHour) ?? 0;
  return [
    {
      value: minutesRead > 0 ? formatMinutes(minutesRead) : null,
      label: book.format === 'audio' ? 'listened' : 'read',
    },
    { value: pagesPerHour === null ? null : formatNumber(pagesPerHour), label: 'pages an hour' },
    { value: minutesLeft > 0 ? formatMinutes(minutesLeft) : null, label: 'to go' },
  ];
}
