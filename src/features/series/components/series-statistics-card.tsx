import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { MetricRow } from '@/components/ui/metric-row';
import { Section } from '@/components/ui/section';
import type { Book } from '@/domain/books/book';
import { calculateSeriesStatistics } from '@/domain/series/series-statistics';
import { formatMinutes, formatNumber } from '@/domain/text/format-number';
import { useLibrary } from '@/providers/library-provider';

export function SeriesStatisticsCard({ seriesBooks }: { seriesBooks: readonly Book[] }): ReactNode {
  const libraryTotals = useLibrary((state) => state.activity.allTime);
  const { pagesRead, minutesRead, minutesLeft, averageRating, pagesPerHour, ownedCount } =
    calculateSeriesStatistics(seriesBooks, libraryTotals);
  const metrics = [
    { value: formatNumber(pagesRead), label: 'pages read' },
    { value: formatMinutes(minutesRead), label: 'reading time' },
    { value: minutesLeft > 0 ? formatMinutes(minutesLeft) : null, label: 'to go' },
    { value: averageRating?.toFixed(1) ?? null, label: 'your rating' },
    { value: pagesPerHour === null ? null : formatNumber(pagesPerHour), label: 'pages an hour' },
    { value: formatNumber(ownedCount), label: 'owned' },
  ];
  return (
    <Section title="Series statistics">
      <Card>
        <MetricRow metrics={metrics} />
      </Card>
    </Section>
  );
}
