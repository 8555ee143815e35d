import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { calculateSeriesCompletion } from '@/domain/series/series-volumes';

import type { SeriesProps } from '../series-props';

export function SeriesProgress({ series, seriesBooks }: SeriesProps): ReactNode {
  const { finishedCount, totalCount } = calculateSeriesCompletion(series, seriesBooks);
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {totalCount === 0 ? 'No volumes yet' : `${finishedCount} of ${totalCount} read`}
      </Text>
      <ProgressBar
        label={`Progress in ${series.name}`}
        fraction={finishedCount / Math.max(1, totalCount)}
      />
    </Column>
  );
}
