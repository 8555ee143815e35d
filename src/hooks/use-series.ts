import type { Series } from '@/domain/series/series';
import { useLibrary } from '@/providers/library-provider';

export function useSeries(seriesId: string | null): Series | undefined {
  return useLibrary((state) => state.series.find((series) => series.id === seriesId));
}
