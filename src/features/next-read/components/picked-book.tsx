import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BookTitle } from '@/components/books/book-title';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import type { Book } from '@/domain/books/book';
import { formatAuthors } from '@/domain/books/book-labels';
import { findOpenLoan } from '@/domain/books/loans';
import { formatMood } from '@/domain/books/moods';
import { estimateMinutesLeft } from '@/domain/reading/reading-time';
import { formatSeriesPosition } from '@/domain/series/series';
import { formatMinutes, formatNumber } from '@/domain/text/format-number';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSeries } from '@/hooks/use-series';

import { PickIllustration } from './pick-illustration';

interface PickedBookProps {
  book: Book;
  candidateCount: number;
  pagesPerHour: number;
  /** False when `pagesPerHour` is the typical pace, not the reader's own. */
  isPaceMeasured: boolean;
}

export function PickedBook({
  book,
  candidateCount,
  pagesPerHour,
  isPaceMeasured,
}: PickedBookProps): ReactNode {
  const series = useSeries(book.seriesId);
  const openLoan = findOpenLoan(book);
  const minutesLeft = estimateMinutesLeft(book, pagesPerHour);
  useAnnouncement(book.title);
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <PickIllustration book={book} />
      <Column gap="xs">
        <Text variant="overline" color="textMuted" align="center">
          {candidateCount === 1 ? 'The one and only' : `My pick of ${formatNumber(candidateCount)}`}
        </Text>
        <BookTitle title={book.title} align="center" />
        <Text color="textMuted" align="center" numberOfLines={2}>
          {formatAuthors(book.authors)}
        </Text>
      </Column>
      <Row gap="sm" justify="center" isWrapping>
        {minutesLeft !== null && (
          <Tag
            icon="time"
            label={`${formatMinutes(minutesLeft)} ${describeEstimate(book, isPaceMeasured)}`}
          />
        )}
        {series && (
          <Tag
            icon="layers"
            tone="neutral"
            label={formatSeriesPosition(series.name, book.seriesNumber)}
          />
        )}
        {book.genre !== null && <Tag tone="neutral" label={book.genre} />}
        {book.moods.map((mood) => (
          <Tag key={mood} tone="neutral" label={formatMood(mood)} />
        ))}
        {openLoan && <Tag icon="people" tone="accent" label={`Lent to ${openLoan.borrower}`} />}
      </Row>
    </Column>
  );
}

function describeEstimate(book: Book, isPaceMeasured: boolean): string {
  if (book.format === 'audio') return 'of listening';
  if (book.estMinutes !== null) return 'by your estimate';
  return isPaceMeasured ? 'at your pace' : 'at a typical pace';
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
