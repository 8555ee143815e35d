import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { MetricRow } from '@/components/ui/metric-row';
import { findMissingNumbers } from '@/domain/series/series-volumes';
import { formatCount } from '@/domain/text/format-number';
import { ProView } from '@/features/pro';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { SeriesStatisticsCard } from './series-statistics-card';
import type { SeriesProps } from '../series-props';

const PREVIEW_METRICS = ['pages read', 'hours to go', 'missing'].map((label) => ({
  label,
  value: '•••',
}));

export function SeriesInsights({ series, seriesBooks }: SeriesProps): ReactNode {
  const navigation = useRootNavigation();
  const missingCount = findMissingNumbers(series, seriesBooks).length;
  return (
    <ProView feature="seriesInsights" preview={<MetricRow metrics={PREVIEW_METRICS} />}>
      <ListCard>
        <TouchableRow
          icon="search"
          tone="accent"
          title="Missing volumes"
          description={
            missingCount === 0
              ? 'Check the catalogue for more'
              : `${formatCount(missingCount, "isn't", "aren't")} in your library`
          }
          onPress={() => navigation.navigate('MissingVolumes', { seriesId: series.id })}
        />
      </ListCard>
      <SeriesStatisticsCard seriesBooks={seriesBooks} />
    </ProView>
  );
}
