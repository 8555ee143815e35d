import type { ReactNode } from 'react';

import { BarChart } from '@/components/charts/bar-chart';
import { Button } from '@/components/ui/button';
import type { YearStatistics } from '@/domain/stats/year-statistics';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useColors } from '@/providers/theme-context';

import { ChartCard } from './chart-card';
import { describeMissingData, describeSeriesProgress } from '../chart-text';

const TITLE = 'Series completion';
const MAX_BAR_COUNT = 5;

export function SeriesCompletionCard({ statistics }: { statistics: YearStatistics }): ReactNode {
  const navigation = useRootNavigation();
  const colors = useColors();
  const { series, missingCounts } = statistics;
  return (
    <ChartCard
      title={TITLE}
      description={describeSeriesProgress(series)}
      missingDataText={describeMissingData(missingCounts.series, 'series')}
    >
      {series.length > 0 && (
        <BarChart
          name={TITLE}
          color={colors.primary}
          bars={series.slice(0, MAX_BAR_COUNT).map(({ name, finishedCount, totalCount }) => ({
            label: name,
            valueText: `${finishedCount} of ${totalCount}`,
            fraction: finishedCount / totalCount,
          }))}
        />
      )}
      {series.length > MAX_BAR_COUNT && (
        <Button
          label="See all series"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('SeriesList')}
        />
      )}
    </ChartCard>
  );
}
