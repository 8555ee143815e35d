import { countTotalPages, type ReadingTotals } from '@/domain/reading/reading-totals';
import type { YearStatistics } from '@/domain/stats/year-statistics';

import { describeMissingData } from './chart-text';

export interface MonthlyMetric {
  unitName: string;
  getValue: (totals: ReadingTotals) => number;
  getMissingDataText: (statistics: YearStatistics) => string | null;
}

export const MONTHLY_METRIC_NAMES = ['Pages', 'Books', 'Minutes'] as const;
export type MonthlyMetricName = (typeof MONTHLY_METRIC_NAMES)[number];

export const MONTHLY_METRICS: Record<MonthlyMetricName, MonthlyMetric> = {
  Pages: {
    unitName: 'page',
    getValue: countTotalPages,
    getMissingDataText: ({ missingCounts }) =>
      describeMissingData(missingCounts.pageCount, 'page count'),
  },
  Books: {
    unitName: 'book',
    getValue: (totals) => totals.finishedCount,
    getMissingDataText: ({ undatedCount }) => describeMissingData(undatedCount, 'date'),
  },
  Minutes: {
    unitName: 'minute',
    getValue: (totals) => totals.minutes,
    getMissingDataText: ({ missingCounts }) =>
      describeMissingData(missingCounts.minutes, 'reading time'),
  },
};
