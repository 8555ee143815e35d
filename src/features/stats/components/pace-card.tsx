import type { ReactNode } from 'react';

import { LineChart } from '@/components/charts/line-chart';
import { formatPeriod } from '@/domain/period';
import { calculatePagesPerHour } from '@/domain/reading/reading-totals';
import type { YearStatistics } from '@/domain/stats/year-statistics';
import { formatNumber } from '@/domain/text/format-number';

import { ChartCard } from './chart-card';
import { describeMissingData, describePace } from '../chart-text';

const TITLE = 'Pages per hour';

export function PaceCard({ statistics }: { statistics: YearStatistics }): ReactNode {
  const yearPace = calculatePagesPerHour(statistics.totals);
  const points = statistics.months.map(({ monthKey, totals }) => ({
    monthKey,
    category: formatPeriod(monthKey, 'MMM'),
    value: calculatePagesPerHour(totals),
  }));
  const spokenValues = points.flatMap(({ monthKey, value }) =>
    value === null ? [] : `${formatPeriod(monthKey, 'MMMM')}, ${formatNumber(value)}`,
  );
  return (
    <ChartCard
      title={TITLE}
      description={describePace(yearPace)}
      missingDataText={describeMissingData(statistics.missingCounts.pace, 'timed pages')}
    >
      {yearPace !== null && (
        <LineChart summary={`${TITLE}: ${spokenValues.join('; ')}`} points={points} />
      )}
    </ChartCard>
  );
}
