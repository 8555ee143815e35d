import { type ReactNode, useState } from 'react';

import { ColumnChart } from '@/components/charts/column-chart';
import { ChipGroup } from '@/components/ui/chip-group';
import { Divider } from '@/components/ui/divider';
import { Stepper } from '@/components/ui/stepper';
import { getMonthKey, type LocalDate } from '@/domain/local-date';
import { formatPeriod, type PeriodKey } from '@/domain/period';
import type { MonthStatistics, YearStatistics } from '@/domain/stats/year-statistics';
import { formatCount, formatNumber } from '@/domain/text/format-number';

import { ChartCard } from './chart-card';
import { MonthComparison } from './month-comparison';
import { YearLegend } from './year-legend';
import { describeBestMonth } from '../chart-text';
import {
  MONTHLY_METRIC_NAMES,
  MONTHLY_METRICS,
  type MonthlyMetric,
  type MonthlyMetricName,
} from '../monthly-metrics';

const METRIC_OPTIONS = MONTHLY_METRIC_NAMES.map((name) => ({ value: name, label: name }));

interface MonthlyCardProps {
  statistics: YearStatistics;
  today: LocalDate;
}

export function MonthlyCard({ statistics, today }: MonthlyCardProps): ReactNode {
  const [metricName, setMetricName] = useState<MonthlyMetricName>('Pages');
  const [selectedMonthKey, setSelectedMonthKey] = useState<PeriodKey>();
  const metric = MONTHLY_METRICS[metricName];
  const title = `${metricName} by month`;
  const startedMonths = statistics.months.filter(({ monthKey }) => monthKey <= getMonthKey(today));
  const selectedMonth =
    startedMonths.find(({ monthKey }) => monthKey === selectedMonthKey) ?? startedMonths.at(-1);

  return (
    <ChartCard
      title={title}
      description={describeBestMonth(
        startedMonths.map(({ monthKey, totals }) => ({ monthKey, value: metric.getValue(totals) })),
      )}
      legend={<YearLegend yearKey={statistics.yearKey} />}
      missingDataText={metric.getMissingDataText(statistics)}
    >
      <ColumnChart
        summary={`${title}: ${startedMonths.map((month) => describeMonth(month, metric)).join('; ')}`}
        columns={statistics.months.map((month) => ({
          category: formatPeriod(month.monthKey, 'MMM'),
          value: startedMonths.includes(month) ? metric.getValue(month.totals) : null,
          comparisonValue: metric.getValue(month.previousYearTotals),
        }))}
        highlightedIndex={statistics.months.findIndex((month) => month === selectedMonth)}
      />
      <ChipGroup
        label="What to chart"
        options={METRIC_OPTIONS}
        value={metricName}
        isSegmented
        onChange={setMetricName}
      />
      {selectedMonth && (
        <>
          <Divider />
          <Stepper
            unitName="month"
            title={formatCount(metric.getValue(selectedMonth.totals), metric.unitName)}
            description={`in ${formatPeriod(selectedMonth.monthKey)}`}
            values={startedMonths.map(({ monthKey }) => monthKey)}
            value={selectedMonth.monthKey}
            onChange={setSelectedMonthKey}
          />
          <MonthComparison month={selectedMonth} metric={metric} />
        </>
      )}
    </ChartCard>
  );
}

function describeMonth(month: MonthStatistics, { getValue }: MonthlyMetric): string {
  const valueText = formatNumber(getValue(month.totals));
  const comparisonText = formatNumber(getValue(month.previousYearTotals));
  return `${formatPeriod(month.monthKey, 'MMMM')}, ${valueText} against ${comparisonText} a year before`;
}
