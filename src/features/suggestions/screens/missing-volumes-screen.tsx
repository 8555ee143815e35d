import type { ReactNode } from 'react';

import { useSeries } from '@/hooks/use-series';
import type { ScreenProps } from '@/types/navigation';

import { MissingVolumeList } from '../components/missing-volume-list';
import { SuggestionScreen } from '../components/suggestion-screen';

export function MissingVolumesScreen({ route }: ScreenProps<'MissingVolumes'>): ReactNode {
  const series = useSeries(route.params.seriesId);
  if (series === undefined) return null;
  return (
    <SuggestionScreen title="Missing volumes" feature="seriesInsights">
      <MissingVolumeList series={series} />
    </SuggestionScreen>
  );
}
