import { countTotalPages, type ReadingTotals } from '@/domain/reading/reading-totals';
import type { YearStatistics } from '@/domain/stats/year-statistics';

import { describeMissingData } from './chart-text';

export interface MonthlyMetric {
  label: string;
  unitName: string;
  getValue: (totals: ReadingTotals) => number;
  getMissingDataText: (statistics: YearStatistics) => string | null;
}

export const MONTHLY_METRICS: readonly [MonthlyMetric, ...MonthlyMetric[]] = [
  {
    label: 'Pages',
    unitName: 'page',
    getValue: countTotalPages,
    getMissingDataText: ({ missingCounts }) =>
      describeMissingData(missingCounts.pageCount, 'page count'),
  },
  {
    label: 'Books',
    unitName: 'book',
    getValue: (totals) => totals.finishedCount,
    getMissingDataText: ({ undatedCount }) => describeMissingData(undatedCount, 'date'),
  },
  {
    label: 'Minutes',
    unitName: 'minute',
    getValue: (totals) => totals.minutes,
    getMissingDataText: ({ missingCounts }) =>
      describeMissingData(missingCounts.minutes, 'reading time'),
  },
];
